import { foldSearchText } from "./searchText";

/** Any separator ends a word, except a point or comma between digits: "1,9TDI" is one word. */
const WORD_PATTERN = /(?:\d[.,](?=\d)|[\d\p{L}])+\+?/gu;
/** The letters or the number within a word. A "+" distinguishes EDC15P+ from EDC15P. */
const TOKEN_PATTERN = /(?:\d+(?:[.,]\d+)*|\p{L}+)\+?/gu;
/** A decimal point, or a space between two digits or between two letters. */
const INNER_SEPARATOR_PATTERN = /\.|(?<=\d) (?=\d)|(?<=\D) (?=\D)/g;

export function splitWords(text: string): string[] {
	return foldSearchText(text).match(WORD_PATTERN) ?? [];
}

/** Delimits each word, so that `includes` can test for word boundaries: "_c_class_". */
export function formatWords(text: string): string {
	return ["", ...splitWords(text), ""].join("_");
}

/** Delimits each token in the same way: "1,9TDI (AXR)" gives " 1.9 tdi axr ". */
export function formatTokens(text: string): string {
	const tokens = foldSearchText(text).match(TOKEN_PATTERN) ?? [];
	return ["", ...tokens, ""].join(" ").replaceAll(",", ".");
}

/** Returns the tokens of the same text without separators: " c class 2.2 " gives " cclass 22 ". */
export function joinTokens(tokenText: string): string {
	return tokenText.replace(INNER_SEPARATOR_PATTERN, "");
}
