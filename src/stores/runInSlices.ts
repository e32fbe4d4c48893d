/**
 * Calls `runSlice` once per timer tick until it returns false, so that touches and camera frames
 * are handled in between. Returns a function that cancels the remaining calls.
 */
export function runInSlices(runSlice: () => boolean): () => void {
	let timeoutId = setTimeout(runNextSlice);

	function runNextSlice() {
		if (runSlice()) timeoutId = setTimeout(runNextSlice);
	}

	return () => clearTimeout(timeoutId);
}
