/**
 * ML Kit on iOS reads only text that is upright after an orientation hint. These are the
 * `orientation` arguments that the OCR plugin's Swift code turns into each hint.
 */
const UPRIGHT = "up";
const UPSIDE_DOWN = "landscapeRight";
const TURNED_LEFT = "portrait";
const TURNED_RIGHT = "portraitUpsideDown";

/** Every second step is upright, so an upright label waits one step at most. */
const SEARCH_STEPS = [UPRIGHT, UPSIDE_DOWN, UPRIGHT, TURNED_LEFT, UPRIGHT, TURNED_RIGHT];

export const STEP_DURATION_MS = 400;
/** The duration of the first step, and of any step since it last read label text. */
export const HOLD_DURATION_MS = 1500;

/** The maker's name or the start of a serial. A wrong orientation rarely gives either. */
const LABEL_TEXT_PATTERN = /bosch|2[68][01]\W?[\ds]\d\d/i;

export type OrientationSearch = { stepIndex: number; stepEndsAtMs: number | null };

export function createOrientationSearch(): OrientationSearch {
	return { stepIndex: 0, stepEndsAtMs: null };
}

export function getOrientationHint(search: OrientationSearch): string {
	"worklet";
	return SEARCH_STEPS[search.stepIndex] ?? UPRIGHT;
}

/**
 * Updates `search` with a frame's new lines. Returns them, or null when a rotated step read no
 * label text, which says nothing about an upright label.
 */
export function advanceOrientationSearch(
	search: OrientationSearch,
	lines: string[] | null,
	nowMs: number,
): string[] | null {
	"worklet";
	const isUpright = getOrientationHint(search) === UPRIGHT;
	const hasLabelText = lines?.some((line) => LABEL_TEXT_PATTERN.test(line));
	if (hasLabelText || search.stepEndsAtMs === null) {
		search.stepEndsAtMs = nowMs + HOLD_DURATION_MS;
	} else if (nowMs >= search.stepEndsAtMs) {
		search.stepIndex = (search.stepIndex + 1) % SEARCH_STEPS.length;
		search.stepEndsAtMs = nowMs + STEP_DURATION_MS;
	}
	return isUpright || hasLabelText ? lines : null;
}
