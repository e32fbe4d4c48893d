import { createTestCatalog, loadBundledCatalog } from "@test/catalogs";
import { getMake, listMakes, listModelUnits } from "./makes";

const catalog = createTestCatalog({
	units: [
		[{ make: "Volvo" }, { make: "Škoda" }],
		[{ make: "Škoda" }, { make: "Škoda", model: "Octavia" }],
		[
			{ make: "Škoda", model: "Octavia", engine: "1.9 TDI" },
			{ make: "Škoda", model: "Octavia", engine: "2.0 TDI" },
			{ make: "Škoda", model: "Fabia" },
			{ make: "Audi" },
		],
	].map((vehicles, index) => ({ serial: `028101000${index}`, familyId: "EDC16U1", vehicles })),
});

function listSerials(make, model) {
	return listModelUnits(catalog, make, model).map((unit) => unit.serial);
}

it("sorts makes and models by name, ignoring accents", () => {
	expect(listMakes(catalog).map(({ make }) => make)).toEqual(["Audi", "Škoda", "Volvo"]);
	expect(getMake(catalog, "Škoda").models.map(({ model }) => model)).toEqual(["Fabia", "Octavia"]);
});

it("counts a unit once per make and once per model", () => {
	expect(getMake(catalog, "Škoda").unitCount).toBe(3);
	expect(listSerials("Škoda", "Octavia")).toEqual(["0281010001", "0281010002"]);
});

it("lists a unit without a model only if no vehicle names a model of that make", () => {
	expect(listSerials("Škoda", null)).toEqual(["0281010000"]);
	expect(listSerials("Audi", null)).toEqual(["0281010002"]);
});

it("throws for a make that is not in the catalog", () => {
	expect(() => getMake(catalog, "Tesla")).toThrow('makeName "Tesla" is not in the catalog');
});

it("reaches every bundled unit that has a vehicle", () => {
	const bundledCatalog = loadBundledCatalog();
	const reachableUnits = listMakes(bundledCatalog).flatMap((make) =>
		make.models.flatMap((model) => model.units).concat(make.unitsWithoutModel),
	);
	const expectedUnits = bundledCatalog.units.filter((unit) => unit.vehicleIndexes.length > 0);
	expect(new Set(reachableUnits).size).toBe(expectedUnits.length);
});
