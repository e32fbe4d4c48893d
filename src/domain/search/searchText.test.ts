import { normalizeSearchText, splitSearchTerms } from "./searchText";

it.each([
	["Škoda", "skoda"],
	["CITROE\u0308N C-Elysée", "citroencelysee"],
	["0\u00A0281.012-345", "0281012345"],
	["Straße", "strasse"],
	["Лада 2110", "лада2110"],
	["０２８１", "0281"],
])("normalizes '%s' to '%s'", (text, expected) => {
	expect(normalizeSearchText(text)).toBe(expected);
});

it("splits a query at white space and normalizes each term", () => {
	expect(splitSearchTerms(" Škoda\u00A01,9  TDI ")).toEqual(["skoda", "19", "tdi"]);
});

it("returns no term for a query of only separators", () => {
	expect(splitSearchTerms(" - ., ")).toEqual([]);
});
