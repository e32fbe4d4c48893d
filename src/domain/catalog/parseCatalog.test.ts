import { createTestCatalog, readFixtureCatalogAsset } from "@test/catalogs";
import { CATALOG_ASSET_FORMAT } from "./catalogAsset";
import { parseCatalog } from "./parseCatalog";

const assetText = readFixtureCatalogAsset();
const catalog = parseCatalog(assetText);

function listSerials(units) {
	return units.map((unit) => unit.serial);
}

it("reads the version, the date and the unit count", () => {
	expect(catalog.meta).toEqual({ version: "2027.01", builtAt: "2027-01-08", unitCount: 14 });
});

it("indexes units by serial", () => {
	expect(catalog.unitsBySerial.get("0281012846")).toMatchObject({
		familyId: "EDC16U34",
		model: "EDC16U34-3.42",
		oemNumbers: ["03G906021AB"],
	});
});

it("links a unit to its vehicles", () => {
	const { vehicleIndexes } = catalog.unitsBySerial.get("0281010314");
	expect(vehicleIndexes.map((index) => catalog.vehicles[index])).toEqual([
		{
			make: "BMW",
			model: "3 Series",
			generation: "E46",
			engine: "330d",
			yearFrom: 1999,
			yearTo: 2003,
			powerKw: 135,
		},
	]);
});

it("indexes units by family", () => {
	expect(listSerials(catalog.unitsByFamilyId.get("EDC16C2"))).toEqual(["0281011234", "0281012345"]);
});

it("keeps a family without units", () => {
	expect(catalog.familiesById.get("MED17.5.25")).toMatchObject({ fuel: "petrol" });
});

it("lists every unit that shares an OEM number", () => {
	const units = catalog.unitsByOemNumber.get("9662633480");
	expect(listSerials(units)).toEqual(["0281012645", "0281013332"]);
});

it("indexes an OEM number in normalized form and keeps it as printed", () => {
	const { unitsByOemNumber } = createTestCatalog({
		units: [{ serial: "0261200006", familyId: "ML1.1", oemNumbers: ["944.618.111.00"] }],
	});
	expect(unitsByOemNumber.get("94461811100")).toMatchObject([{ oemNumbers: ["944.618.111.00"] }]);
});

it.each([
	["an empty file", ""],
	["a truncated asset", assetText.slice(0, -1)],
	["an HTML page", "<!DOCTYPE html>"],
	["JSON null", "null"],
	["foreign JSON", '{"units":[]}'],
	["an asset of another format", assetText.replace(CATALOG_ASSET_FORMAT, "benchtag-catalog/0")],
	["an asset without tables", JSON.stringify({ format: CATALOG_ASSET_FORMAT })],
])("throws on %s", (_description, text) => {
	expect(() => parseCatalog(text)).toThrow();
});
