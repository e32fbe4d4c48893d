import type { Observation } from "./observation";
import type { ScanHint, ScanMode } from "./types";

/** Consecutive frames that turn the low-light hint on and off. The gap keeps it from flickering. */
export const LOW_LIGHT_ON_FRAME_COUNT = 3;
export const LOW_LIGHT_OFF_FRAME_COUNT = 15;
export const NO_BOSCH_LABEL_RECOGNITION_COUNT = 15;
export const TURN_PHONE_RECOGNITION_COUNT = 50;
/** Empty recognitions after which a hint about the previous content of the box ends. */
const HINT_EXPIRY_RECOGNITION_COUNT = 15;

/** OCR returns only stray characters for sideways text. */
const LEGIBLE_TEXT_PATTERN = /[A-Za-z\d]{5}/;

export type LightState = {
	isLow: boolean;
	/** Consecutive frames that disagree with `isLow`. */
	changeFrameCount: number;
};

/** Counts the recognitions since the box last showed anything of a Bosch ECU. */
export type SearchState = {
	/** Recognitions with legible text or a code. */
	contentCount: number;
	/** Consecutive recognitions with neither. */
	emptyCount: number;
};

export const INITIAL_LIGHT_STATE: LightState = { isLow: false, changeFrameCount: 0 };
export const INITIAL_SEARCH_STATE: SearchState = { contentCount: 0, emptyCount: 0 };

export function trackLight(light: LightState, isFrameDark: boolean): LightState {
	if (isFrameDark === light.isLow) {
		return light.changeFrameCount === 0 ? light : { ...light, changeFrameCount: 0 };
	}
	const changeFrameCount = light.changeFrameCount + 1;
	const requiredCount = isFrameDark ? LOW_LIGHT_ON_FRAME_COUNT : LOW_LIGHT_OFF_FRAME_COUNT;
	return changeFrameCount < requiredCount
		? { ...light, changeFrameCount }
		: { isLow: isFrameDark, changeFrameCount: 0 };
}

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
	light: LightState,
	search: SearchState,
	hasMultipleLabels: boolean,
): ScanHint | null {
	if (hasMultipleLabels) return "multipleLabels";
	if (mode === "code" && search.contentCount > 0) return "switchToAuto";
	if (light.isLow) return "lowLight";
	if (search.contentCount >= NO_BOSCH_LABEL_RECOGNITION_COUNT) return "noBoschLabel";
	// Codes decode in any orientation.
	return mode !== "code" && search.emptyCount >= TURN_PHONE_RECOGNITION_COUNT ? "turnPhone" : null;
}
