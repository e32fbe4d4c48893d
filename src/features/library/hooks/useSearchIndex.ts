import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { buildSearchIndexInSteps, type SearchIndex } from "@/domain/search/searchIndex";
import { useCatalog } from "@/stores/CatalogContext";
import { runInSlices } from "@/stores/runInSlices";

/** Half a frame at 60 Hz, which leaves the other half for input and rendering. */
const SLICE_DURATION_MS = 8;

/**
 * Returns null until the index is built. The build runs in slices, and only while the screen is
 * focused, so that it takes no time from the camera.
 */
export function useSearchIndex(): SearchIndex | null {
	const catalog = useCatalog();
	const isFocused = useIsFocused();
	const [steps] = useState(() => buildSearchIndexInSteps(catalog));
	const [index, setIndex] = useState<SearchIndex | null>(null);

	useEffect(() => {
		if (!isFocused || index !== null) return;
		return runInSlices(() => {
			const deadline = performance.now() + SLICE_DURATION_MS;
			let step = steps.next();
			while (!step.done && performance.now() < deadline) step = steps.next();
			if (step.done) setIndex(step.value);
			return !step.done;
		});
	}, [isFocused, index, steps]);

	return index;
}
