import type { EcuUnit } from "@/domain/catalog/types";
import type { Candidate, Reading } from "@/domain/scan/types";
import { findDifferingIndexes } from "@/domain/serial/serial";
import { isExcludedByFamily, type LabelEvidence, matchEvidence } from "./labelEvidence";
import { getMisreadingCost } from "./misreading";

const MAX_CANDIDATE_COUNT = 5;

type ComparedReading = Pick<Reading, "serial" | "uncertainIndexes">;

function createCandidate(
	unit: EcuUnit,
	{ serial }: ComparedReading,
	evidence: LabelEvidence,
): Candidate {
	return {
		serial: unit.serial,
		differingIndexes: serial === null ? [] : findDifferingIndexes(serial, unit.serial),
		...matchEvidence(unit, evidence),
	};
}

function countConfidentEdits(candidate: Candidate, reading: ComparedReading): number {
	return candidate.differingIndexes.filter((index) => !reading.uncertainIndexes.includes(index))
		.length;
}

function sumMisreadingCosts(candidate: Candidate, { serial }: ComparedReading): number {
	if (serial === null) return 0;
	return candidate.differingIndexes.reduce(
		(sum, index) => sum + getMisreadingCost(candidate.serial.charAt(index), serial.charAt(index)),
		0,
	);
}

function compareOemMatches(left: Candidate, right: Candidate): number {
	return Number(right.isOemMatch) - Number(left.isOemMatch);
}

/** Orders a matching OEM number first, then a matching family. */
export function compareEvidenceMatches(left: Candidate, right: Candidate): number {
	return compareOemMatches(left, right) || Number(right.isFamilyMatch) - Number(left.isFamilyMatch);
}

function compareCandidates(left: Candidate, right: Candidate, reading: ComparedReading): number {
	return (
		left.differingIndexes.length - right.differingIndexes.length ||
		countConfidentEdits(left, reading) - countConfidentEdits(right, reading) ||
		compareEvidenceMatches(left, right) ||
		sumMisreadingCosts(left, reading) - sumMisreadingCosts(right, reading) ||
		(left.serial < right.serial ? -1 : 1)
	);
}

/**
 * Returns up to MAX_CANDIDATE_COUNT of `units`, best first, without those that the label's family
 * rules out. Closer serials never displace a unit that carries the label's OEM number.
 */
export function rankCandidates(
	units: readonly EcuUnit[],
	reading: ComparedReading,
	evidence: LabelEvidence,
): Candidate[] {
	return [...new Set(units)]
		.filter((unit) => !isExcludedByFamily(unit, evidence))
		.map((unit) => createCandidate(unit, reading, evidence))
		.sort(
			(left, right) => compareOemMatches(left, right) || compareCandidates(left, right, reading),
		)
		.slice(0, MAX_CANDIDATE_COUNT)
		.sort((left, right) => compareCandidates(left, right, reading));
}
