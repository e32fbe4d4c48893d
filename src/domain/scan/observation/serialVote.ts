import { isCompleteSerial, type Serial, UNREAD_CHARACTER } from "@/domain/serial/serial";

/** The last two groups of a serial: "012 345". */
export const SUFFIX_LENGTH = 6;

/** A serial as one OCR result shows it. */
export type SerialVote = {
	/** Has an ECU prefix. Illegible positions hold UNREAD_CHARACTER. */
	serial: Serial;
	/** True when the prefix was restored or the serial was joined from two lines. */
	isRepaired: boolean;
	/**
	 * Indexes that hold a digit which the same OCR result gave for a zero of the prefix. In
	 * "8 281 812 845", the 8 of "845" may be a zero too.
	 */
	possibleZeroIndexes: number[];
};

export function isCompleteVote(vote: SerialVote): boolean {
	return isCompleteSerial(vote.serial);
}

export function isVerbatimVote(vote: SerialVote): boolean {
	return isCompleteVote(vote) && !vote.isRepaired;
}

/** A possible zero matches both "0" and the digit that was read. */
export function hasCharacterAt(vote: SerialVote, index: number, character: string): boolean {
	return (
		vote.serial[index] === character ||
		(character === "0" && vote.possibleZeroIndexes.includes(index))
	);
}

/** Returns true when every position that `vote` read agrees with `serial`. */
export function isVoteFor(vote: SerialVote, serial: Serial): boolean {
	if (vote.serial === serial) return true;
	return [...serial].every(
		(character, index) =>
			vote.serial[index] === UNREAD_CHARACTER || hasCharacterAt(vote, index, character),
	);
}
