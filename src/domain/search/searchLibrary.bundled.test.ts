import { createSearchIndex, loadBundledCatalog } from "@test/catalogs";
import fc from "fast-check";
import { normalizeOemNumber } from "@/domain/catalog/oemNumber";
import { formatSerial } from "@/domain/serial/serial";
import { searchEcus, searchVehicles } from "./searchLibrary";

const catalog = loadBundledCatalog();
const index = createSearchIndex(catalog);

const listSerials = (units) => units.map((unit) => unit.serial);
const hasSerial = (serial) => (unit) => unit.serial === serial;
const hasFamily = (familyId) => (unit) => unit.familyId === familyId;
const hasOemNumber = (pattern) => (unit) => unit.oemNumbers.some((number) => pattern.test(number));
const hasVehicle = (pattern) => (unit) =>
	unit.vehicleIndexes.some((vehicleIndex) => {
		const { make, model, generation, engine } = catalog.vehicles[vehicleIndex];
		return pattern.test([make, model, generation, engine].join(";"));
	});

it.each([
	["edc17 c46", hasFamily("EDC17C46")],
	["c46 edc17", hasFamily("EDC17C46")],
	["EDC 17-C 46", hasFamily("EDC17C46")],
	["edc16c3", hasFamily("EDC16C3")],
	["edc15p+", hasFamily("EDC15P+")],
	["edc15p", hasFamily("EDC15P")],
	["me7,5", hasFamily("ME7.5")],
	["me75", hasFamily("ME7.5")],
	["med17 5 5", hasFamily("MED17.5.5")],
	["edc16c2-7.44", (unit) => unit.model === "EDC16C2-7.44"],
	["012 345", hasSerial("0281012345")],
	["0 281 012 345", hasSerial("0281012345")],
	["0.281.012.345", hasSerial("0281012345")],
	["Bosch 0\u00A0281\u00A0012\u00A0345", hasSerial("0281012345")],
	["0261s04390", hasSerial("0261S04390")],
	["0261504390", hasSerial("0261S04390")],
	["s04 390", hasSerial("0261S04390")],
	["03g 906 021", hasOemNumber(/^03G906021/)],
	["03g 906 021 ab", hasOemNumber(/^03G906021AB$/)],
	["03G.906.021.AB", hasOemNumber(/^03G906021AB$/)],
	["7.786.887", hasOemNumber(/^7786887$/)],
	["skoda octavia 1,9 tdi", hasVehicle(/^Škoda;Octavia;.*;1\.9 TDI/)],
	["tdi 1.9 octavia", hasVehicle(/^Škoda;Octavia;.*;1\.9 TDI/)],
	["octavia 1 9 tdi", hasVehicle(/^Škoda;Octavia;.*;1\.9 TDI/)],
	["vw golf", hasVehicle(/^Volkswagen;Golf;/)],
	["golf 1.9tdi", hasVehicle(/^Volkswagen;Golf;.*;1\.9 TDI/)],
	["golf 5", hasVehicle(/^Volkswagen;Golf;V;/)],
	["golf mk5", hasVehicle(/^Volkswagen;Golf;V;/)],
	["e46", hasVehicle(/;E46;/)],
	["bmw 3er", hasVehicle(/^BMW;3 Series;/)],
	["x5 3.0d", hasVehicle(/^BMW;X5;.*;3\.0 ?d/)],
	["audi a 3", hasVehicle(/^Audi;A3;/)],
	["citroen", hasVehicle(/^Citroën;/)],
	["landrover", hasVehicle(/^Land Rover;/)],
	["mercedes c class", hasVehicle(/^Mercedes-Benz;C-Class;/)],
	["c-klasse", hasVehicle(/^Mercedes-Benz;C-Class;/)],
	["c220cdi", hasVehicle(/;C 220 CDI/)],
	["307", hasVehicle(/^Peugeot;307;/)],
])("lists the expected units first for '%s'", (queryText, isExpected) => {
	const expectedSerials = listSerials(catalog.units.filter(isExpected));
	const firstUnits = searchEcus(index, queryText).units.slice(0, expectedSerials.length);
	expect(expectedSerials).not.toHaveLength(0);
	expect(listSerials(firstUnits).sort()).toEqual(expectedSerials);
});

it("lists EDC15P+ ahead of EDC15P", () => {
	const { families } = searchEcus(index, "edc15p+");
	expect(families.map((family) => family.id)).toEqual(["EDC15P+", "EDC15P"]);
});

it("lists everything for a query of only separators", () => {
	const { families, units } = searchEcus(index, " .-, / +");
	expect(families).toBe(catalog.families);
	expect(units).toBe(catalog.units);
});

it("lists every family first for its name", () => {
	const failures = catalog.families.filter(
		(family) => searchEcus(index, family.id).families[0] !== family,
	);
	expect(failures.map((family) => family.id)).toEqual([]);
});

it("lists every unit first for its serial as printed", () => {
	const failures = catalog.units.filter(
		(unit) => searchEcus(index, formatSerial(unit.serial)).units[0] !== unit,
	);
	expect(listSerials(failures)).toEqual([]);
});

it("lists a unit with the OEM number first for every OEM number", () => {
	const failures = catalog.units
		.flatMap((unit) => unit.oemNumbers)
		.filter((oemNumber) => {
			const expectedUnits = catalog.unitsByOemNumber.get(normalizeOemNumber(oemNumber));
			return !expectedUnits.includes(searchEcus(index, oemNumber).units[0]);
		});
	expect(failures).toEqual([]);
});

it("lists a unit of the type first for every type with a hardware revision", () => {
	const revisedUnits = catalog.units.filter((unit) => unit.model !== unit.familyId);
	const failures = [...new Set(revisedUnits.map((unit) => unit.model))].filter(
		(model) => searchEcus(index, model).units[0]?.model !== model,
	);
	expect(failures).toEqual([]);
});

it("lists every model first for its make and name", () => {
	const failures = index.models.filter(
		(model) => searchVehicles(index, `${model.make} ${model.model}`).models[0] !== model,
	);
	expect(failures.map(({ model }) => model)).toEqual([]);
});

it("finds a unit for the full description of every vehicle", () => {
	const failures = catalog.vehicles.filter(({ make, model, generation, engine }, vehicleIndex) => {
		const { units } = searchEcus(index, [make, model, generation, engine].join(" "));
		return !units.some((unit) => unit.vehicleIndexes.includes(vehicleIndex));
	});
	expect(failures).toEqual([]);
});

it("lists no unit twice for any text", () => {
	const queryTexts = fc.oneof(fc.string({ unit: "binary" }), fc.string({ maxLength: 4 }));
	fc.assert(
		fc.property(queryTexts, (queryText) => {
			const { units } = searchVehicles(index, queryText);
			expect(new Set(units).size).toBe(units.length);
		}),
		{ seed: 1, numRuns: 500 },
	);
});
