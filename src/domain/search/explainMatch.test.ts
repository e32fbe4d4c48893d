import { createTestCatalog, loadFixtureCatalog } from "@test/catalogs";
import { explainMatch } from "./explainMatch";
import { parseQuery } from "./parseQuery";

const catalog = loadFixtureCatalog();

function explainSerial(serial, queryText) {
	return explainMatch(catalog, catalog.unitsBySerial.get(serial), parseQuery(queryText));
}

it("returns the family and the first vehicle for an empty query", () => {
	expect(explainSerial("0281012345", "")).toMatchObject({
		typeName: "EDC16C2",
		oemNumber: null,
		vehicle: { model: "C-Class" },
		otherVehicleCount: 1,
	});
});

it("returns the vehicle that the query matches", () => {
	expect(explainSerial("0281012345", "mercedes e class").vehicle.model).toBe("E-Class");
});

it("returns the OEM number that the query matches", () => {
	expect(explainSerial("0281013332", "96 539").oemNumber).toBe("9653958980");
});

it.each([
	["03g 906 021 ab", "03G906021AB"],
	["03g 906 021", "03G906021C"],
])("for '%s', returns %s of two similar OEM numbers", (queryText, expected) => {
	const testCatalog = createTestCatalog({
		units: [
			{ serial: "0281010001", familyId: "EDC16U1", oemNumbers: ["03G906021AB", "03G906021C"] },
		],
	});
	const match = explainMatch(testCatalog, testCatalog.units[0], parseQuery(queryText));
	expect(match.oemNumber).toBe(expected);
});

it("returns the hardware revision only if the query names it", () => {
	expect(explainSerial("0281012345", "edc16c2-3").typeName).toBe("EDC16C2-3.11");
	expect(explainSerial("0281012345", "edc16c2").typeName).toBe("EDC16C2");
});

it("returns no vehicle for a unit without vehicles", () => {
	expect(explainSerial("0281019877", "edc17")).toMatchObject({
		vehicle: null,
		otherVehicleCount: 0,
	});
});
