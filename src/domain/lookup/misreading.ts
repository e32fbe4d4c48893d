const COMMON_MISREADING_COST = 3;
export const OCCASIONAL_MISREADING_COST = 4;
/** The cost of a substitution that OCR is not known for. */
export const RARE_MISREADING_COST = 5;

/**
 * Keys are the printed character followed by the character read. A cost is roughly a negative log
 * frequency, so costs add up. The table is asymmetric: the slashed zero of Bosch labels is often
 * read as 8, and an 8 is hardly ever read as 0.
 */
const MISREADING_COSTS = new Map([
	["S5", 0],
	["08", 1.5],
	...["38", "17", "65", "06", "09", "86"].map((pair) => [pair, COMMON_MISREADING_COST] as const),
	...["02", "03", "68", "83", "89", "S3", "S6", "S8", "S9"].map(
		(pair) => [pair, OCCASIONAL_MISREADING_COST] as const,
	),
]);

/** Returns 0 for equal characters, and more the less often OCR reads `printed` as `read`. */
export function getMisreadingCost(printed: string, read: string): number {
	if (printed === read) return 0;
	return MISREADING_COSTS.get(printed + read) ?? RARE_MISREADING_COST;
}

/** Returns true when OCR is known to return `read` for `printed`, more often than the reverse. */
export function isLikelyMisreading(printed: string, read: string): boolean {
	return getMisreadingCost(printed, read) < getMisreadingCost(read, printed);
}
