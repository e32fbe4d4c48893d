import { createTestCatalog } from "@test/catalogs";
import { listFamilyVehicles, listUnitVehicles } from "./vehicles";

const GOLF = { make: "Volkswagen", model: "Golf", engine: "1.9 TDI" };

/** Lists the vehicles of a family that has one unit per vehicle. */
function listVehicles(...vehicles) {
	const units = vehicles.map((vehicle, index) => ({
		serial: `028101000${index}`,
		familyId: "EDC16U1",
		vehicles: [vehicle],
	}));
	return listFamilyVehicles(createTestCatalog({ units }), "EDC16U1");
}

describe("listUnitVehicles", () => {
	it("omits the vehicles of the family's other units", () => {
		const catalog = createTestCatalog({
			units: [
				{ serial: "0281010001", familyId: "EDC16U1", vehicles: [GOLF] },
				{ serial: "0281010002", familyId: "EDC16U1", vehicles: [{ make: "Audi", model: "A3" }] },
			],
		});
		expect(listUnitVehicles(catalog, catalog.units[0])).toMatchObject([GOLF]);
	});
});

describe("listFamilyVehicles", () => {
	it("returns nothing for a family without units", () => {
		expect(listVehicles()).toEqual([]);
	});

	it("lists a vehicle of several units once", () => {
		expect(listVehicles(GOLF, GOLF)).toMatchObject([GOLF]);
	});

	it("sorts makes without regard to case and accents", () => {
		const vehicles = listVehicles(...["Smart", "Škoda", "SEAT", "Saab"].map((make) => ({ make })));
		expect(vehicles.map(({ make }) => make)).toEqual(["Saab", "SEAT", "Škoda", "Smart"]);
	});

	it.each([
		{ left: [2004, 2005], right: [2007, 2008], expected: [2004, 2008] },
		{ left: [2004, 2005], right: [null, null], expected: [2004, 2005] },
		{ left: [2004, 2005], right: [2007, null], expected: [2004, 2007] },
		{ left: [2004, null], right: [null, null], expected: [2004, null] },
	])("merges the years $left and $right into $expected", ({ left, right, expected }) => {
		const createGolf = ([yearFrom, yearTo]) => ({ ...GOLF, yearFrom, yearTo });
		expect(listVehicles(createGolf(left), createGolf(right))).toMatchObject([createGolf(expected)]);
	});

	it("keeps rows that differ in power", () => {
		expect(listVehicles({ ...GOLF, powerKw: 66 }, { ...GOLF, powerKw: 77 })).toHaveLength(2);
	});

	it("keeps a make-only row only when no row names a model of that make", () => {
		const vehicles = listVehicles({ make: "Volkswagen" }, { make: "Audi" }, GOLF);
		expect(vehicles).toMatchObject([{ make: "Audi", model: null }, GOLF]);
	});
});
