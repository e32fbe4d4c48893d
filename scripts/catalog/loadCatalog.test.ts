import { FIXTURE_CATALOG_DIRECTORY, loadBundledCatalog } from "@test/catalogs";
import { createIncludeDirectory } from "@test/fixtures/catalog/tableDirectories";
import { resolveToolSupport } from "@/domain/catalog/toolSupport";
import { listUnitVehicles } from "@/domain/catalog/vehicles";
import { loadCatalog } from "./loadCatalog";

function loadWithIncludes(...includes) {
	return loadCatalog({
		dataDirectory: FIXTURE_CATALOG_DIRECTORY,
		includeDirectories: includes.map(createIncludeDirectory),
	});
}

it("loads the bundled tables", () => {
	expect(loadBundledCatalog().unitsBySerial.get("0281012345").familyId).toBe("EDC16C2");
});

describe("cells", () => {
	it("uses the family as the model of a unit without one", () => {
		const catalog = loadWithIncludes({ "units.csv": "0281039774,EDC17C46,,," });
		expect(catalog.unitsBySerial.get("0281039774").model).toBe("EDC17C46");
	});

	it("accepts an Audi OEM number that resembles scientific notation", () => {
		const catalog = loadWithIncludes({ "units.csv": "0261207000,ME7.5,,8E0907560," });
		expect(catalog.unitsByOemNumber.has("8E0907560")).toBe(true);
	});

	it("accepts both prefixes in a gas family", () => {
		const catalog = loadWithIncludes({
			"families.csv": "EGC4,EGC,gas,,,,,",
			"units.csv": "0281020001,EGC4,,,\n0261207000,EGC4,,,",
		});
		expect(catalog.unitsByFamilyId.get("EGC4")).toHaveLength(2);
	});

	it("joins a family's processors for display", () => {
		const catalog = loadWithIncludes({ "families.csv": "EDC16C3,EDC16,diesel,MPC562|MPC564,,,," });
		expect(catalog.familiesById.get("EDC16C3").processor).toBe("MPC562 / MPC564");
	});

	it("reads a blank mode as unknown", () => {
		const catalog = loadWithIncludes({ "tool_support.csv": "EDC16C39,,KESS3,,no,,maker_list," });
		const [{ states }] = resolveToolSupport(catalog, { familyId: "EDC16C39" });
		expect(states).toEqual({ obd: "unknown", bench: "no", boot: "unknown" });
	});
});

describe("included directories", () => {
	it("adds a unit with a new serial", () => {
		const catalog = loadWithIncludes({ "units.csv": "0281039774,EDC17C46,,," });
		expect(catalog.meta.unitCount).toBe(15);
	});

	it("replaces the whole row of a unit", () => {
		const catalog = loadWithIncludes({ "units.csv": "0 281 012 345,EDC16C39,,," });
		const unit = catalog.unitsBySerial.get("0281012345");
		expect(unit).toMatchObject({ familyId: "EDC16C39", oemNumbers: [] });
	});

	it("keeps the vehicles of a replaced unit", () => {
		const catalog = loadWithIncludes({ "units.csv": "0281012345,EDC16C2,,," });
		expect(catalog.unitsBySerial.get("0281012345").vehicleIndexes).toHaveLength(2);
	});

	it("gives a later directory precedence", () => {
		const catalog = loadWithIncludes(
			{ "units.csv": "0281012345,EDC16C2,EDC16C2-1,," },
			{ "units.csv": "0281012345,EDC16C2,EDC16C2-2,," },
		);
		expect(catalog.unitsBySerial.get("0281012345").model).toBe("EDC16C2-2");
	});

	it("resolves references across directories", () => {
		const catalog = loadWithIncludes(
			{ "units.csv": "0281039774,EDC17C74,,,owner" },
			{
				"families.csv": "EDC17C74,EDC17,diesel,,,,,owner",
				"sources.csv": "owner,Owner list,https://example.com,,Licensed",
			},
		);
		expect(catalog.unitsByFamilyId.get("EDC17C74")).toHaveLength(1);
	});

	it("adds a vehicle to those of a unit", () => {
		const catalog = loadWithIncludes({ "vehicles.csv": "0281010314,BMW,X5,E53,3.0d,,,," });
		const vehicles = listUnitVehicles(catalog, catalog.unitsBySerial.get("0281010314"));
		expect(vehicles).toMatchObject([{ model: "3 Series" }, { model: "X5" }]);
	});

	it("replaces the years and the power of the same vehicle", () => {
		const catalog = loadWithIncludes({
			"vehicles.csv": "0281010314,BMW,3 Series,E46,330d,2001,2002,150,",
		});
		const vehicles = listUnitVehicles(catalog, catalog.unitsBySerial.get("0281010314"));
		expect(vehicles).toMatchObject([{ yearFrom: 2001, yearTo: 2002, powerKw: 150 }]);
	});

	it("replaces a family's row for one tool only", () => {
		const catalog = loadWithIncludes({ "tool_support.csv": "EDC16C2,,KESS3,no,no,no,maker_list," });
		const rows = resolveToolSupport(catalog, { familyId: "EDC16C2" });
		expect(rows.map((row) => row.states.obd)).toEqual(["no", "yes", "yes"]);
	});

	it("replaces the version and the date", () => {
		const { meta } = loadWithIncludes({ "meta.csv": "2027.10-owner,2027-10-02" });
		expect(meta).toMatchObject({ version: "2027.10-owner", builtAt: "2027-10-02" });
	});
});
