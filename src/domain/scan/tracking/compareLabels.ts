import type { Observation } from "@/domain/scan/observation/observation";
import {
	findDifferingIndexes,
	isCompleteSerial,
	type Serial,
	UNREAD_CHARACTER,
} from "@/domain/serial/serial";

type LabelComparison = "same" | "different" | "unknown";

/** A misreading rarely changes more positions, unless it shifts the digits. */
const MAX_MISREAD_POSITION_COUNT = 2;

const NGRAM_LENGTH = 5;
/** A serial with its plant code has nine n-grams, which say nothing about the rest of the label. */
const MIN_NGRAM_COUNT = 10;
/** Frames of one label mostly share over 60% of their n-grams, and labels of one make under 20%. */
const MIN_SHARED_NGRAM_RATIO = 0.2;
/** The ratio that overrides a different serial or family. */
const MIN_SHARED_NGRAM_RATIO_ON_MISMATCH = 0.5;

/** Returns true when two complete or partial serials may be readings of the same label. */
export function areSimilarSerials(left: Serial, right: Serial): boolean {
	const misreadIndexes = findDifferingIndexes(left, right).filter(
		(index) => left[index] !== UNREAD_CHARACTER && right[index] !== UNREAD_CHARACTER,
	);
	return misreadIndexes.length <= MAX_MISREAD_POSITION_COUNT;
}

/** Maps 8 to 0, because OCR alternates between them for a slashed zero. */
function normalizeDigits({ digits }: Observation): string {
	return digits.replaceAll("8", "0");
}

/** Returns the share of the n-grams of `observation` in `known`, or null with too few digits. */
function getSharedNgramRatio(
	observation: Observation,
	known: readonly Observation[],
): number | null {
	const ngrams: string[] = [];
	for (const run of normalizeDigits(observation).split(/\D+/)) {
		for (let index = 0; index + NGRAM_LENGTH <= run.length; index++) {
			ngrams.push(run.slice(index, index + NGRAM_LENGTH));
		}
	}
	if (ngrams.length < MIN_NGRAM_COUNT) return null;
	const knownDigits = known.map(normalizeDigits).join("\n");
	if (!/\d/.test(knownDigits)) return null;
	return ngrams.filter((ngram) => knownDigits.includes(ngram)).length / ngrams.length;
}

function areSimilarFamilyIds(left: string, right: string): boolean {
	return left.startsWith(right) || right.startsWith(left);
}

function listSerials({ vote, codeReading }: Observation): Serial[] {
	return [vote?.serial, codeReading?.serial].filter((serial) => serial !== undefined);
}

function compareValues(
	values: readonly string[],
	knownValues: readonly string[],
	areSimilar = (left: string, right: string) => left === right,
): LabelComparison {
	if (values.length === 0 || knownValues.length === 0) return "unknown";
	const isKnown = (value: string) =>
		knownValues.some((knownValue) => areSimilar(value, knownValue));
	return values.some(isKnown) ? "same" : "different";
}

/**
 * Returns whether `observation` shows the label of the `known` observations. The label's other
 * numbers (software, date, counter) decide where they are legible: they distinguish two similar
 * serials, and they stay the same when OCR garbles the serial.
 */
export function compareLabels(
	observation: Observation,
	known: readonly Observation[],
): LabelComparison {
	const serials = listSerials(observation);
	const knownSerials = known.flatMap(listSerials);
	const completeSerials = serials.filter(isCompleteSerial);
	if (compareValues(completeSerials, knownSerials) === "same") return "same";

	const serialComparison = compareValues(serials, knownSerials, areSimilarSerials);
	const knownFamilyIds = known.flatMap((each) => each.familyIds);
	const familyComparison = compareValues(
		observation.familyIds,
		knownFamilyIds,
		areSimilarFamilyIds,
	);
	const hasMismatch = serialComparison === "different" || familyComparison === "different";
	const sharedRatio = getSharedNgramRatio(observation, known);
	if (sharedRatio !== null) {
		const minRatio = hasMismatch ? MIN_SHARED_NGRAM_RATIO_ON_MISMATCH : MIN_SHARED_NGRAM_RATIO;
		if (sharedRatio >= minRatio) return "same";
		// A frame that is too blurred for its serial also misreads the other numbers.
		return serials.length === 0 && familyComparison === "same" ? "unknown" : "different";
	}
	if (hasMismatch) return "different";
	return serialComparison === "unknown" ? familyComparison : serialComparison;
}
