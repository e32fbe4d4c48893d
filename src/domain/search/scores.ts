/** What one term adds to the score of a row, by how it matches a name. */
export const NAME_SCORES = { wholeName: 7, wholeTokens: 6, tokenPrefix: 3 };

/** The scores of a fragment that is a whole number, its start or end, or any other part of it. */
export type FragmentScores = { whole: number; edge: number; infix: number };

/** Per term, on the scale of `NAME_SCORES`. */
export const SERIAL_SCORES: FragmentScores = { whole: 9, edge: 5, infix: 2 };
export const OEM_NUMBER_SCORES: FragmentScores = { whole: 8, edge: 4, infix: 1 };
export const REVISION_SCORES: FragmentScores = { whole: 8, edge: 3, infix: 0 };

/** One score per row. 0 means that the row does not match. */
export type Scores = Uint16Array;

export function multiplyScores(scores: FragmentScores, factor: number): FragmentScores {
	return { whole: scores.whole * factor, edge: scores.edge * factor, infix: scores.infix * factor };
}

/**
 * Returns the matching items, best first, and otherwise in their given order. A 0 in `mask`
 * excludes the item at that index.
 *
 * A bucket sort, because a comparator over tens of thousands of items is slow without a JIT.
 */
export function rankByScore<Item>(
	items: readonly Item[],
	scores: Scores | null,
	mask?: Uint8Array,
): Item[] {
	if (scores === null) return [];
	const itemsByScore: Item[][] = [];
	const itemCount = items.length;
	for (let index = 0; index < itemCount; index++) {
		const score = scores[index];
		if (!score || mask?.[index] === 0) continue;
		const bucket = itemsByScore[score];
		if (bucket) bucket.push(items[index] as Item);
		else itemsByScore[score] = [items[index] as Item];
	}
	// `Object.values` skips the unused scores of the sparse array.
	return ([] as Item[]).concat(...Object.values(itemsByScore).reverse());
}
