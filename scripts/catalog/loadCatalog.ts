import { parseCatalog } from "@/domain/catalog/parseCatalog";
import type { Catalog } from "@/domain/catalog/types";
import type { CatalogDirectories } from "./catalogOptions";
import { readCatalogTables } from "./readCatalogTables";
import { serializeCatalog } from "./serializeCatalog";

/** Returns the catalog as the app would load it from these tables, without writing the asset. */
export function loadCatalog(directories: CatalogDirectories = {}): Catalog {
	return parseCatalog(serializeCatalog(readCatalogTables(directories)));
}
