import type { FragmentScores, Scores } from "./scores";

const PADDING = " ";
/** Sorts after every character of a number. */
const MAX_CHARACTER = "~";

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
	startRecordIndex = 0,
): number {
	let matchCount = 0;
	let offset = text.indexOf(fragment, startRecordIndex * recordLength);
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

/**
 * As `scoreFragment`, for the index of serials. They are sorted, one per unit, so the thousands
 * that start with `fragment` form one range, which a native `fill` scores.
 */
export function scoreSerialFragment(
	serials: NumberIndex,
	fragment: string,
	fragmentScores: FragmentScores,
	unitScores: Scores,
): number {
	const { text, recordLength } = serials;
	const isWholeSerial = fragment.length + PADDING.length === recordLength;
	const startIndex = countRecordsBefore(serials, fragment);
	const endIndex = isWholeSerial
		? startIndex
		: countRecordsBefore(serials, fragment + MAX_CHARACTER);
	unitScores.fill(fragmentScores.edge, startIndex, endIndex);
	const serialsBeforeRange = { ...serials, text: text.slice(0, startIndex * recordLength) };
	return (
		endIndex -
		startIndex +
		scoreFragment(serialsBeforeRange, fragment, fragmentScores, unitScores) +
		scoreFragment(serials, fragment, fragmentScores, unitScores, endIndex)
	);
}

/** A binary search in sorted records. */
function countRecordsBefore(
	{ text, recordLength, unitIndexes }: NumberIndex,
	value: string,
): number {
	let low = 0;
	let high = unitIndexes.length;
	while (low < high) {
		const middle = Math.floor((low + high) / 2);
		if (text.slice(middle * recordLength, (middle + 1) * recordLength) < value) low = middle + 1;
		else high = middle;
	}
	return low;
}
