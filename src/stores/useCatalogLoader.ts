import { useEffect, useState } from "react";
import { parseCatalog } from "@/domain/catalog/parseCatalog";
import type { Catalog } from "@/domain/catalog/types";
import { useServices } from "@/services/ServicesContext";

type CatalogLoadState =
	{ status: "loading" | "failed" | "retrying" } | { status: "loaded"; catalog: Catalog };

/** Reads and indexes the catalog asset on mount, and again on each `retryLoad`. */
export function useCatalogLoader() {
	const { readCatalogAsset } = useServices();
	const [loadState, setLoadState] = useState<CatalogLoadState>({ status: "loading" });
	const isPending = loadState.status === "loading" || loadState.status === "retrying";

	useEffect(() => {
		if (!isPending) return;
		readCatalogAsset()
			.then((assetText) => setLoadState({ status: "loaded", catalog: parseCatalog(assetText) }))
			.catch(() => setLoadState({ status: "failed" }));
	}, [isPending, readCatalogAsset]);

	return { loadState, retryLoad: () => setLoadState({ status: "retrying" }) };
}
