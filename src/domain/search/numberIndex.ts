import type { FragmentScores, Scores } from "./scores";

const PADDING = " ";

/** Part numbers as one text of fixed-width records, which a native `indexOf` scans. */
export type NumberIndex = {
	text: string;
	recordLength: number;
	/** The index into `Catalog.units` of each record. */
	unitIndexes: readonly number[];
};

export function buildNumberIndex(numbersByUnitIndex: readonly (readonly string[])[]): NumberIndex {
	const numbers = numbersByUnitIndex.flat();
	const maxLength = numbers.reduce((length, number) => Math.max(length, number.length), 0);
	const recordLength = maxLength + PADDING.length;
	return {
		text: numbers.map((number) => number.padEnd(recordLength, PADDING)).join(""),
		recordLength,
		unitIndexes: numbersByUnitIndex.flatMap((unitNumbers, unitIndex) =>
			unitNumbers.map(() => unitIndex),
		),
	};
}

/** Raises the score of each unit whose number contains `fragment`. Returns the match count. */
export function scoreFragment(
	{ text, recordLength, unitIndexes }: NumberIndex,
	fragment: string,
	{ whole, edge, infix }: FragmentScores,
	unitScores: Scores,
): number {
	let matchCount = 0;
	let offset = text.indexOf(fragment);
	while (offset !== -1) {
		const column = offset % recordLength;
		const isAtEnd = text[offset + fragment.length] === PADDING;
		let score = isAtEnd ? edge : infix;
		if (column === 0) score = isAtEnd ? whole : edge;
		const unitIndex = unitIndexes[(offset - column) / recordLength] as number;
		if (score > (unitScores[unitIndex] as number)) unitScores[unitIndex] = score;
		offset = text.indexOf(fragment, offset + 1);
		matchCount++;
	}
	return matchCount;
}
