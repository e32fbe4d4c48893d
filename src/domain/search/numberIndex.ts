import type { EcuUnit } from "@/domain/catalog/types";
import { forEachInSteps, type Steps } from "@/domain/library/steps";
import type { FragmentScores, Scores } from "./scores";

const PADDING = " ";

/** Part numbers as one text of fixed-width records, which a native `indexOf` scans. */
export type NumberIndex = {
	text: string;
	recordLength: number;
	/** The index into `Catalog.units` of each record. */
	unitIndexes: readonly number[];
};

export function* buildNumberIndex(
	units: readonly EcuUnit[],
	listNumbers: (unit: EcuUnit) => readonly string[],
): Steps<NumberIndex> {
	const numbers: string[] = [];
	const unitIndexes: number[] = [];
	let recordLength = 0;
	yield* forEachInSteps(units, (unit, unitIndex) => {
		for (const number of listNumbers(unit)) {
			numbers.push(number);
			unitIndexes.push(unitIndex);
			recordLength = Math.max(recordLength, number.length + PADDING.length);
		}
	});
	const records: string[] = [];
	yield* forEachInSteps(numbers, (number) => {
		records.push(number.padEnd(recordLength, PADDING));
	});
	return { text: records.join(""), recordLength, unitIndexes };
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
