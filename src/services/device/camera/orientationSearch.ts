/**
 * ML Kit on iOS reads only text that is upright after an orientation hint. These are the
 * `orientation` arguments that the OCR plugin's Swift code turns into each hint. It does so only
 * with the patch in scripts/native/iosSourcePatches.ts, without which it also follows gravity.
 */
const UPRIGHT = "up";
const UPSIDE_DOWN = "landscapeRight";
const TURNED_LEFT = "portrait";
const TURNED_RIGHT = "portraitUpsideDown";

/** Every second step is upright, because most labels are. */
const SEARCH_STEPS = [UPRIGHT, UPSIDE_DOWN, UPRIGHT, TURNED_LEFT, UPRIGHT, TURNED_RIGHT];

export const STEP_DURATION_MS = 400;
/** The duration of the first step, and of any step since it last read label text. */
export const HOLD_DURATION_MS = 1500;
/** The duration of a step that the search returns to: the running job, then one of its own. */
const RETRY_DURATION_MS = 2 * STEP_DURATION_MS;

/** The maker's name or the start of a serial. A wrong orientation rarely gives either. */
const LABEL_TEXT_PATTERN = /bosch|2[68][01]\W?[\ds]\d\d/i;

export type OrientationSearch = {
	stepIndex: number;
	/** null before the first frame. */
	stepEndsAtMs: number | null;
	/** True until this step's first text, which may come from a job with the previous hint. */
	isEarlierJobPossible: boolean;
	/** True when that first text was label text. The next result shows which hint read it. */
	isHoldUnconfirmed: boolean;
};

export function createOrientationSearch(): OrientationSearch {
	return {
		stepIndex: 0,
		stepEndsAtMs: null,
		isEarlierJobPossible: false,
		isHoldUnconfirmed: false,
	};
}

export function getOrientationHint(search: OrientationSearch): string {
	"worklet";
	return SEARCH_STEPS[search.stepIndex] ?? UPRIGHT;
}

function changeStep(search: OrientationSearch, direction: 1 | -1, stepEndsAtMs: number): void {
	"worklet";
	search.stepIndex = (search.stepIndex + direction + SEARCH_STEPS.length) % SEARCH_STEPS.length;
	search.stepEndsAtMs = stepEndsAtMs;
	// After a step back, the running job has a hint that has just failed to read the label.
	search.isEarlierJobPossible = direction === 1;
	search.isHoldUnconfirmed = false;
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
	if (lines?.some((line) => LABEL_TEXT_PATTERN.test(line))) {
		search.stepEndsAtMs = nowMs + HOLD_DURATION_MS;
		search.isHoldUnconfirmed = search.isEarlierJobPossible;
		search.isEarlierJobPossible = false;
		return lines;
	}

	const isUpright = getOrientationHint(search) === UPRIGHT;
	search.stepEndsAtMs ??= nowMs + HOLD_DURATION_MS;
	if (lines !== null && lines.length > 0) search.isEarlierJobPossible = false;
	if (lines !== null && search.isHoldUnconfirmed) {
		changeStep(search, -1, nowMs + RETRY_DURATION_MS);
	} else if (nowMs >= search.stepEndsAtMs) {
		changeStep(search, 1, nowMs + STEP_DURATION_MS);
	}
	return isUpright ? lines : null;
}
