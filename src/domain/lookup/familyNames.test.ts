import { loadBundledCatalog } from "@test/catalogs";
import fc from "fast-check";
import { findFamilyIds } from "./familyNames";

const catalog = loadBundledCatalog();
const names = catalog.families.flatMap(({ id, aliases }) =>
	[id, ...aliases].map((name) => ({ name, id })),
);

it.each([
	["BENZIN MED9.1", "MED9.1"],
	["BENZINM2.9", "M2.9"],
	["RBCMMEDC16CP39CEM00", "EDC16CP39"],
	["RBCMMEDC16C3CEM00", "EDC16C3"],
	["ME 749", "ME7.4.9"],
	["ME796F001", "ME7.9.6"],
	["edc17 c46", "EDC17C46"],
	["EDC16C2-3.11", "EDC16C2"],
	["EDCISP+", "EDC15P+"],
	["WE7,1.1", "ME7.1.1"],
	["MED17.5.25", "MED17.5.25"],
	["MED17.5.2 0 261 S04 390", "MED17.5.2"],
	["MED17.5.25123", "MED17.5.2"],
	["BENZINME7.5.107460", "ME7.5.10"],
])("reads %j as %s", (line, familyId) => {
	expect(findFamilyIds(catalog, [line])).toEqual([familyId]);
});

it.each([
	["a short name inside a word", "DCM3.4"],
	["a short name followed by letters", "M1.3X"],
	["an engine code", "M52"],
	["BMW's diesel OEM number", "DDE 7823420"],
	["BMW's petrol OEM number", "DME 1 721 743"],
	["Ford's OEM number", "CM5A-12A650-ZH"],
	["a series followed by a word", "EDC15 Made in Germany"],
	["an unknown longer name", "MED17.5.29"],
	["a name with an illegible end", "ME7.5.#"],
	["a name with a misread end", "EDC15VW+"],
])("finds no family in %s", (_description, line) => {
	expect(findFamilyIds(catalog, [line])).toEqual([]);
});

it("finds no family in any OEM number of the catalog", () => {
	const oemNumbers = catalog.units.flatMap((unit) => unit.oemNumbers);
	expect(oemNumbers.filter((number) => findFamilyIds(catalog, [number]).length > 0)).toEqual([]);
});

it("does not continue a name on the next line", () => {
	expect(findFamilyIds(catalog, ["EDC16C3", "4"])).toEqual(["EDC16C3"]);
});

it("reads every family name and alias as that family and no other", () => {
	const failures = names.filter(({ name, id }) => findFamilyIds(catalog, [name]).join() !== id);
	expect(failures).toEqual([]);
});

it("reads any family name between other label fields", () => {
	const property = fc.property(
		fc.constantFrom(...names),
		fc.constantFrom("", "DIESEL ", "BENZIN", "BOSCH ", "1039S12257 "),
		fc.stringMatching(/^( \d{4}| 0 281 012 345| Made in Germany)?$/),
		({ name, id }, before, after) => {
			expect(findFamilyIds(catalog, ["BOSCH", before + name + after])).toEqual([id]);
		},
	);
	fc.assert(property, { seed: 1, numRuns: 5000 });
});
