import { listNumberFragments } from "./numberFragments";
import { listMergedQueries, type SearchQuery } from "./parseQuery";
import { foldSearchText } from "./searchText";

const OPTIONAL_SEPARATORS = "[ .,/+-]*?";
const WORD_START = "(?<![\\w.])";
const WORD_END = "(?![\\w.])";
const NUMBER_START = "(?<![\\d.])";
const LETTERS_START = "(?<![a-z])";
const PATTERNS_BY_CHARACTER: Record<string, string> = { ".": "[.,]", ",": "[.,]", "+": "\\+?" };

export type TextPart = { text: string; startIndex: number; isMatch: boolean };

/** Splits display text into the parts that a query matches and the parts between them. */
type Highlighter = {
	splitName: (text: string) => TextPart[];
	splitNumber: (text: string) => TextPart[];
};

type TextRange = { start: number; end: number };

export function createHighlighter(query: SearchQuery): Highlighter {
	const { words } = query;
	const namePatterns = [query, ...listMergedQueries(query)].flatMap(createWordPatterns);
	if (words.length > 1) namePatterns.push(createWordPattern(words.join(""), true));
	const fragmentPatterns = listNumberFragments(query).map(
		(fragment) => new RegExp(allowSeparators(fragment), "gi"),
	);
	return {
		splitName: (text) => splitText(text, findRanges(foldEachCharacter(text), namePatterns)),
		splitNumber: (text) => splitText(text, findRanges(text, fragmentPatterns)),
	};
}

function createWordPatterns({ words }: SearchQuery): RegExp[] {
	return words.map((word, index) => createWordPattern(word, index === words.length - 1));
}

/** Matches display text where the word's `SearchTerm` matches the name. */
function createWordPattern(word: string, isLastWord: boolean): RegExp {
	if (word.length === 1) return new RegExp(WORD_START + word + (isLastWord ? "" : WORD_END), "g");
	return new RegExp((/^\d/.test(word) ? NUMBER_START : LETTERS_START) + allowSeparators(word), "g");
}

/** `text` consists of letters, digits and the characters in `PATTERNS_BY_CHARACTER`. */
function allowSeparators(text: string): string {
	return [...text]
		.map((character) => PATTERNS_BY_CHARACTER[character] ?? character)
		.join(OPTIONAL_SEPARATORS);
}

/** Preserves the length, so that indexes into the result are valid in `text`. */
function foldEachCharacter(text: string): string {
	return text.replace(/[^ -~]/g, (character) => foldSearchText(character)[0] ?? " ").toLowerCase();
}

function findRanges(text: string, patterns: readonly RegExp[]): TextRange[] {
	return patterns
		.flatMap((pattern) => [...text.matchAll(pattern)])
		.map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

function splitText(text: string, ranges: readonly TextRange[]): TextPart[] {
	if (ranges.length === 0) return [{ text, startIndex: 0, isMatch: false }];
	const parts: TextPart[] = [];
	for (let index = 0; index < text.length; index++) {
		const isMatch = ranges.some(({ start, end }) => index >= start && index < end);
		const lastPart = parts.at(-1);
		if (lastPart?.isMatch === isMatch) lastPart.text += text.charAt(index);
		else parts.push({ text: text.charAt(index), startIndex: index, isMatch });
	}
	return parts;
}
