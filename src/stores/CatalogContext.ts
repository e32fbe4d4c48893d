import { createContext, use } from "react";
import type { Catalog } from "@/domain/catalog/types";

export const CatalogContext = createContext<Catalog | null>(null);

export function useCatalog(): Catalog {
	const catalog = use(CatalogContext);
	if (catalog === null) throw new Error("useCatalog was called outside CatalogContext");
	return catalog;
}
