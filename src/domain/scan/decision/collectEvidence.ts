import type { Catalog } from "@/domain/catalog/types";
import type { LabelEvidence } from "@/domain/lookup/labelEvidence";
import { findOemUnits } from "@/domain/lookup/oemNumbers";
import type { Observation } from "@/domain/scan/observation/observation";
import { isVoteFor } from "@/domain/scan/observation/serialVote";
import type { Serial } from "@/domain/serial/serial";

/** A name or number that OCR returned once may be a misreading of another. */
const MIN_TEXT_READ_COUNT = 2;
/** A family counts when it was read this many times as often as all other families. */
const MIN_FAMILY_READ_RATIO = 3;

function selectRepeatedReads(reads: readonly string[], minReadCount: number): string[] {
	return [...new Set(reads)].filter(
		(value) => reads.filter((read) => read === value).length >= minReadCount,
	);
}

/** Wear removes characters, so a value that is a prefix of another is a truncated read of it. */
function dropTruncatedReads(values: readonly string[]): string[] {
	return values.filter(
		(value) => !values.some((other) => other !== value && other.startsWith(value)),
	);
}

function selectFamilyId(observations: readonly Observation[]): string | null {
	const reads = observations.flatMap((observation) => observation.familyIds);
	const familyId = dropTruncatedReads(selectRepeatedReads(reads, MIN_TEXT_READ_COUNT)).find(
		(id) => {
			const readCount = reads.filter((read) => read === id).length;
			const otherReadCount = reads.filter((read) => !id.startsWith(read)).length;
			return readCount >= MIN_FAMILY_READ_RATIO * otherReadCount;
		},
	);
	return familyId ?? null;
}

/**
 * Returns the observations since `serial` first appeared. Earlier ones may show a previous label
 * that had too little text to be distinguished.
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
	{ minOemReadCount = MIN_TEXT_READ_COUNT } = {},
): LabelEvidence {
	const textReads = observations.flatMap((observation) => observation.textOemNumbers);
	// A decoder does not misread, so one read of a code is enough.
	const codeReads = observations.flatMap((observation) => observation.codeOemNumbers);
	const oemNumbers = dropTruncatedReads([
		...selectRepeatedReads(textReads, minOemReadCount),
		...new Set(codeReads),
	]);
	return {
		oemUnits: findOemUnits(catalog, oemNumbers),
		familyId: selectFamilyId(observations),
	};
}
