import { createSearchIndex, createTestCatalog, loadFixtureCatalog } from "@test/catalogs";
import { listSupportedUnits } from "@/domain/library/supportedUnits";
import { searchEcus, searchSupportedUnits, searchVehicles } from "./searchLibrary";

const catalog = loadFixtureCatalog();
const fixtureIndex = createSearchIndex(catalog);

const listSerials = (units) => units.map((unit) => unit.serial);
const listFamilyIds = ({ families }) => families.map((family) => family.id);

function searchSerials(queryText, index = fixtureIndex) {
	return listSerials(searchEcus(index, queryText).units);
}

function indexUnits(units) {
	return createSearchIndex(
		createTestCatalog({ units: units.map((unit) => ({ familyId: "EDC16U1", ...unit })) }),
	);
}

describe("searchEcus", () => {
	it("matches each vehicle of a unit", () => {
		expect(searchSerials("skoda octavia")).toEqual(["0281012846"]);
		expect(searchSerials("golf 1.9")).toEqual(["0281012846"]);
	});

	it("does not combine the make of one vehicle with the model of another", () => {
		expect(searchSerials("skoda golf")).toEqual([]);
	});

	it("combines a family with a vehicle", () => {
		expect(searchSerials("golf edc16")).toEqual(["0281012846"]);
	});

	it("combines a part number with a vehicle", () => {
		expect(searchSerials("touran 03g 906 021")).toEqual(["0281014061"]);
		expect(searchSerials("audi 03g 906 021")).toEqual([]);
	});

	it.each([
		["golf 03g 906 021 ab", { oemNumbers: ["03G906021AB"] }, "Golf"],
		["03g 906 021 ab golf", { oemNumbers: ["03G906021AB"] }, "Golf"],
		["sprinter a 646 150", { oemNumbers: ["A6461505072"] }, "Sprinter"],
		["0 261 s04 390 golf", { serial: "0261S04390" }, "Golf"],
		["coupe 406 0 281 010", {}, "406 Coupe"],
		["406 coupe 0 281 010", {}, "406 Coupe"],
		["0 281 010 406 coupe", {}, "406 Coupe"],
	])("finds the bounds of the part number in '%s'", (queryText, fields, model) => {
		const unit = { serial: "0281010001", vehicles: [{ make: "Make", model }], ...fields };
		expect(searchSerials(queryText, indexUnits([unit]))).toEqual([unit.serial]);
	});

	it("does not read a group of an unknown part number as a model", () => {
		const index = indexUnits([
			{ serial: "0281010001", vehicles: [{ make: "Peugeot", model: "307" }] },
		]);
		expect(searchSerials("0 281 010 307", index)).toEqual([]);
	});

	it.each(["1.9", "1,9", "1.9 d", "1.9d"])("matches '%s' to engines only", (queryText) => {
		const index = indexUnits([
			{ serial: "0281019019", oemNumbers: ["038906019D"] },
			{ serial: "0281010001", vehicles: [{ make: "Mercedes-Benz", model: "190", engine: "D" }] },
			{ serial: "0281010002", model: "EDC16U1-1.9" },
			{ serial: "0281010003", vehicles: [{ make: "Peugeot", model: "306", engine: "1.9 D" }] },
		]);
		expect(searchSerials(queryText, index)).toEqual(["0281010003"]);
	});

	it("ranks a name, then the end of a number, then its middle, with serials before OEM numbers", () => {
		const index = indexUnits([
			{ serial: "0281010001", oemNumbers: ["A6483070"] },
			{ serial: "0281013070" },
			{ serial: "0281014001", oemNumbers: ["A648307"] },
			{ serial: "0281015307" },
			{ serial: "0281016001", vehicles: [{ make: "Peugeot", model: "307" }] },
		]);
		expect(searchSerials("307", index)).toEqual(listSerials(index.catalog.units).reverse());
	});

	it("ranks a whole OEM number ahead of a longer one", () => {
		const index = indexUnits([
			{ serial: "0281010001", oemNumbers: ["03G906021AB"] },
			{ serial: "0281010002", oemNumbers: ["03G906021A"] },
		]);
		expect(searchSerials("03g 906 021 a", index)).toEqual(["0281010002", "0281010001"]);
	});

	it("does not match a fragment across two numbers", () => {
		expect(searchSerials("2340281")).toEqual([]);
	});

	it("does not read a hardware revision as part of the family name", () => {
		const index = indexUnits([{ serial: "0281010001", familyId: "EDC16C3", model: "EDC16C3-4.1" }]);
		expect(searchSerials("edc16c34", index)).toEqual([]);
	});

	it("matches a single character within a query as a whole word", () => {
		expect(searchSerials("mercedes c 311")).toEqual([]);
	});

	it("matches a single character at the end of a query as the start of a word", () => {
		expect(searchSerials("mercedes 311 c")).toEqual(["0281011234"]);
	});

	it.each(["0 281 012 846", "skoda octavia 1,9 tdi", "edc16 u34", "vw golf 1.9tdi"])(
		"keeps the unit listed after each keystroke of '%s'",
		(queryText) => {
			for (let length = 1; length <= queryText.length; length++) {
				expect(searchSerials(queryText.slice(0, length))).toContain("0281012846");
			}
		},
	);

	it("finds a family and its units by an alias", () => {
		expect(listFamilyIds(searchEcus(fixtureIndex, "dde 4.0"))).toEqual(["EDC15C4"]);
		expect(searchSerials("dde 4.0")).toEqual(["0281010314"]);
	});

	it("lists no families for a make that has units", () => {
		expect(listFamilyIds(searchEcus(fixtureIndex, "citroen"))).toEqual([]);
	});

	it("lists the families of a make that has no units", () => {
		const families = [{ id: "EDC7UC31", makes: ["Fendt"] }, { id: "EDC7C1" }];
		const index = createSearchIndex(createTestCatalog({ families }));
		expect(listFamilyIds(searchEcus(index, "fendt"))).toEqual(["EDC7UC31"]);
	});
});

describe("searchVehicles", () => {
	it("lists only the makes for an empty query", () => {
		expect(searchVehicles(fixtureIndex, "")).toEqual({
			makes: fixtureIndex.makes,
			models: [],
			families: [],
			units: [],
		});
	});

	it("lists the make, its models and its units for a make", () => {
		expect(searchVehicles(fixtureIndex, "audi")).toMatchObject({
			makes: [{ make: "Audi" }],
			models: [{ model: "A3" }, { model: "A4" }],
			units: [{ serial: "0261207952" }, { serial: "0281017946" }],
		});
	});

	it("lists only units for a family that has units", () => {
		expect(searchVehicles(fixtureIndex, "me7.5")).toMatchObject({
			makes: [],
			models: [],
			families: [],
			units: [{ serial: "0261207952" }],
		});
	});

	it("lists a family that has no units", () => {
		expect(listFamilyIds(searchVehicles(fixtureIndex, "med17.5.25"))).toEqual(["MED17.5.25"]);
	});
});

describe("searchSupportedUnits", () => {
	const supported = listSupportedUnits(catalog, "AUTOTUNER", "obd");

	it.each([
		["edc17 c46", ["0281017946", "0281019877"]],
		["audi", ["0281017946"]],
		["03l 906 018", ["0281017946"]],
		["bmw", []],
		["", listSerials(supported.units)],
		["0", listSerials(supported.units)],
	])("lists only the supported units that match '%s'", (queryText, expectedSerials) => {
		const units = searchSupportedUnits(fixtureIndex, supported, queryText);
		expect(listSerials(units)).toEqual(expectedSerials);
	});
});
