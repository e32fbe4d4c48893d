import { UNREAD_CHARACTER } from "@/domain/serial/serial";

/** A text line without its separators, prepared for reading numbers. */
export type DigitLine = {
	text: string;
	/** `text` with look-alikes mapped to digits, and anything else to UNREAD_CHARACTER. */
	digits: string;
	/** The indexes of `text` at which a word starts or ends. */
	wordBoundaries: number[];
};

/** Printed separators, and the marks that OCR returns for specks of dirt. */
const SEPARATOR_PATTERN = /[-.,:;_'"`‘’“”°*·‐-―]/g;
/** Text whose look-alikes are no digits: "soe" is not 500, and "BOSCH" does not start with 805. */
const TEXT_WORD_PATTERN = /^([a-km-z]{2,}|[A-Za-z]{4,}|BOS)$/;

function mapToDigits(text: string): string {
	return text
		.replace(/[OoQ@eØø®©]/g, "0")
		.replace(/[Iil|!]/g, "1")
		.replace(/[Zz]/g, "2")
		.replace(/[Ss$]/g, "5")
		.replace(/B/g, "8")
		.replace(/\D/g, UNREAD_CHARACTER);
}

export function createDigitLine(line: string): DigitLine {
	const wordBoundaries = [0];
	let text = "";
	for (const word of line.replace(SEPARATOR_PATTERN, "").match(/\S+/g) ?? []) {
		text += TEXT_WORD_PATTERN.test(word) ? UNREAD_CHARACTER.repeat(word.length) : word;
		wordBoundaries.push(text.length);
	}
	return { text, digits: mapToDigits(text), wordBoundaries };
}
