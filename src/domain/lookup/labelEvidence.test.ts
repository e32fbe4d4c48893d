import { createTestCatalog } from "@test/catalogs";
import { findConflict, isExcludedByFamily, NO_EVIDENCE } from "./labelEvidence";

const [unit, otherUnit] = createTestCatalog({
	units: [
		{ serial: "0281010001", familyId: "EDC15P+" },
		{ serial: "0281010002", familyId: "EDC17C10" },
	],
}).units;

it("finds no conflict without evidence", () => {
	expect(findConflict(unit, NO_EVIDENCE)).toBeNull();
});

it("finds a conflict with an OEM number of another unit", () => {
	expect(findConflict(unit, { oemUnits: [otherUnit], familyId: "EDC15P+" })).toBe("oemConflict");
});

it("finds a conflict with another family, even when the OEM number matches", () => {
	expect(findConflict(unit, { oemUnits: [unit], familyId: "EDC17C10" })).toBe("familyConflict");
});

it("accepts a truncated family name only when the OEM number matches", () => {
	expect(findConflict(unit, { oemUnits: [], familyId: "EDC15P" })).toBe("familyConflict");
	expect(findConflict(unit, { oemUnits: [unit], familyId: "EDC15P" })).toBeNull();
});

it.each([
	["EDC17C1", false],
	["EDC17C18", false],
	["EDC17C11", true],
	["EDC17C100", true],
])("given the label family %s, excludes an EDC17C10 unit: %s", (familyId, isExcluded) => {
	expect(isExcludedByFamily(otherUnit, { oemUnits: [], familyId })).toBe(isExcluded);
});
