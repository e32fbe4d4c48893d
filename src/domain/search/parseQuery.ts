import { MANUFACTURER } from "@/domain/catalog/types";
import { formatTokens, formatWords, joinTokens, splitWords } from "./tokens";

/** Bounds the work for pasted text. The longest OEM number, typed with spaces, has fewer words. */
const MAX_WORD_COUNT = 24;
const DISPLACEMENT_PATTERN = /^[1-9][.,]\d(?![\d.,])/;
/** Where a space is missing in "golf1.9", "1.8t" and "c220cdi". */
const MISSING_SPACE_PATTERN = /(?<=[a-z]{4})(?=\d)|(?<=^\d[.,]\d)(?=[a-z])|(?<=\d)(?=[a-z]{3})/;

export type SearchTerm = {
	/** Occurs in the `searchText` of each name that the term matches: " edc 17 c". */
	prefixText: string;
	/** Occurs only if the match ends at a token boundary: " edc 17 c ". */
	wholeText: string;
};

export type SearchQuery = {
	/** Without case or accents. */
	words: readonly string[];
	/** One per word. A query without terms matches everything. */
	terms: readonly SearchTerm[];
	/** The tokens of all words, in typed order. */
	tokenText: string;
};

export function parseQuery(text: string): SearchQuery {
	const words = splitWords(text).flatMap((word) => word.split(MISSING_SPACE_PATTERN));
	// Every unit has this manufacturer, so the word selects nothing.
	const selectiveWords = words.filter((word) => word !== MANUFACTURER.toLowerCase());
	return createQuery(selectiveWords.slice(0, MAX_WORD_COUNT));
}

/** Reads the words as one name that was typed with other separators: "med17 5 5". */
export function createJoinedTerm(query: SearchQuery): SearchTerm | null {
	if (query.words.length < 2 || DISPLACEMENT_PATTERN.test(query.words.join(" "))) return null;
	return createTokenTerm(joinTokens(query.tokenText));
}

/** Lists each variant in which a single character is merged with an adjacent word: "audi a 3". */
export function listMergedQueries({ words }: SearchQuery): SearchQuery[] {
	return words.flatMap((word, index) => {
		const nextWord = words[index + 1];
		if (nextWord === undefined || (word.length > 1 && nextWord.length > 1)) return [];
		return createQuery([...words.slice(0, index), word + nextWord, ...words.slice(index + 2)]);
	});
}

/** Returns true if a word is an engine size, such as "1.9" or "1,9". */
export function hasDisplacement({ words }: SearchQuery): boolean {
	return words.some(isDisplacement);
}

export function isDisplacement(word: string): boolean {
	return DISPLACEMENT_PATTERN.test(word);
}

export function createQuery(words: readonly string[]): SearchQuery {
	const terms = words.map((word, index) =>
		word.length === 1
			? createCharacterTerm(word, index === words.length - 1)
			: createTokenTerm(formatTokens(word)),
	);
	return { words, terms, tokenText: formatTokens(words.join(" ")) };
}

function createTokenTerm(tokenText: string): SearchTerm {
	return { wholeText: tokenText, prefixText: tokenText.replace(/\+? $/, "") };
}

/**
 * A single character occurs in most names. It matches a whole word, as in "c class", or the start
 * of a word while the user may still be typing it.
 */
function createCharacterTerm(character: string, isLastWord: boolean): SearchTerm {
	const wholeText = formatWords(character);
	return { wholeText, prefixText: isLastWord ? wholeText.slice(0, -1) : wholeText };
}
