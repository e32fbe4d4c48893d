import { createTestCatalog } from "@test/catalogs";
import { findConflict, isExcludedByFamily, NO_EVIDENCE } from "./labelEvidence";

/** Returns a unit of `familyId`, a unit one digit away, and `findConflict` bound to the first. */
function createUnits(familyId, neighborFamilyId = "EDC17C46") {
	const catalog = createTestCatalog({
		units: [
			{ serial: "0281010001", familyId },
			{ serial: "0281010002", familyId: neighborFamilyId },
		],
	});
	const [unit, neighbor] = catalog.units;
	const findUnitConflict = (evidence) =>
		findConflict(catalog, unit, { ...NO_EVIDENCE, ...evidence });
	return { unit, neighbor, findUnitConflict };
}

describe("findConflict", () => {
	it("finds none without evidence", () => {
		expect(createUnits("EDC15P+").findUnitConflict(NO_EVIDENCE)).toBeNull();
	});

	it("finds one with an OEM number of another unit", () => {
		const { neighbor, findUnitConflict } = createUnits("EDC15P+");
		expect(findUnitConflict({ oemUnits: [neighbor], familyId: "EDC15P+" })).toBe("oemConflict");
	});

	it("finds one with another family, even when the OEM number matches", () => {
		const { unit, findUnitConflict } = createUnits("EDC15P+");
		expect(findUnitConflict({ oemUnits: [unit], familyId: "EDC17C10" })).toBe("familyConflict");
	});

	it("accepts a generic name of the unit's family", () => {
		expect(createUnits("EDC15C6").findUnitConflict({ familyId: "EDC15C" })).toBeNull();
	});

	it("rejects a generic name that is exactly a neighbor's family", () => {
		const { findUnitConflict } = createUnits("EDC15C6", "EDC15C");
		expect(findUnitConflict({ familyId: "EDC15C" })).toBe("familyConflict");
	});

	it.each([
		["EDC16C3", "EDC16C34"],
		["EDC15C6", "EDC15C"],
	])(
		"accepts the name %s for an %s unit only when the OEM number matches",
		(familyId, unitFamilyId) => {
			const { unit, findUnitConflict } = createUnits(unitFamilyId);
			expect(findUnitConflict({ familyId })).toBe("familyConflict");
			expect(findUnitConflict({ oemUnits: [unit], familyId })).toBeNull();
		},
	);
});

it.each([
	["EDC17C1", "EDC17C10", false],
	["EDC15C6", "EDC15C", false],
	["EDC17C11", "EDC17C10", true],
	["EDC16C34", "EDC16C3", true],
])("given the label family %s, excludes an %s unit: %s", (familyId, unitFamilyId, isExcluded) => {
	const { unit } = createUnits(unitFamilyId);
	expect(isExcludedByFamily(unit, { oemUnits: [], familyId })).toBe(isExcluded);
});
