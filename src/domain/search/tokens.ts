import { foldSearchText } from "./searchText";

/** A run of letters, or a number with its decimal points. A "+" distinguishes EDC15P+ from EDC15P. */
export const TOKEN_PATTERN = /(?:\d+(?:[.,]\d+)*|\p{L}+)\+?/gu;
/** A decimal point, or a space between two digits or between two letters. */
const INNER_SEPARATOR_PATTERN = /\.|(?<=\d) (?=\d)|(?<=\D) (?=\D)/g;

/**
 * Returns the tokens with a space around each, so that `includes` can test for token boundaries:
 * "1,9TDI (AXR)" gives " 1.9 tdi axr ".
 */
export function formatTokens(text: string): string {
	const tokens = foldSearchText(text).match(TOKEN_PATTERN) ?? [];
	return ["", ...tokens, ""].join(" ").replaceAll(",", ".");
}

/** Returns the tokens of the same text without its separators: " c class 2.2 " gives " cclass 22 ". */
export function joinTokens(tokenText: string): string {
	return tokenText.replace(INNER_SEPARATOR_PATTERN, "");
}
