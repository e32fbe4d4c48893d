import { forEachInSteps, type Steps } from "@/domain/library/steps";
import { type Name, parseName } from "./names";
import type { SearchTerm } from "./parseQuery";

/** A delimiter and the character after it. */
const INITIAL_PATTERN = /[ _][^ _]/g;
const INITIAL_LENGTH = 2;

type IndexedName = Name & { rowIndexes: number[] };

/** An inverted index from each distinct name to the rows that have it. */
export type NameIndex = {
	rowCount: number;
	namesByText: Map<string, IndexedName>;
	/** Lists a name under the initial of each of its words and tokens. */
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

/** Returns a superset of the names that `term` matches. */
export function listCandidateNames(index: NameIndex, term: SearchTerm): readonly IndexedName[] {
	return index.namesByInitial.get(term.prefixText.slice(0, INITIAL_LENGTH)) ?? [];
}

function addName(index: NameIndex, text: string, rowIndex: number): void {
	const { tokenText, searchText } = parseName(text);
	const name = { tokenText, searchText, rowIndexes: [rowIndex] };
	index.namesByText.set(text, name);
	for (const initial of new Set(searchText.match(INITIAL_PATTERN))) {
		const names = index.namesByInitial.get(initial);
		if (names) names.push(name);
		else index.namesByInitial.set(initial, [name]);
	}
}
