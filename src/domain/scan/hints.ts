import type { Observation } from "./observation/observation";
import type { ScanHint, ScanMode } from "./types";

export const NO_BOSCH_LABEL_RECOGNITION_COUNT = 15;
export const TURN_PHONE_RECOGNITION_COUNT = 50;
/** Empty recognitions after which a hint about the previous content of the box ends. */
const HINT_EXPIRY_RECOGNITION_COUNT = 15;

/** OCR returns only stray characters for sideways text. */
const LEGIBLE_TEXT_PATTERN = /[A-Za-z\d]{5}/;

/** Counts the recognitions since the box last showed anything of a Bosch ECU. */
export type SearchState = {
	/** Recognitions with legible text or a code. */
	contentCount: number;
	/** Consecutive recognitions with neither. */
	emptyCount: number;
};

export const INITIAL_SEARCH_STATE: SearchState = { contentCount: 0, emptyCount: 0 };

/** Counts an `observation` that shows nothing of a Bosch ECU. */
export function trackSearch(search: SearchState, observation: Observation): SearchState {
	if (!observation.isRecognition) return search;
	if (observation.codeText || LEGIBLE_TEXT_PATTERN.test(observation.rawText)) {
		return { contentCount: search.contentCount + 1, emptyCount: 0 };
	}
	const emptyCount = search.emptyCount + 1;
	return {
		contentCount: emptyCount < HINT_EXPIRY_RECOGNITION_COUNT ? search.contentCount : 0,
		emptyCount,
	};
}

export function selectHint(
	mode: ScanMode,
	isLowLight: boolean,
	search: SearchState,
	hasMultipleLabels: boolean,
): ScanHint | null {
	if (hasMultipleLabels) return "multipleLabels";
	if (mode === "code" && search.contentCount > 0) return "switchToAuto";
	if (isLowLight) return "lowLight";
	if (search.contentCount >= NO_BOSCH_LABEL_RECOGNITION_COUNT) return "noBoschLabel";
	// Codes decode in any orientation.
	return mode !== "code" && search.emptyCount >= TURN_PHONE_RECOGNITION_COUNT ? "turnPhone" : null;
}
