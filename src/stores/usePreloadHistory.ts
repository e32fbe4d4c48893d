import { useEffect } from "react";
import { runInSlices } from "./runInSlices";
import { useHistoryStore } from "./StoresContext";

/** Reads the history in the background, so that neither the first scan nor History waits for it. */
export function usePreloadHistory(isAppReady: boolean) {
	const preloadNextPage = useHistoryStore((state) => state.preloadNextPage);
	useEffect(() => {
		if (isAppReady) return runInSlices(preloadNextPage);
	}, [isAppReady, preloadNextPage]);
}
