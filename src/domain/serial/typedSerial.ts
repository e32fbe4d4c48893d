import { formatSerial, restoreLetterS, SERIAL_LENGTH, type Serial } from "./serial";

/** White space, invisible formatting marks, dots, commas and every kind of dash. */
const SEPARATOR_PATTERN = /[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060.,\u2010-\u2015\u2212-]/g;

const DIGITS_BY_SIMILAR_LETTER: Record<string, string> = {
	O: "0",
	o: "0",
	I: "1",
	i: "1",
	l: "1",
	S: "5",
	s: "5",
	B: "8",
};

export type TypedSerial =
	| { kind: "valid"; serial: Serial }
	| { kind: "empty" }
	| { kind: "invalidCharacter"; character: string }
	| { kind: "invalidLength"; characterCount: number };

/** Removes separators and replaces letters that resemble digits. */
export function normalizeTypedSerial(text: string): string {
	const characters = [...text.normalize("NFKC").replace(SEPARATOR_PATTERN, "")];
	const digits = characters.map((character) => DIGITS_BY_SIMILAR_LETTER[character] ?? character);
	return restoreLetterS(digits.join(""));
}

export function parseTypedSerial(text: string): TypedSerial {
	const serial = normalizeTypedSerial(text);
	if (serial === "") return { kind: "empty" };
	const invalidCharacter = [...serial].find((character) => !/[\dS]/.test(character));
	if (invalidCharacter !== undefined)
		return { kind: "invalidCharacter", character: invalidCharacter };
	if (serial.length !== SERIAL_LENGTH)
		return { kind: "invalidLength", characterCount: serial.length };
	return { kind: "valid", serial };
}

/**
 * Groups the text as printed when the user appends to it. Any other edit stays as typed, because
 * rewriting the text would move the cursor.
 */
export function formatTypedSerial(previousText: string, text: string): string {
	const isAppend = text.startsWith(previousText);
	if (!isAppend || parseTypedSerial(text).kind === "invalidCharacter") return text;
	return formatSerial(normalizeTypedSerial(text));
}
