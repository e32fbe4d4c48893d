import { forEachInSteps, type Steps } from "@/domain/library/steps";
import { type Name, parseName, scoreName } from "./names";
import type { SearchQuery, SearchTerm } from "./parseQuery";
import type { Scores } from "./scores";

const TOKEN_INITIAL_PATTERN = /(?<= )\S/g;

type IndexedName = Name & { rowIndexes: number[] };

/** An inverted index from names (of families, makes, models, engines) to the rows that have them. */
export type NameIndex = {
	rowCount: number;
	namesByText: Map<string, IndexedName>;
	/** Lists a name under the first character of each of its tokens. */
	namesByInitial: Map<string, IndexedName[]>;
};

/** Builds an index with one row per item. */
export function* buildNameIndex<Item>(
	items: readonly Item[],
	listNames: (item: Item) => readonly string[],
): Steps<NameIndex> {
	const index: NameIndex = { rowCount: 0, namesByText: new Map(), namesByInitial: new Map() };
	yield* forEachInSteps(items, (item) => appendRow(index, listNames(item)));
	return index;
}

export function appendRow(index: NameIndex, texts: readonly string[]): void {
	const rowIndex = index.rowCount++;
	for (const text of texts) {
		const name = index.namesByText.get(text);
		if (name) name.rowIndexes.push(rowIndex);
		else addName(index, text, rowIndex);
	}
}

function addName(index: NameIndex, text: string, rowIndex: number): void {
	const { tokenText, searchText } = parseName(text);
	const name = { tokenText, searchText, rowIndexes: [rowIndex] };
	index.namesByText.set(text, name);
	for (const initial of searchText.match(TOKEN_INITIAL_PATTERN) ?? []) {
		const names = index.namesByInitial.get(initial);
		if (!names) index.namesByInitial.set(initial, [name]);
		else if (names.at(-1) !== name) names.push(name);
	}
}

/** Scores the rows in which every term matches a name. Returns null if there is no such row. */
export function scoreRows(index: NameIndex, query: SearchQuery): Scores | null {
	let scores: Scores | null = null;
	for (const term of query.terms) {
		scores = addTermScores(index, term, query, scores);
		if (scores === null) break;
	}
	return scores;
}

/** Adds the score of each row's best name for `term`. `previousScores` is null for the first term. */
function addTermScores(
	index: NameIndex,
	term: SearchTerm,
	query: SearchQuery,
	previousScores: Scores | null,
): Scores | null {
	const scores = new Uint16Array(index.rowCount);
	let hasMatch = false;
	index.namesByInitial.get(term.prefixText.charAt(1))?.forEach((name) => {
		const nameScore = scoreName(name, term, query);
		if (nameScore === 0) return;
		const { rowIndexes } = name;
		// Without a JIT, for...of would double the time of this loop.
		for (let position = 0; position < rowIndexes.length; position++) {
			const rowIndex = rowIndexes[position] as number;
			const previousScore = previousScores?.[rowIndex];
			if (previousScore === 0) continue;
			const score = (previousScore ?? 0) + nameScore;
			if (score > (scores[rowIndex] as number)) scores[rowIndex] = score;
			hasMatch = true;
		}
	});
	return hasMatch ? scores : null;
}
