import type { RecognizedText } from "react-native-vision-camera-ocr-plus";

/**
 * The recognizer runs one job at a time. Every call returns its last completed result, without an
 * identifier, and nothing clears that cache. So at most two results can predate a session: the
 * cached one, and the one of a job that was still running.
 */
const MAX_STALE_RESULT_COUNT = 2;

/** Empty results are all identical. They cast no vote, so repeating one is safe. */
export const EMPTY_RESULT_INTERVAL_MS = 200;

export type OcrResultState = {
	fingerprint: string | null;
	distinctResultCount: number;
	nextEmptyResultAtMs: number;
};

export function createOcrResultState(): OcrResultState {
	return { fingerprint: null, distinctResultCount: 0, nextEmptyResultAtMs: 0 };
}

/** Hand movement and sensor noise move the corners of the words between two recognitions. */
function computeFingerprint(result: RecognizedText | undefined): string {
	"worklet";
	return JSON.stringify(result?.blocks ?? []);
}

/**
 * Updates `state`, and returns the lines of `result` only if it is certain to be a recognition of
 * this session that has not been returned before.
 */
export function takeNewLines(
	state: OcrResultState,
	result: RecognizedText | undefined,
	nowMs: number,
): string[] | null {
	"worklet";
	const fingerprint = computeFingerprint(result);
	const lines = result?.blocks.flatMap((block) => block.lines.map((line) => line.lineText)) ?? null;
	const isDistinct = fingerprint !== state.fingerprint;
	const isEmptyResultDue = lines?.length === 0 && nowMs >= state.nextEmptyResultAtMs;
	if (!isDistinct && !isEmptyResultDue) return null;

	state.nextEmptyResultAtMs = nowMs + EMPTY_RESULT_INTERVAL_MS;
	if (!isDistinct) return [];

	state.fingerprint = fingerprint;
	state.distinctResultCount++;
	return state.distinctResultCount > MAX_STALE_RESULT_COUNT ? lines : null;
}
