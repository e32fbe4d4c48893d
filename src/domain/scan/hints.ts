import type { Observation } from "./observation/observation";
import type { ScanHint, ScanMode } from "./types";

export const NO_BOSCH_LABEL_RECOGNITION_COUNT = 15;
export const TURN_PHONE_RECOGNITION_COUNT = 50;
/** Empty recognitions after which a hint about the previous content of the box ends. */
const HINT_EXPIRY_RECOGNITION_COUNT = 15;

/** OCR returns only stray characters for sideways text. */
const LEGIBLE_TEXT_PATTERN = /[A-Za-z\d]{5}/;

/** Any evidence of a Bosch ECU resets these counters. */
export type HintCounters = {
	/** Recognitions with legible text or a code. */
	contentCount: number;
	/** Consecutive recognitions with neither. */
	emptyCount: number;
};

export const INITIAL_HINT_COUNTERS: HintCounters = { contentCount: 0, emptyCount: 0 };

/** Counts an `observation` without evidence of a Bosch ECU. */
export function incrementHintCounters(
	counters: HintCounters,
	observation: Observation,
): HintCounters {
	if (!observation.isRecognition) return counters;
	if (observation.codeText || LEGIBLE_TEXT_PATTERN.test(observation.rawText)) {
		return { contentCount: counters.contentCount + 1, emptyCount: 0 };
	}
	const emptyCount = counters.emptyCount + 1;
	return {
		contentCount: emptyCount < HINT_EXPIRY_RECOGNITION_COUNT ? counters.contentCount : 0,
		emptyCount,
	};
}

export function selectHint(
	mode: ScanMode,
	isLowLight: boolean,
	counters: HintCounters,
	hasMultipleLabels: boolean,
): ScanHint | null {
	if (hasMultipleLabels) return "multipleLabels";
	if (mode === "code" && counters.contentCount > 0) return "switchToAuto";
	if (isLowLight) return "lowLight";
	if (counters.contentCount >= NO_BOSCH_LABEL_RECOGNITION_COUNT) return "noBoschLabel";
	// Codes decode in any orientation.
	return mode !== "code" && counters.emptyCount >= TURN_PHONE_RECOGNITION_COUNT
		? "turnPhone"
		: null;
}
