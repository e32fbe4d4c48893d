import { type Serial, UNREAD_CHARACTER } from "@/domain/serial/serial";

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
	return !vote.serial.includes(UNREAD_CHARACTER);
}

export function isCleanVote(vote: SerialVote): boolean {
	return isCompleteVote(vote) && !vote.isRepaired;
}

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
