import { createStore } from "zustand/vanilla";
import type { Catalog } from "@/domain/catalog/types";
import { parseSearchIndex, type SearchIndex } from "@/domain/search/searchIndex";
import type { Services } from "@/services/services";

export type SearchIndexState = {
	index: SearchIndex | null;
	status: "idle" | "loading" | "loaded" | "failed";
	/** Does nothing while the index is loading or loaded. */
	loadIndex: (catalog: Catalog) => Promise<void>;
};

export function createSearchIndexStore(readAsset: Services["readSearchIndexAsset"]) {
	return createStore<SearchIndexState>()((set, get) => ({
		index: null,
		status: "idle",
		loadIndex: async (catalog) => {
			if (get().status === "loading" || get().status === "loaded") return;
			set({ status: "loading" });
			try {
				set({ index: parseSearchIndex(catalog, await readAsset()), status: "loaded" });
			} catch {
				set({ status: "failed" });
			}
		},
	}));
}
