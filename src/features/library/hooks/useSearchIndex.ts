import { useEffect } from "react";
import type { SearchIndex } from "@/domain/search/searchIndex";
import { useCatalog } from "@/stores/CatalogContext";
import { useSearchIndexStore } from "@/stores/StoresContext";

/** Starts loading the index on mount, so that start-up never pays for it. null until it is loaded. */
export function useSearchIndex(): SearchIndex | null {
	const catalog = useCatalog();
	const loadIndex = useSearchIndexStore((state) => state.loadIndex);
	useEffect(() => {
		loadIndex(catalog);
	}, [loadIndex, catalog]);
	return useSearchIndexStore((state) => state.index);
}
