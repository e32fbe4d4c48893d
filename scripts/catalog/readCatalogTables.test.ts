import { rmSync } from "node:fs";
import path from "node:path";
import { FIXTURE_CATALOG_DIRECTORY } from "@test/catalogs";
import {
	copyFixtureTables,
	createDirectory,
	createIncludeDirectory,
} from "@test/fixtures/catalog/tableDirectories";
import { readCatalogTables } from "./readCatalogTables";

const UNITS_HEADER = "serial,family_id,model,oem_numbers,source_ids";

function listProblems(directories) {
	try {
		readCatalogTables({ dataDirectory: FIXTURE_CATALOG_DIRECTORY, ...directories });
		return [];
	} catch (error) {
		return error.message.split("\n").slice(0, -1);
	}
}

function listFileProblems(files) {
	return listProblems({ includeDirectories: [createDirectory(files)] });
}

function listRowProblems(linesByFileName) {
	return listProblems({ includeDirectories: [createIncludeDirectory(linesByFileName)] });
}

function matchProblems(...substrings) {
	return substrings.map((substring) => expect.stringContaining(substring));
}

const INVALID_ROWS = {
	"meta.csv": [
		["2027.1,2027-10-01", 'version: "2027.1" is not a version'],
		["2027.01,08/01/2027", 'date: "08/01/2027" is not a date, expected YYYY-MM-DD'],
		["2027.01,27-01-08", 'date: "27-01-08" is not a date'],
		["2027.02,2027-02-30", 'date: "2027-02-30" is not a date'],
	],
	"sources.csv": [
		["owner,List,https://example.com,Apr-24,MIT", 'date: "Apr-24" is not a date'],
		["owner,List,example,,MIT", 'url: "example" is not a URL'],
		["owner,List,https://example.com,,", 'licence: "" is blank'],
	],
	"families.csv": [
		["EDC7,EDC7,electric,,,,,", 'fuel: "electric" is not one of diesel, petrol, gas'],
		["EDC7,EDC7,diesel,,,,locked,", 'caution: "locked" is not one of'],
		["edc17 c46,EDC17,diesel,,,,,", 'id: "edc17 c46" reads as "EDC17C46"'],
		["EDC7,EDC7,diesel,,EDC16C2,,,", 'aliases: "EDC16C2" reads as "EDC16C2"'],
	],
	"units.csv": [
		["281012345,EDC16C2,,,", 'serial: "281012345" lost its leading zero'],
		["281.012.345,EDC16C2,,,", 'serial: "281.012.345" lost its leading zero'],
		["2.81E+08,EDC16C2,,,", 'serial: "2.81E+08" is in scientific notation'],
		["028101234,EDC16C2,,,", 'serial: "028101234" is not a serial'],
		["0281O12345,EDC16C2,,,", 'serial: "0281O12345" is not a serial'],
		["0281002345,EDC16C2,,,", 'serial: "0281002345" has no ECU prefix'],
		["0281039774,EDC99,,,", 'family_id: "EDC99" is not in families.csv'],
		["0281039774,ME7.5,,,", 'family_id: "ME7.5" is a petrol family, but serial 0281039774'],
		["0261S09999,EDC16C2,,,", 'family_id: "EDC16C2" is a diesel family, but serial 0261S09999'],
		["0281039774,EDC17C46,EDC16C2-3.1,,", 'model: "EDC16C2-3.1" belongs to family EDC16C2'],
		["0281039774,EDC16C2,,9.66263E+09,", 'oem_numbers: "9.66263E+09" is in scientific notation'],
		["0281039774,EDC16C2,,1269277;1272152,", 'oem_numbers: "1269277;1272152" may hold only'],
		["0281039774,EDC16C2,,123,", 'oem_numbers: "123" needs 6 to 15'],
		["0281039774,EDC16C2,,1269277|126 9277,", 'oem_numbers: "1269277|126 9277" has a duplicate'],
		["0281039774,EDC16C2,,,parts_list|forum", 'source_ids: "parts_list|forum" lists "forum"'],
		["0281039774,EDC16C2,,,,parts_list", '6: "parts_list" is in a column without a header'],
	],
	"vehicles.csv": [
		["0281039774,Audi,,,,,,,", 'serial: "0281039774" is not in units.csv'],
		["0281012345,Skoda,,,,,,,", 'make: "Skoda" differs from the spelling "Škoda"'],
		["0281012345,CitroÃ«n,,,,,,,", 'make: "CitroÃ«n" is double-encoded'],
		["0281012345,Audi|BMW,,,,,,,", 'make: "Audi|BMW" is a list'],
		["0281012345,Audi\u200b,,,,,,,", 'make: "Audi\u200b" contains a line break or an invisible'],
		["0281012345,Audi,a4,,,,,,", 'model: "a4" differs from the spelling "A4"'],
		["0281012345,Saab,3-Sep,,,,,,", 'model: "3-Sep" was converted to a date'],
		["0281012345,Saab,09.03.2027,,,,,,", 'model: "09.03.2027" was converted to a date'],
		["0281012345,Audi,#N/A,,,,,,", 'model: "#N/A" is spreadsheet syntax'],
		["0281012345,Audi,unknown,,,,,,", 'model: "unknown" is a placeholder'],
		["0281012345,Audi,A4,,2,,,,", 'engine: "2" was converted to a number'],
		["0281012345,Audi,A4,,,2008,2004,,", 'year_to: "2004" is before year_from 2008'],
		["0281012345,Audi,A4,,,04,,,", 'year_from: "04" is not an integer from 1960'],
		["0281012345,Audi,A4,,,,,77 kW,", 'power_kw: "77 kW" is not an integer'],
	],
	"tool_support.csv": [
		["EDC16C2,,KESS3,no,yes,no,maker_list,", 'bench: "yes" needs a source'],
		["EDC16C2,,KESS3,yes,no,no,maker_list,forum", 'source_ids: "forum" is not in sources.csv'],
		["EDC16C2,,KESS3,TRUE,no,no,maker_list,", 'obd: "TRUE" is not one of yes, no, unknown'],
		["EDC16C2,,KTAG,no,no,no,maker_list,", 'tool: "KTAG" is not one of'],
		["EDC99,,KESS3,no,no,no,maker_list,", 'family_id: "EDC99" is not in families.csv'],
		["EDC16C2,0281039774,KESS3,no,no,no,maker_list,", 'serial: "0281039774" is not in units.csv'],
		["EDC15C4,0281012345,KESS3,no,no,no,maker_list,", 'family_id: "EDC15C4" is not the family'],
	],
};

describe.each(Object.entries(INVALID_ROWS))("%s", (fileName, invalidRows) => {
	it.each(invalidRows)("rejects %s", (line, expected) => {
		const problems = listRowProblems({ [fileName]: line });
		expect(problems).toEqual(matchProblems(`${fileName} line 2, column ${expected}`));
	});
});

describe("rows", () => {
	it.each([
		["meta.csv", "2027.02,2027-02-01", "2027.03,2027-03-01"],
		["sources.csv", "a,A,https://example.com,,MIT", "a,B,https://example.com,,MIT"],
		["families.csv", "EDC7,EDC7,diesel,,,,,", "EDC7,EDC7,gas,,,,,"],
		["units.csv", "0281039774,EDC16C2,,,", "0 281 039 774,EDC17C46,,,"],
		["vehicles.csv", "0281012345,Audi,A4,,,2004,,,", "0281012345,Audi,A4,,,2005,,,"],
		["tool_support.csv", "ME7.5,,KESS3,no,,,maker_list,", "ME7.5,,KESS3,,no,,maker_list,"],
	])("rejects a duplicate key in %s", (fileName, firstLine, secondLine) => {
		const problems = listRowProblems({ [fileName]: `${firstLine}\n${secondLine}` });
		expect(problems).toEqual([expect.stringMatching(/line 3\b.* is a duplicate of line 2/)]);
	});

	it("reports the problems of all cells, rows and files at once", () => {
		const problems = listRowProblems({
			"units.csv": "281039774,EDC99,,,\n0281039775,ME7.5,,,",
			"vehicles.csv": "0281012345,Audi,A4,,,2008,2004,,",
		});
		expect(problems).toEqual(matchProblems("leading zero", "EDC99", "petrol family", "year_to"));
	});

	it("counts empty rows in line numbers", () => {
		const problems = listRowProblems({ "units.csv": "\r\n,,,,\r\n0281039774,EDC99,,," });
		expect(problems).toEqual(matchProblems("units.csv line 4"));
	});

	it("rejects a row with too few cells", () => {
		const problems = listRowProblems({ "units.csv": "0281039774,EDC16C2,EDC16C2" });
		expect(problems).toEqual(matchProblems("ends before column oem_numbers"));
	});

	it("continues after a row with a stray quote", () => {
		const problems = listRowProblems({ "units.csv": '0281039774,EDC"16,,,\n0281039775,EDC99,,,' });
		expect(problems).toEqual(matchProblems("units.csv line 2", "units.csv line 3"));
	});

	it("rejects an unclosed quote", () => {
		const problems = listRowProblems({
			"units.csv": '0281039774,"EDC16C2,,,\n0281039775,EDC16C2,,,',
		});
		expect(problems).toEqual(matchProblems("Quote Not Closed"));
	});

	it("rejects a serial's tool row after the unit moved to another family", () => {
		const problems = listRowProblems({ "units.csv": "0281018510,EDC16C2,,," });
		expect(problems).toEqual(matchProblems('"EDC17C46" is not the family of 0281018510'));
	});

	it("does not report the units of a family that has an invalid cell", () => {
		const problems = listRowProblems({ "families.csv": "EDC17C46,EDC17,coal,,,,," });
		expect(problems).toEqual(matchProblems('"coal"'));
	});
});

describe("files", () => {
	it("locates invalid UTF-8", () => {
		const dataDirectory = copyFixtureTables((text, fileName) =>
			fileName === "sources.csv" ? Buffer.from(text.replace("CC0", "© Owner"), "latin1") : text,
		);
		expect(listProblems({ dataDirectory })).toEqual(
			matchProblems('sources.csv line 2, column licence: "\ufffd Owner" contains invalid UTF-8'),
		);
	});

	it.each([
		["UTF-16", Buffer.from(`\ufeff${UNITS_HEADER}`, "utf16le"), "save the file as CSV UTF-8"],
		["an empty file", "", "lacks serial"],
		["a title above the header", `Units\n${UNITS_HEADER}`, 'the header "Units" lacks'],
		["a missing column", "serial,family_id,model,source_ids", "lacks oem_numbers"],
		["an unknown column", `${UNITS_HEADER},notes`, 'column "notes" is not one of'],
		["a repeated column", `${UNITS_HEADER},Model`, 'column "model" appears twice'],
	])("rejects %s", (_description, content, expected) => {
		expect(listFileProblems({ "units.csv": content })).toEqual(matchProblems(expected));
	});

	it("reports a missing table once, not for each row that refers to it", () => {
		const dataDirectory = copyFixtureTables();
		rmSync(path.join(dataDirectory, "families.csv"));
		expect(listProblems({ dataDirectory })).toEqual(matchProblems("families.csv: is missing"));
	});

	it("rejects meta.csv without a row", () => {
		const dataDirectory = copyFixtureTables((text) => text.replace(/^2027.*/m, ""));
		expect(listProblems({ dataDirectory })).toEqual(matchProblems("meta.csv: has no rows"));
	});
});

describe("directories", () => {
	it("rejects a missing directory", () => {
		const problems = listProblems({ includeDirectories: [path.join(createDirectory(), "absent")] });
		expect(problems).toEqual(matchProblems("absent: is not a directory"));
	});

	it("reports a missing data directory once, not for each table", () => {
		const problems = listProblems({ dataDirectory: path.join(createDirectory(), "absent") });
		expect(problems).toEqual(matchProblems("absent: is not a directory"));
	});

	it("rejects a directory without a table", () => {
		expect(listFileProblems({ "README.md": "" })).toEqual(matchProblems("holds no table"));
	});

	it.each(["vehicle.csv", "Vehicles.CSV", "vehicles.csv.txt", "vehicles.xlsx"])(
		"rejects %s instead of skipping it",
		(fileName) => {
			const problems = listFileProblems({ "units.csv": UNITS_HEADER, [fileName]: "" });
			expect(problems).toEqual(matchProblems(`${fileName}: is not a table`));
		},
	);

	it.each(["README.md", "units.xlsx", "~$units.csv", "._units.csv"])(
		"ignores %s beside units.csv",
		(fileName) => {
			expect(listFileProblems({ "units.csv": UNITS_HEADER, [fileName]: "" })).toEqual([]);
		},
	);
});
