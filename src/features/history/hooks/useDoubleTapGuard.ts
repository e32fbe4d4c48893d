import debounce from "lodash.debounce";
import { useState } from "react";

export const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Returns a function that runs its action, except on the second tap of a double tap. Rows share
 * one guard, because the next row moves under the finger as soon as a row is deleted.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
	const [runUnlessDoubleTap] = useState(() =>
		debounce((action: () => void) => action(), DOUBLE_TAP_INTERVAL_MS, {
			leading: true,
			trailing: false,
		}),
	);
	return runUnlessDoubleTap;
}
