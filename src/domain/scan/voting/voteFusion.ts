import { getMisreadingCost } from "@/domain/lookup/misreading";
import { listVotes, type Observation } from "@/domain/scan/observation/observation";
import {
	hasCharacterAt,
	isCleanVote,
	isCompleteVote,
	isVoteFor,
	type SerialVote,
} from "@/domain/scan/observation/serialVote";
import type { SerialReading } from "@/domain/scan/types";
import { SERIAL_LENGTH, type Serial, UNREAD_CHARACTER } from "@/domain/serial/serial";

const VOTE_WINDOW_SIZE = 20;
export const MIN_WIN_COUNT = 5;
const MIN_WIN_SHARE = 0.6;
/** Partial votes and fragments are wins too, so each position needs reads of its own. */
const MIN_POSITION_READ_COUNT = 2;

const FLAWED_VOTE_WEIGHT = 0.5;
/** One known misreading. */
const MAX_FRAGMENT_COST = 4;

/** The votes on one label, counted for `serial`. */
export type Tally = {
	serial: Serial;
	votes: SerialVote[];
	/** Recognitions that show the end of `serial` without a usable prefix. They are not in `votes`. */
	fragmentCount: number;
};

function getVoteWeight(vote: SerialVote): number {
	return isCleanVote(vote) ? 1 : FLAWED_VOTE_WEIGHT;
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

/** The last two groups of a serial ("012 345") imply its first two, which glare often hides. */
function hasFragment({ vote, digits }: Observation, serial: Serial): boolean {
	if ((vote && isCompleteVote(vote)) || serial.includes(UNREAD_CHARACTER)) return false;
	const index = digits.indexOf(serial.slice(-4), 2);
	if (index === -1) return false;
	const cost =
		getMisreadingCost(serial.charAt(4), digits.charAt(index - 2)) +
		getMisreadingCost(serial.charAt(5), digits.charAt(index - 1));
	return cost <= MAX_FRAGMENT_COST;
}

export function tallyVotes(observations: readonly Observation[], serial: Serial): Tally {
	const voters = observations.filter((observation) => !hasFragment(observation, serial));
	const votes = listVotes(voters).slice(-VOTE_WINDOW_SIZE);
	return { serial, votes, fragmentCount: observations.length - voters.length };
}

/** Fuses the last VOTE_WINDOW_SIZE votes position by position. Returns null without a vote. */
export function fuseVotes(observations: readonly Observation[]): Tally | null {
	const votes = listVotes(observations).slice(-VOTE_WINDOW_SIZE);
	if (votes.length === 0) return null;
	const characters = Array.from({ length: SERIAL_LENGTH }, (_, index) =>
		fusePosition(votes, index),
	);
	const fusedTally = tallyVotes(observations, characters.join(""));
	if (countFullReads(fusedTally) > 0) return fusedTally;

	// Positions from different misreadings can add up to a serial that no frame has read.
	const completeSerials = new Set(votes.filter(isCompleteVote).map((vote) => vote.serial));
	const tallies = [...completeSerials].map((serial) => tallyVotes(observations, serial));
	return (
		tallies.sort((left, right) => countFullReads(right) - countFullReads(left))[0] ?? fusedTally
	);
}

/** Counts the recognitions that identify the tally's serial on their own. */
export function countFullReads(tally: Tally): number {
	return listWins(tally).filter(isCompleteVote).length + tally.fragmentCount;
}

export function listWins({ serial, votes }: Tally): SerialVote[] {
	return votes.filter((vote) => isVoteFor(vote, serial));
}

export function isStable(tally: Tally): boolean {
	const { serial, votes, fragmentCount } = tally;
	const wins = listWins(tally);
	const hasWinShare = (winCount: number, voteCount: number) =>
		winCount + fragmentCount >= MIN_WIN_SHARE * (voteCount + fragmentCount);
	return (
		!serial.includes(UNREAD_CHARACTER) &&
		wins.length + fragmentCount >= MIN_WIN_COUNT &&
		hasWinShare(wins.length, votes.length) &&
		// Partial votes agree with many serials, so they must not outvote complete ones.
		hasWinShare(wins.filter(isCompleteVote).length, votes.filter(isCompleteVote).length) &&
		[...serial].every(
			(character, index) =>
				wins.filter((vote) => vote.serial[index] === character).length >= MIN_POSITION_READ_COUNT,
		)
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
		uncertainIndexes: shares.flatMap((share, index) => (share < MIN_WIN_SHARE ? [index] : [])),
		confidence: shares.reduce((sum, share) => sum + share, 0) / SERIAL_LENGTH,
	};
}
