import { createTestCatalog } from "@test/catalogs";
import { listGenerations } from "./generations";
import { listMakes } from "./makes";

function listGolfGenerations(vehiclesByUnit) {
	const units = vehiclesByUnit.map((vehicles, index) => ({
		serial: `028101000${index}`,
		familyId: "EDC16U1",
		vehicles: vehicles.map((vehicle) => ({ make: "Volkswagen", model: "Golf", ...vehicle })),
	}));
	const catalog = createTestCatalog({ units });
	return listGenerations(catalog, listMakes(catalog)[0], "Golf");
}

it("lists the unknown generation last", () => {
	const generations = listGolfGenerations([[{}], [{ generation: "V" }], [{ generation: "IV" }]]);
	expect(generations.map(({ generation }) => generation)).toEqual(["IV", "V", null]);
});

it("sorts units by engine, with the unknown engine last", () => {
	const [{ units }] = listGolfGenerations([[{}], [{ engine: "2.0 TDI" }], [{ engine: "1.9 TDI" }]]);
	expect(units.map(({ engines }) => engines)).toEqual([["1.9 TDI"], ["2.0 TDI"], []]);
});

it("lists a unit once per generation, with its distinct engines in this model", () => {
	const [{ units }] = listGolfGenerations([
		[
			{ engine: "1.9 TDI", powerKw: 66 },
			{ engine: "1.9 TDI", powerKw: 77 },
			{ engine: "2.0 SDI" },
			{ model: "Passat", engine: "2.0 TDI" },
		],
	]);
	expect(units.map(({ engines }) => engines)).toEqual([["1.9 TDI", "2.0 SDI"]]);
});
