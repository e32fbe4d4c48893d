import {
	hasEcuPrefix,
	restoreLetterS,
	SERIAL_LENGTH,
	UNREAD_CHARACTER,
} from "@/domain/serial/serial";
import type { DigitLine } from "./digitLine";
import { hasOtherPartPrefix, repairPrefix } from "./repairPrefix";
import { isVerbatimVote, type SerialVote } from "./serialVote";

/**
 * The 2 of "281", "261" or "280", possibly misread. The zero before it is no anchor, since OCR
 * often drops it. "201" is no anchor either: it starts years and Renault's "8201 012 345".
 */
const ANCHOR_PATTERN = /2(?=[345689?][017?])/g;
/** A vote with more unread positions is little more than a prefix, which fits any label. */
const MAX_UNREAD_COUNT = 3;
/** OCR can return each of the last two groups as a line of its own. */
const MAX_CONTINUATION_LINE_COUNT = 2;
/** Recent petrol serials end in letters ("0261S100DW"), which must not be taken for digits. */
const LETTER_ENDING_PATTERN = /^0261S[1-9]\d\d(?![\dOISB]\d|\d[OISB]|[OI]{2})[\dA-Z]{2}$/;
/** A build date and the software number after it resemble these serials: "10-28 1039S12257". */
const SOFTWARE_NUMBER_PATTERN = /^028103[79?]/;

/**
 * Returns the SERIAL_LENGTH or fewer digits from `startIndex`, which is -1 for a dropped zero.
 * A word that starts in the last two positions and runs past them is the next field, shifted in by
 * a dropped digit: "0 281 012 34 944".
 */
function readDigits({ digits, wordBoundaries }: DigitLine, startIndex: number): string {
	const maxEndIndex = startIndex + SERIAL_LENGTH;
	const endIndex = [maxEndIndex, maxEndIndex - 1, maxEndIndex - 2].find((index) =>
		wordBoundaries.includes(index),
	);
	return (
		(digits[startIndex] ?? UNREAD_CHARACTER) + digits.slice(startIndex + 1, endIndex ?? maxEndIndex)
	);
}

/** Returns the next `length` digits if `lines` start with them as whole words, else "". */
function readContinuation(lines: readonly DigitLine[], length: number): string {
	let continuation = "";
	for (const { digits, wordBoundaries } of lines) {
		const missingCount = length - continuation.length;
		if (digits.length > missingCount && !wordBoundaries.includes(missingCount)) break;
		continuation += digits.slice(0, missingCount);
	}
	return continuation.length === length && !continuation.includes(UNREAD_CHARACTER)
		? continuation
		: "";
}

function findPossibleZeroIndexes(digits: string, prefix: string): number[] {
	const misreadZeros = [...digits].filter(
		(digit, index) => prefix[index] === "0" && /[1-9]/.test(digit),
	);
	return [...digits].flatMap((digit, index) =>
		index >= prefix.length && misreadZeros.includes(digit) ? [index] : [],
	);
}

function createVote(head: string, continuation: string): SerialVote | null {
	const digits = (head + continuation).padEnd(SERIAL_LENGTH, UNREAD_CHARACTER);
	const literalSerial = restoreLetterS(digits);
	const prefix = repairPrefix(digits) ?? "";
	const serial = prefix + literalSerial.slice(prefix.length);
	if (!hasEcuPrefix(serial) || hasOtherPartPrefix(digits)) return null;
	const unreadCount = [...serial].filter((character) => character === UNREAD_CHARACTER).length;
	if (unreadCount > MAX_UNREAD_COUNT) return null;
	return {
		serial,
		isRepaired: serial !== literalSerial || continuation !== "",
		possibleZeroIndexes: findPossibleZeroIndexes(digits, prefix),
	};
}

/** Inside a longer word, other numbers resemble a damaged serial too often to allow any repair. */
function isPlausibleVote(
	vote: SerialVote,
	{ wordBoundaries }: DigitLine,
	startIndex: number,
): boolean {
	const isWordStart =
		wordBoundaries.includes(startIndex) || wordBoundaries.includes(startIndex + 1);
	if (SOFTWARE_NUMBER_PATTERN.test(vote.serial)) return isWordStart && !vote.isRepaired;
	return isWordStart || isVerbatimVote(vote);
}

function restoreLetterEnding(vote: SerialVote, line: DigitLine, startIndex: number): SerialVote {
	const endIndex = startIndex + SERIAL_LENGTH;
	const serial = vote.serial.slice(0, -2) + line.text.slice(endIndex - 2, endIndex);
	const isWordEnd = line.wordBoundaries.includes(endIndex) || /\d/.test(line.text.charAt(endIndex));
	return isWordEnd && LETTER_ENDING_PATTERN.test(serial) ? { ...vote, serial } : vote;
}

/** Returns every complete or partial ECU serial in the lines of one OCR result. */
export function extractSerials(lines: readonly DigitLine[]): SerialVote[] {
	const votes: SerialVote[] = [];
	for (const [lineIndex, line] of lines.entries()) {
		const nextLines = lines.slice(lineIndex + 1, lineIndex + 1 + MAX_CONTINUATION_LINE_COUNT);
		let previousEndIndex = -1;
		for (const anchor of line.digits.matchAll(ANCHOR_PATTERN)) {
			const startIndex = anchor.index - 1;
			const head = readDigits(line, startIndex);
			const isAtLineEnd = startIndex + head.length === line.digits.length;
			const continuation = isAtLineEnd
				? readContinuation(nextLines, SERIAL_LENGTH - head.length)
				: "";
			const vote = createVote(head, continuation);
			if (!vote || !isPlausibleVote(vote, line, startIndex)) continue;
			// The last group of "0 281 012 281 810" does not start a second serial.
			if (anchor.index < previousEndIndex) continue;
			votes.push(restoreLetterEnding(vote, line, startIndex));
			previousEndIndex = startIndex + SERIAL_LENGTH;
		}
	}
	return votes;
}

/** Returns true when a word starts with the number of a Bosch part that is no ECU. */
export function hasOtherPartNumber(lines: readonly DigitLine[]): boolean {
	return lines.some(({ text, digits, wordBoundaries }) =>
		// Only the zero may be a look-alike: "026S" is a damaged "0261S", not the ABS prefix "0265".
		wordBoundaries.some(
			(index) =>
				digits.startsWith("02", index) &&
				hasOtherPartPrefix(`0${text.slice(index + 1, index + SERIAL_LENGTH)}`),
		),
	);
}
