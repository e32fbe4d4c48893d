import { formatYearRange } from "./formatYearRange";

it.each([
	[2003, 2006, "2003–2006"],
	[2003, 2003, "2003"],
	[2003, null, "2003"],
	[null, null, ""],
])("formats yearFrom=%s and yearTo=%s as '%s'", (yearFrom, yearTo, expected) => {
	expect(formatYearRange(yearFrom, yearTo)).toBe(expected);
});
