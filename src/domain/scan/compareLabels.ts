import { findDifferingIndexes, type Serial, UNREAD_CHARACTER } from "@/domain/serial/serial";
import { listVotes, type Observation } from "./observation";
import { isCompleteVote } from "./serialVote";

export type LabelComparison = "same" | "different" | "unknown";

/** A misreading rarely changes more positions, unless it shifts the digits. */
const MAX_MISREAD_POSITION_COUNT = 2;

const NGRAM_LENGTH = 5;
/** A serial with its plant code has nine n-grams, which say nothing about the rest of the label. */
const MIN_NGRAM_COUNT = 10;
/** Frames of one label mostly share over 60% of their n-grams, and labels of one make under 20%. */
const MIN_SHARED_NGRAM_RATIO = 0.2;
const MIN_SHARED_NGRAM_RATIO_WITH_OTHER_SERIAL = 0.5;

/** Returns true when two complete or partial serials may be readings of the same label. */
export function areSimilarSerials(left: Serial, right: Serial): boolean {
	const misreadIndexes = findDifferingIndexes(left, right).filter(
		(index) => left[index] !== UNREAD_CHARACTER && right[index] !== UNREAD_CHARACTER,
	);
	return misreadIndexes.length <= MAX_MISREAD_POSITION_COUNT;
}

/** Returns null when either side has too few digits. An 8 counts as a misread 0. */
function getSharedNgramRatio(
	observation: Observation,
	known: readonly Observation[],
): number | null {
	const ngrams: string[] = [];
	for (const run of observation.digits.replaceAll("8", "0").split(/\D+/)) {
		for (let index = 0; index + NGRAM_LENGTH <= run.length; index++) {
			const ngram = run.slice(index, index + NGRAM_LENGTH);
			// OCR reads barcodes and round logos as runs of 1 and 0, on any label.
			if (/[2-9]/.test(ngram)) ngrams.push(ngram);
		}
	}
	if (ngrams.length < MIN_NGRAM_COUNT) return null;
	const knownDigits = known
		.map(({ digits }) => digits)
		.join("\n")
		.replaceAll("8", "0");
	if (!/\d/.test(knownDigits)) return null;
	return ngrams.filter((ngram) => knownDigits.includes(ngram)).length / ngrams.length;
}

function compareValues(
	values: readonly string[],
	knownValues: readonly string[],
	areAlike = (left: string, right: string) => left === right,
): LabelComparison {
	if (values.length === 0 || knownValues.length === 0) return "unknown";
	const isKnown = (value: string) => knownValues.some((knownValue) => areAlike(value, knownValue));
	return values.some(isKnown) ? "same" : "different";
}

/**
 * Tells whether `observation` shows the label of the `known` observations. The label's other
 * numbers (software, date, counter) decide where they are legible: they tell two similar serials
 * apart, and they stay the same when OCR garbles the serial.
 */
export function compareLabels(
	observation: Observation,
	known: readonly Observation[],
): LabelComparison {
	const { vote, familyIds } = observation;
	const knownSerials = listVotes(known).map(({ serial }) => serial);
	if (vote && isCompleteVote(vote) && knownSerials.includes(vote.serial)) return "same";

	const bySerial = compareValues(vote ? [vote.serial] : [], knownSerials, areSimilarSerials);
	const sharedRatio = getSharedNgramRatio(observation, known);
	if (sharedRatio !== null) {
		const minRatio =
			bySerial === "different" ? MIN_SHARED_NGRAM_RATIO_WITH_OTHER_SERIAL : MIN_SHARED_NGRAM_RATIO;
		return sharedRatio >= minRatio ? "same" : "different";
	}
	if (bySerial !== "unknown") return bySerial;
	return compareValues(
		familyIds,
		known.flatMap((each) => each.familyIds),
	);
}
