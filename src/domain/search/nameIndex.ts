import { type Name, parseName } from "./names";
import type { SearchTerm } from "./parseQuery";

/** A delimiter and the character after it. */
const INITIAL_PATTERN = /[ _][^ _]/g;
const INITIAL_LENGTH = 2;

type IndexedName = Name & { rowIndexes: number[] };

/** An inverted index from each distinct name to the rows that have it. */
export type NameIndex = {
	rowCount: number;
	names: IndexedName[];
	/** Lists a name's index in `names` under the initial of each of its words and tokens. */
	nameIndexesByInitial: Record<string, number[]>;
};

/** Each row is a list of names. */
export function buildNameIndex(rows: readonly (readonly string[])[]): NameIndex {
	const namesByText = new Map<string, IndexedName>();
	rows.forEach((texts, rowIndex) => {
		for (const text of texts) {
			const name = namesByText.get(text) ?? { ...parseName(text), rowIndexes: [] as number[] };
			name.rowIndexes.push(rowIndex);
			namesByText.set(text, name);
		}
	});
	const names = [...namesByText.values()];
	const nameIndexesByInitial: NameIndex["nameIndexesByInitial"] = {};
	names.forEach(({ searchText }, nameIndex) => {
		for (const initial of new Set(searchText.match(INITIAL_PATTERN))) {
			nameIndexesByInitial[initial] ??= [];
			nameIndexesByInitial[initial].push(nameIndex);
		}
	});
	return { rowCount: rows.length, names, nameIndexesByInitial };
}

/** Returns a superset of the names that `term` matches. */
export function listCandidateNames(index: NameIndex, term: SearchTerm): IndexedName[] {
	const nameIndexes = index.nameIndexesByInitial[term.prefixText.slice(0, INITIAL_LENGTH)] ?? [];
	return nameIndexes.map((nameIndex) => index.names[nameIndex] as IndexedName);
}
