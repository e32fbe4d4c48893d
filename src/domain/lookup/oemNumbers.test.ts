import { loadFixtureCatalog } from "@test/catalogs";
import { findOemNumbers, findOemUnits } from "./oemNumbers";

const catalog = loadFixtureCatalog();

it.each([
	["03G 906 021 AB", "03G906021AB"],
	["@3G-906.021ab", "03G906021AB"],
	["1#03G906021AB0171   BPG-81004.06.1013750932", "03G906021AB"],
	["03C906016  0", "03C906016"],
	["A 646 150 12 34", "A6461501234"],
	["DDE7 786 887", "7786887"],
])("finds the OEM number in %j", (line, oemNumber) => {
	expect(findOemNumbers(catalog, [line])).toEqual([oemNumber]);
});

it.each([
	["a number that is not on file", "03G 906 021 ZZ"],
	["another revision of a number on file", "03C 906 016 QK"],
	["a number inside a longer digit run", "0658778688714041"],
])("ignores %s", (_description, line) => {
	expect(findOemNumbers(catalog, [line])).toEqual([]);
});

it("lists a unit once when two of its OEM numbers are given", () => {
	const units = findOemUnits(catalog, ["9662633480", "9653958980"]);
	expect(units.map((unit) => unit.serial)).toEqual(["0281012645", "0281013332"]);
});
