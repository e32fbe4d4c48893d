import { getMisreadingCost, OCCASIONAL_MISREADING_COST } from "@/domain/lookup/misreading";
import { listVotes, type Observation } from "@/domain/scan/observation/observation";
import {
	hasCharacterAt,
	isCompleteVote,
	isVerbatimVote,
	isVoteFor,
	type SerialVote,
	SUFFIX_LENGTH,
} from "@/domain/scan/observation/serialVote";
import type { SerialReading } from "@/domain/scan/types";
import {
	isCompleteSerial,
	SERIAL_LENGTH,
	type Serial,
	UNREAD_CHARACTER,
} from "@/domain/serial/serial";

const VOTE_WINDOW_SIZE = 20;
/** A stable serial has this count and this share of the votes in the window. */
export const MIN_MATCHING_VOTE_COUNT = 5;
const MIN_VOTE_SHARE = 0.6;
/** Partial votes and fragments match too, so each position needs reads of its own. */
const MIN_POSITION_READ_COUNT = 2;

const PARTIAL_OR_REPAIRED_VOTE_WEIGHT = 0.5;
/** The characters at the end of a fragment that must match exactly. */
const FRAGMENT_ANCHOR_LENGTH = 4;

/** The votes on one label, counted for `serial`. */
export type Tally = {
	serial: Serial;
	votes: SerialVote[];
	/** Recognitions that show the end of `serial` without a usable prefix. They are not in `votes`. */
	fragmentCount: number;
};

function getVoteWeight(vote: SerialVote): number {
	return isVerbatimVote(vote) ? 1 : PARTIAL_OR_REPAIRED_VOTE_WEIGHT;
}

/**
 * Returns the character that explains the votes at `index` by the likeliest misreadings. That is
 * not always the majority: one 0 outweighs three 8s.
 */
function fusePosition(votes: readonly SerialVote[], index: number): string {
	const reads = votes.filter((vote) => vote.serial[index] !== UNREAD_CHARACTER);
	const characters = [...new Set(reads.map((vote) => vote.serial.charAt(index)))];
	if (characters.length <= 1) return characters[0] ?? UNREAD_CHARACTER;
	const costs = characters.map((character) =>
		reads.reduce(
			(sum, vote) =>
				sum + getVoteWeight(vote) * getMisreadingCost(character, vote.serial.charAt(index)),
			0,
		),
	);
	return characters[costs.indexOf(Math.min(...costs))] ?? UNREAD_CHARACTER;
}

/**
 * A fragment is the suffix of `serial` with at most one known misreading, before its anchor. It
 * implies the prefix, which glare often hides.
 */
function hasFragment({ vote, digits }: Observation, serial: Serial): boolean {
	if ((vote && isCompleteVote(vote)) || !isCompleteSerial(serial)) return false;
	const headLength = SUFFIX_LENGTH - FRAGMENT_ANCHOR_LENGTH;
	const suffix = serial.slice(-SUFFIX_LENGTH);
	const startIndex = digits.indexOf(suffix.slice(headLength), headLength) - headLength;
	if (startIndex < 0) return false;
	let cost = 0;
	for (let index = 0; index < headLength; index++) {
		cost += getMisreadingCost(suffix.charAt(index), digits.charAt(startIndex + index));
	}
	return cost <= OCCASIONAL_MISREADING_COST;
}

export function tallyVotes(observations: readonly Observation[], serial: Serial): Tally {
	const votingObservations = observations.filter(
		(observation) => !hasFragment(observation, serial),
	);
	const votes = listVotes(votingObservations).slice(-VOTE_WINDOW_SIZE);
	return { serial, votes, fragmentCount: observations.length - votingObservations.length };
}

/** Fuses the last VOTE_WINDOW_SIZE votes position by position. Returns null without a vote. */
export function fuseVotes(observations: readonly Observation[]): Tally | null {
	const votes = listVotes(observations).slice(-VOTE_WINDOW_SIZE);
	if (votes.length === 0) return null;
	const characters = Array.from({ length: SERIAL_LENGTH }, (_, index) =>
		fusePosition(votes, index),
	);
	const fusedTally = tallyVotes(observations, characters.join(""));
	if (countCompleteReads(fusedTally) > 0) return fusedTally;

	// Positions from different misreadings can add up to a serial that no frame has read.
	const completeSerials = new Set(votes.filter(isCompleteVote).map((vote) => vote.serial));
	const tallies = [...completeSerials].map((serial) => tallyVotes(observations, serial));
	return (
		tallies.sort((left, right) => countCompleteReads(right) - countCompleteReads(left))[0] ??
		fusedTally
	);
}

/** Counts the recognitions that identify the tally's serial on their own. */
export function countCompleteReads(tally: Tally): number {
	return listMatchingVotes(tally).filter(isCompleteVote).length + tally.fragmentCount;
}

export function listMatchingVotes({ serial, votes }: Tally): SerialVote[] {
	return votes.filter((vote) => isVoteFor(vote, serial));
}

export function isStable(tally: Tally): boolean {
	const { serial, votes, fragmentCount } = tally;
	const matchingVotes = listMatchingVotes(tally);
	const matchCount = matchingVotes.length + fragmentCount;
	const completeCount = votes.filter(isCompleteVote).length + fragmentCount;
	const isPositionRead = (character: string, index: number) =>
		matchingVotes.filter((vote) => vote.serial[index] === character).length >=
		MIN_POSITION_READ_COUNT;
	return (
		isCompleteSerial(serial) &&
		matchCount >= MIN_MATCHING_VOTE_COUNT &&
		matchCount >= MIN_VOTE_SHARE * (votes.length + fragmentCount) &&
		// Partial votes match many serials, so the share must also hold without them.
		countCompleteReads(tally) >= MIN_VOTE_SHARE * completeCount &&
		[...serial].every(isPositionRead)
	);
}

/** Returns the tally's serial with its per-position vote shares. An unread position has share 0. */
export function summarizeTally({
	serial,
	votes,
}: Tally): Pick<SerialReading, "serial" | "uncertainIndexes" | "confidence"> {
	const shares = [...serial].map((character, index) => {
		const reads = votes.filter((vote) => vote.serial[index] !== UNREAD_CHARACTER);
		const agreeingReads = reads.filter((vote) => hasCharacterAt(vote, index, character));
		return agreeingReads.length / Math.max(1, reads.length);
	});
	return {
		serial,
		uncertainIndexes: shares.flatMap((share, index) => (share < MIN_VOTE_SHARE ? [index] : [])),
		confidence: shares.reduce((sum, share) => sum + share, 0) / SERIAL_LENGTH,
	};
}
