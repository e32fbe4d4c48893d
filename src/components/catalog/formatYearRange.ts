/** Returns "2003–2006", or one year when the other is equal or unknown. Never an open range. */
export function formatYearRange(yearFrom: number | null, yearTo: number | null): string {
	const knownYears = [yearFrom, yearTo].filter((year) => year !== null);
	return [...new Set(knownYears)].join("–");
}
