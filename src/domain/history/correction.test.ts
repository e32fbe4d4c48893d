import { loadFixtureCatalog } from "@test/catalogs";
import { findConflictingFamilyId, lookupCorrectedSerial } from "./correction";

const catalog = loadFixtureCatalog();

describe("lookupCorrectedSerial", () => {
	it.each([
		["differs in two digits", "0 281 039 711"],
		["is only partly read", "0 281 039 7?4"],
		["is missing", "BOSCH"],
	])("uses the family of a label whose serial %s", (_description, line) => {
		expect(lookupCorrectedSerial(catalog, "0281039774", `${line}\nEDC17C46`)).toMatchObject({
			kind: "family",
			familyId: "EDC17C46",
		});
	});

	it("ignores the family of a label whose serial differs in three digits", () => {
		expect(lookupCorrectedSerial(catalog, "0281039774", "0 281 039 111\nEDC17C46").kind).toBe(
			"notFound",
		);
	});
});

describe("findConflictingFamilyId", () => {
	const unit = catalog.unitsBySerial.get("0281012345");

	it.each([
		["EDC17C46", "EDC17C46"],
		["EDC16C2", undefined],
		["EDC17C46\nEDC16C2", undefined],
		["BOSCH", undefined],
	])("maps rawText %j to %s for an EDC16C2 unit", (rawText, expected) => {
		expect(findConflictingFamilyId(catalog, unit, rawText)).toBe(expected);
	});
});
