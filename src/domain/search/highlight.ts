import { listNumberFragments } from "./numberFragments";
import { joinQueryWords, type SearchQuery, type SearchTerm } from "./parseQuery";
import { foldSearchText } from "./searchText";
import { TOKEN_PATTERN } from "./tokens";

const OPTIONAL_SEPARATORS = "[ .,/+-]*?";

export type TextPart = { text: string; startIndex: number; isMatch: boolean };

/** Splits display text into the parts that a query matches and the parts between them. */
export type Highlighter = {
	splitName: (text: string) => TextPart[];
	splitNumber: (text: string) => TextPart[];
};

type TextRange = { start: number; end: number };

export function createHighlighter(query: SearchQuery): Highlighter {
	const terms =
		query.words.length > 1 ? [...query.terms, ...joinQueryWords(query).terms] : query.terms;
	const termPatterns = terms.map(createTermPattern);
	const fragmentPatterns = listNumberFragments(query).map(createPattern);
	return {
		splitName: (text) => splitText(text, findNameRanges(text, termPatterns)),
		splitNumber: (text) => splitText(text, findRanges(text, fragmentPatterns)),
	};
}

function createTermPattern({ tokenText }: SearchTerm): RegExp {
	return createPattern(tokenText.replaceAll(" ", ""));
}

/** Matches `text` with any separators between its characters. It holds no syntax but "." and "+". */
function createPattern(text: string): RegExp {
	const characters = [...text].map((character) =>
		character.replace(".", "[.,]").replace("+", "\\+?"),
	);
	return new RegExp(characters.join(OPTIONAL_SEPARATORS), "gi");
}

function findNameRanges(text: string, patterns: readonly RegExp[]): TextRange[] {
	if (patterns.length === 0) return [];
	// Folds one character at a time, so that indexes stay valid in `text`.
	const foldedText = text.replace(/[^ -~]/g, (character) => foldSearchText(character)[0] ?? " ");
	const tokenStarts = [...foldedText.matchAll(TOKEN_PATTERN)].map((token) => token.index);
	return findRanges(foldedText, patterns).filter(({ start }) => tokenStarts.includes(start));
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
