import type { Catalog } from "@/domain/catalog/types";
import { isDistinctiveFamilyName } from "@/domain/lookup/familyNames";
import type { LabelEvidence } from "@/domain/lookup/labelEvidence";
import { findOemUnits } from "@/domain/lookup/oemNumbers";
import type { Serial } from "@/domain/serial/serial";
import type { Observation } from "./observation";
import { isCleanVote, isVoteFor } from "./serialVote";
import { fuseVotes } from "./voteFusion";

/** A name or number that OCR returned once may be a misreading of another. */
const CLEAR_READ_COUNT = 2;
/** A family is clear when it was read this many times as often as all other families. */
const MIN_FAMILY_READ_RATIO = 3;
const FUEL_PUMP_VOTE_PREFIX = "0261S20";
const LETTER_S_PREFIX_PATTERN = /261\W*[S$]/i;

/** Returns the values with at least `minReadCount` reads, except truncated forms of each other. */
function selectClearReads(reads: readonly string[], minReadCount: number): string[] {
	const values = [...new Set(reads)].filter(
		(value) => reads.filter((read) => read === value).length >= minReadCount,
	);
	return values.filter(
		(value) => !values.some((other) => other !== value && other.startsWith(value)),
	);
}

function selectFamilyId(observations: readonly Observation[], minReadCount: number): string | null {
	const reads = observations.flatMap((observation) => observation.familyIds);
	const familyId = selectClearReads(reads, minReadCount).find((id) => {
		const readCount = reads.filter((read) => read === id).length;
		const otherReadCount = reads.filter((read) => !id.startsWith(read)).length;
		return readCount >= MIN_FAMILY_READ_RATIO * otherReadCount;
	});
	return familyId ?? null;
}

/**
 * Returns the observations since `serial` first appeared. Earlier ones may show a previous label
 * that had too little text to be told apart.
 */
export function selectObservationsSince(
	observations: readonly Observation[],
	serial: Serial,
): readonly Observation[] {
	const firstIndex = observations.findIndex(
		({ vote, codeReading }) => codeReading?.serial === serial || (vote && isVoteFor(vote, serial)),
	);
	const previousIndex = observations.findLastIndex(
		(observation, index) => index < firstIndex && observation.isRecognition,
	);
	return observations.slice(previousIndex + 1);
}

export function collectEvidence(
	catalog: Catalog,
	observations: readonly Observation[],
	minReadCount = CLEAR_READ_COUNT,
): LabelEvidence {
	const textReads = observations.flatMap((observation) => observation.textOemNumbers);
	// A decoder does not misread, so one read of a code is enough.
	const codeReads = observations.flatMap((observation) => observation.codeOemNumbers);
	const oemNumbers = selectClearReads(
		[...selectClearReads(textReads, minReadCount), ...codeReads],
		1,
	);
	return {
		oemUnits: findOemUnits(catalog, oemNumbers),
		familyId: selectFamilyId(observations, minReadCount),
	};
}

/**
 * Fuel pumps are numbered "0 261 520", and OCR often reads the S of the ECU prefix "0 261 S20" as
 * 5. One read of the letter, or any fact besides the serial's text, identifies the ECU.
 */
function isFuelPump(observations: readonly Observation[]): boolean {
	if (!fuseVotes(observations)?.serial.startsWith(FUEL_PUMP_VOTE_PREFIX)) return false;
	return !observations.some(
		({ rawText, codeReading, familyIds, textOemNumbers, codeOemNumbers }) =>
			LETTER_S_PREFIX_PATTERN.test(rawText) ||
			codeReading !== null ||
			familyIds.length + textOemNumbers.length + codeOemNumbers.length > 0,
	);
}

/**
 * Returns false for other suppliers' units and for other Bosch parts. A repaired serial, an OEM
 * number in text or a short family name is no proof: their labels produce these too.
 */
export function isBoschEcu(observations: readonly Observation[]): boolean {
	const ecuReads = observations.filter(({ vote, familyIds }) => vote || familyIds.length > 0);
	const otherPartReads = observations.filter(
		({ isOtherPart, vote }) => isOtherPart && !(vote && isCleanVote(vote)),
	);
	if (otherPartReads.length > 0 && otherPartReads.length >= ecuReads.length) return false;
	if (isFuelPump(observations)) return false;

	const hasOnlyCodes = observations.every((observation) => observation.rawText === "");
	return observations.some(
		({ vote, hasBoschName, familyIds, codeReading, codeOemNumbers }) =>
			hasBoschName ||
			(vote && isCleanVote(vote)) ||
			familyIds.some(isDistinctiveFamilyName) ||
			codeReading ||
			(codeOemNumbers.length > 0 && hasOnlyCodes),
	);
}
