import type { EcuUnit } from "@/domain/catalog/types";
import type { Candidate, Reading } from "@/domain/scan/types";
import { findDifferingIndexes, type Serial } from "@/domain/serial/serial";
import { isExcludedByFamily, type LabelEvidence, matchEvidence } from "./labelEvidence";
import { getMisreadingCost } from "./misreading";

const MAX_CANDIDATE_COUNT = 5;

type ComparedReading = Pick<Reading, "serial" | "uncertainIndexes">;

type ScoredCandidate = {
	candidate: Candidate;
	voteCount: number;
	confidentEditCount: number;
	misreadingCost: number;
};

function scoreUnit(
	unit: EcuUnit,
	reading: ComparedReading,
	evidence: LabelEvidence,
	votedSerials: readonly Serial[],
): ScoredCandidate {
	const serial = reading.serial ?? unit.serial;
	const differingIndexes = findDifferingIndexes(serial, unit.serial);
	let confidentEditCount = 0;
	let misreadingCost = 0;
	for (const index of differingIndexes) {
		if (!reading.uncertainIndexes.includes(index)) confidentEditCount++;
		misreadingCost += getMisreadingCost(unit.serial.charAt(index), serial.charAt(index));
	}
	const candidate = { serial: unit.serial, differingIndexes, ...matchEvidence(unit, evidence) };
	const voteCount = votedSerials.filter((votedSerial) => votedSerial === unit.serial).length;
	return { candidate, voteCount, confidentEditCount, misreadingCost };
}

function compareOemMatches(left: Candidate, right: Candidate): number {
	return Number(right.isOemMatch) - Number(left.isOemMatch);
}

/** Orders a matching OEM number first, then a matching family. */
export function compareEvidenceMatches(left: Candidate, right: Candidate): number {
	return compareOemMatches(left, right) || Number(right.isFamilyMatch) - Number(left.isFamilyMatch);
}

function compareScores(left: ScoredCandidate, right: ScoredCandidate): number {
	return (
		left.candidate.differingIndexes.length - right.candidate.differingIndexes.length ||
		left.confidentEditCount - right.confidentEditCount ||
		compareEvidenceMatches(left.candidate, right.candidate) ||
		right.voteCount - left.voteCount ||
		left.misreadingCost - right.misreadingCost ||
		(left.candidate.serial < right.candidate.serial ? -1 : 1)
	);
}

/**
 * Returns up to MAX_CANDIDATE_COUNT of `units`, best first, without those that the label's family
 * rules out. Closer serials never displace a unit that carries the label's OEM number, or that
 * some frame read. `votedSerials` has one item per vote.
 */
export function rankCandidates(
	units: readonly EcuUnit[],
	reading: ComparedReading,
	evidence: LabelEvidence,
	votedSerials: readonly Serial[] = [],
): Candidate[] {
	return [...new Set(units)]
		.filter((unit) => !isExcludedByFamily(unit, evidence))
		.map((unit) => scoreUnit(unit, reading, evidence, votedSerials))
		.sort(
			(left, right) =>
				compareOemMatches(left.candidate, right.candidate) ||
				right.voteCount - left.voteCount ||
				compareScores(left, right),
		)
		.slice(0, MAX_CANDIDATE_COUNT)
		.sort(compareScores)
		.map(({ candidate }) => candidate);
}
