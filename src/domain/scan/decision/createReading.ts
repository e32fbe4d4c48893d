import { listVotes, type Observation } from "@/domain/scan/observation/observation";
import type { Reading, SerialReading } from "@/domain/scan/types";
import { findAlternativeSerials } from "@/domain/scan/voting/voteChecks";
import { summarizeTally, type Tally } from "@/domain/scan/voting/voteFusion";
import { findDifferingIndexes, type Serial } from "@/domain/serial/serial";

/** A family, an OEM number and any text score 1 each. */
const SERIAL_MATCH_SCORE = 3;

/** Returns the text of the OCR result that shows `serial` and the most other evidence. */
function selectRawText(observations: readonly Observation[], serial: Serial | null): string {
	const scores = observations.map(
		({ vote, familyIds, textOemNumbers, rawText }) =>
			(vote?.serial === serial ? SERIAL_MATCH_SCORE : 0) +
			Number(familyIds.length > 0) +
			Number(textOemNumbers.length > 0) +
			Number(rawText !== ""),
	);
	return observations[scores.lastIndexOf(Math.max(...scores))]?.rawText ?? "";
}

export function createTextReading(
	tally: Tally,
	observations: readonly Observation[],
): SerialReading {
	return {
		...summarizeTally(tally),
		source: "text",
		rawText: selectRawText(observations, tally.serial),
	};
}

/** Also marks as uncertain the positions at which an alternative serial differs. */
export function createUnstableReading(
	tally: Tally,
	observations: readonly Observation[],
): SerialReading {
	const reading = createTextReading(tally, observations);
	const alternativeIndexes = findAlternativeSerials(tally.serial, listVotes(observations)).flatMap(
		(alternative) => findDifferingIndexes(alternative, tally.serial),
	);
	const uncertainIndexes = [...new Set([...reading.uncertainIndexes, ...alternativeIndexes])];
	return { ...reading, uncertainIndexes: uncertainIndexes.sort((left, right) => left - right) };
}

/** Without any text, the reading is that of the code that holds an OEM number. */
export function createReadingWithoutSerial(observations: readonly Observation[]): Reading {
	const rawText = selectRawText(observations, null);
	const codeText = observations.findLast((each) => each.codeOemNumbers.length > 0)?.codeText;
	const origin = rawText === "" && codeText ? codeText : { source: "text" as const, rawText };
	return { serial: null, uncertainIndexes: [], confidence: 0, ...origin };
}
