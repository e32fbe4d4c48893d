import { MANUFACTURER } from "@/domain/catalog/types";
import { formatTokens, joinTokens } from "./tokens";

/** Any separator ends a word, except a point or comma between digits. */
const WORD_PATTERN = /(?:\d[.,](?=\d)|[\p{L}\p{M}\d])+\+?/gu;
const DISPLACEMENT_PATTERN = /^[1-9][.,]\d(?![\d.,])/;
const NUMBER_GROUP_PATTERN = /^\d|\d{3}/;

export type SearchTerm = {
	/** Occurs in the tokens of a name that has a token starting with the term: " 1.9 td". */
	prefixText: string;
	/** Occurs only if the term also ends at the end of a token: " 1.9 tdi ". */
	tokenText: string;
};

export type SearchQuery = {
	/** As typed. */
	words: readonly string[];
	/** One per distinct word. A query without terms matches everything. */
	terms: readonly SearchTerm[];
	/** The tokens of all words, in typed order. */
	tokenText: string;
};

export function parseQuery(text: string): SearchQuery {
	const words = text.normalize("NFKC").match(WORD_PATTERN) ?? [];
	// Every unit has this manufacturer, so the word selects nothing.
	return createQuery(words.filter((word) => word.toLowerCase() !== MANUFACTURER.toLowerCase()));
}

/** Reads the words as one name that was typed with other separators: "med17 5 5". */
export function joinQueryWords(query: SearchQuery): SearchQuery {
	return { ...query, terms: [createTerm(joinTokens(query.tokenText))] };
}

/** Separates the groups of a part number from the names around it: "golf 03g 906 021". */
export function splitMixedQuery({ words }: SearchQuery) {
	return {
		numberQuery: createQuery(words.filter(isNumberGroup)),
		nameQuery: createQuery(words.filter((word) => !isNumberGroup(word))),
	};
}

/** Returns true if a word is an engine size, such as "1.9" or "1,9tdi". */
export function hasDisplacement({ words }: SearchQuery): boolean {
	return words.some((word) => DISPLACEMENT_PATTERN.test(word));
}

function isNumberGroup(word: string): boolean {
	return NUMBER_GROUP_PATTERN.test(word) && !DISPLACEMENT_PATTERN.test(word);
}

function createQuery(words: readonly string[]): SearchQuery {
	return {
		words,
		terms: [...new Set(words)].map(createTerm),
		tokenText: formatTokens(words.join(" ")),
	};
}

function createTerm(word: string): SearchTerm {
	const tokenText = formatTokens(word);
	return { tokenText, prefixText: tokenText.replace(/\+? $/, "") };
}
