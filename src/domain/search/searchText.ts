const ASCII_TEXT_PATTERN = /^[ -~]*$/;
const COMBINING_MARK_PATTERN = /\p{M}/gu;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]/gu;

/** Removes case and accents: "Škoda" gives "skoda". The upper case step turns "ß" into "ss". */
export function foldSearchText(text: string): string {
	// Hermes on Android calls into Java for `normalize`.
	if (ASCII_TEXT_PATTERN.test(text)) return text.toLowerCase();
	return text.normalize("NFKD").toUpperCase().toLowerCase().replace(COMBINING_MARK_PATTERN, "");
}

/** Keeps only letters and digits, without case or accents: "C-Elysée 1.6" gives "celysee16". */
export function normalizeSearchText(text: string): string {
	return foldSearchText(text).replace(SEPARATOR_PATTERN, "");
}

/** Returns the normalized words of `query`. A query of only separators has none. */
export function splitSearchTerms(query: string): string[] {
	return query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
}
