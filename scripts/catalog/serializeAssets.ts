import { parseCatalog } from "@/domain/catalog/parseCatalog";
import { serializeSearchIndex } from "@/domain/search/serializeSearchIndex";
import { serializeCatalog } from "./serializeCatalog";
import type { CatalogTables } from "./tables";

/** The catalog, which start-up reads, and its search index, which only the Library reads. */
export type AssetTexts = { catalog: string; searchIndex: string };

export function serializeAssets(tables: CatalogTables): AssetTexts {
	const catalog = serializeCatalog(tables);
	return { catalog, searchIndex: serializeSearchIndex(parseCatalog(catalog)) };
}
