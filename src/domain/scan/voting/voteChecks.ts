import { isLikelyMisreading } from "@/domain/lookup/misreading";
import { isVerbatimVote, type SerialVote } from "@/domain/scan/observation/serialVote";
import { findDifferingIndexes, type Serial } from "@/domain/serial/serial";
import { countCompleteReads, listMatchingVotes, type Tally } from "./voteFusion";

/** Reads of a digit, by OCR results without a misread zero, that rule out a zero. */
const MIN_NONZERO_READ_COUNT = 2;
/** The share of all votes, partial ones included, for a serial that no frame read verbatim. */
const MIN_REPAIRED_READ_SHARE = 0.6;
/** Full reads of a damaged serial during which its family or OEM number can still be read. */
const MIN_COMPLETE_READ_COUNT = 10;
/** An Exact result waits longer: only one frame in 15 may read a damaged digit correctly. */
const MIN_COMPLETE_READ_COUNT_FOR_EXACT = 15;

/** Returns one variant of `serial` for each possible zero that the votes have not ruled out. */
function listZeroVariants(serial: Serial, votes: readonly SerialVote[]): Serial[] {
	const indexes = new Set(votes.flatMap((vote) => vote.possibleZeroIndexes));
	return [...indexes]
		.filter((index) => {
			const reads = votes.filter(
				(vote) => vote.serial[index] === serial[index] && !vote.possibleZeroIndexes.includes(index),
			);
			return serial[index] !== "0" && reads.length < MIN_NONZERO_READ_COUNT;
		})
		.map((index) => `${serial.slice(0, index)}0${serial.slice(index + 1)}`);
}

/**
 * Returns the serials of which `serial` may be a persistent misreading. A scratch causes the same
 * error in most frames, so one frame that read 8 counts against twenty that read 6.
 */
export function findAlternativeSerials(serial: Serial, votes: readonly SerialVote[]): Serial[] {
	const votedAlternatives = [...new Set(votes.map((vote) => vote.serial))].filter((alternative) => {
		const [index, ...otherIndexes] = findDifferingIndexes(alternative, serial);
		if (index === undefined || otherIndexes.length > 0) return false;
		return isLikelyMisreading(alternative.charAt(index), serial.charAt(index));
	});
	return [...votedAlternatives, ...listZeroVariants(serial, votes)];
}

/** A serial that only some frames complete, and only by repair, often ends in the plant code. */
export function isSerialLegible(tally: Tally): boolean {
	return (
		listMatchingVotes(tally).some(isVerbatimVote) ||
		countCompleteReads(tally) >= MIN_REPAIRED_READ_SHARE * tally.votes.length
	);
}

/** Returns true when more frames are unlikely to change the reading. */
export function isConclusive(tally: Tally, isExact: boolean): boolean {
	const isUnanimous = tally.votes.every(
		(vote) => vote.serial === tally.serial && isVerbatimVote(vote),
	);
	const minReadCount = isExact ? MIN_COMPLETE_READ_COUNT_FOR_EXACT : MIN_COMPLETE_READ_COUNT;
	return isUnanimous || countCompleteReads(tally) >= minReadCount;
}
