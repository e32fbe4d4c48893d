import { isLikelyMisreading } from "@/domain/lookup/misreading";
import { isCleanVote, type SerialVote } from "@/domain/scan/observation/serialVote";
import { findDifferingIndexes, type Serial } from "@/domain/serial/serial";
import { countFullReads, listWins, type Tally } from "./voteFusion";

/** Reads of a digit, by OCR results that got their zeros right, that prove it is no zero. */
const MIN_NONZERO_READ_COUNT = 2;
/** The share of all votes, partial ones included, for a serial that no frame read cleanly. */
const MIN_REPAIRED_WIN_SHARE = 0.6;
/** Full reads of a damaged serial during which its family or OEM number can still be read. */
const MIN_FULL_READ_COUNT = 10;
/** An Exact result waits longer: only one frame in 15 may read a damaged digit correctly. */
const MIN_FULL_READ_COUNT_FOR_EXACT = 15;

/** Returns `serial` with a zero at each index that was hardly read except as a possible zero. */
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
 * Returns the serials of which `serial` may be a persistent misreading. A scratch misleads most
 * frames in the same way, so one frame that read 8 counts against twenty that read 6.
 */
export function findRivalSerials(serial: Serial, votes: readonly SerialVote[]): Serial[] {
	const votedRivals = [...new Set(votes.map((vote) => vote.serial))].filter((rival) => {
		const [index, ...otherIndexes] = findDifferingIndexes(rival, serial);
		if (index === undefined || otherIndexes.length > 0) return false;
		return isLikelyMisreading(rival.charAt(index), serial.charAt(index));
	});
	return [...votedRivals, ...listZeroVariants(serial, votes)];
}

/** A serial that only some frames complete, and only by repair, often ends in the plant code. */
export function isFullyLegible(tally: Tally): boolean {
	return (
		listWins(tally).some(isCleanVote) ||
		countFullReads(tally) >= MIN_REPAIRED_WIN_SHARE * tally.votes.length
	);
}

/** Returns true when more frames are unlikely to change the reading. */
export function isConclusive(tally: Tally, isExact: boolean): boolean {
	const isFlawless = tally.votes.every((vote) => vote.serial === tally.serial && isCleanVote(vote));
	const minReadCount = isExact ? MIN_FULL_READ_COUNT_FOR_EXACT : MIN_FULL_READ_COUNT;
	return isFlawless || countFullReads(tally) >= minReadCount;
}
