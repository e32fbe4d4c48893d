import { createTestCatalog, loadBundledCatalog } from "@test/catalogs";
import { listMakes, listModelUnitIndexes } from "./makes";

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

function getMake(makeName) {
	return listMakes(catalog).find(({ make }) => make === makeName);
}

function listSerials(make, model) {
	return listModelUnitIndexes(getMake(make), model).map((index) => catalog.units[index].serial);
}

it("sorts makes and models by name, ignoring accents", () => {
	expect(listMakes(catalog).map(({ make }) => make)).toEqual(["Audi", "Škoda", "Volvo"]);
	expect(getMake("Škoda").models.map(({ model }) => model)).toEqual(["Fabia", "Octavia"]);
});

it("counts a unit once per make and once per model", () => {
	expect(getMake("Škoda").unitCount).toBe(3);
	expect(listSerials("Škoda", "Octavia")).toEqual(["0281010001", "0281010002"]);
});

it("lists a unit without a model only if no vehicle names a model of that make", () => {
	expect(listSerials("Škoda", null)).toEqual(["0281010000"]);
	expect(listSerials("Audi", null)).toEqual(["0281010002"]);
});

it("reaches every bundled unit that has a vehicle", () => {
	const bundledCatalog = loadBundledCatalog();
	const reachableIndexes = listMakes(bundledCatalog).flatMap((make) =>
		make.models.flatMap((model) => model.unitIndexes).concat(make.unitIndexesWithoutModel),
	);
	const expectedUnits = bundledCatalog.units.filter((unit) => unit.vehicleIndexes.length > 0);
	expect(new Set(reachableIndexes).size).toBe(expectedUnits.length);
});
