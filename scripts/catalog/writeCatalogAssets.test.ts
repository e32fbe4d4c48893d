import fs from "node:fs";
import path from "node:path";
import { FIXTURE_CATALOG_DIRECTORY, readFixtureCatalogAsset } from "@test/catalogs";
import { copyFixtureTables, createDirectory } from "@test/fixtures/catalog/tableDirectories";
import { formatSerial } from "@/domain/serial/serial";
import { writeCatalogAssets } from "./writeCatalogAssets";

const SERIAL_PATTERN = /\b02[68]1\w{6}\b/g;

function buildAsset(dataDirectory) {
	const outputFile = path.join(createDirectory(), "generated/catalog.jsondb");
	writeCatalogAssets({ dataDirectory, outputFile });
	return fs.readFileSync(outputFile, "utf8");
}

function editRows(editCells) {
	return (text) => text.replace(/.+/g, (line) => editCells(line.split(",")).join(","));
}

function reverseRowOrder(text) {
	const [header, ...lines] = text.trim().split("\n");
	return [header, ...lines.reverse()].join("\n");
}

it.each([
	["a BOM", (text) => `\ufeff${text}`],
	["CRLF line endings", (text) => text.replaceAll("\n", "\r\n")],
	["mixed line endings", (text) => text.replace("\n", "\r\n")],
	["semicolons", (text) => text.replaceAll(",", ";")],
	["padded cells", editRows((cells) => cells.map((cell) => `\u00a0${cell} \t`))],
	["padding inside quotes", editRows((cells) => cells.map((cell) => `" ${cell} "`))],
	["padded list items", (text) => text.replaceAll("|", " | ")],
	["empty rows", (text) => `\n${text.replaceAll("\n", "\n\n, ,,\n")}`],
	["empty columns", editRows((cells) => ["", ...cells, "", ""])],
	["an upper-case header", (text) => text.replace(/.+/, (header) => header.toUpperCase())],
	["spaced serials", (text) => text.replace(SERIAL_PATTERN, formatSerial)],
	["lower-case serials", (text) => text.replace(SERIAL_PATTERN, (serial) => serial.toLowerCase())],
	["decomposed accents", (text) => text.normalize("NFD")],
	["full-width letters", (text) => text.replace("BMW", "ＢＭＷ")],
	["another column order", editRows((cells) => cells.reverse())],
	["another row order", reverseRowOrder],
])("writes the same asset from tables with %s", (_description, editTable) => {
	expect(buildAsset(copyFixtureTables(editTable))).toBe(readFixtureCatalogAsset());
});

it.each([
	[";", "Parts, March 2017"],
	[",", "Parts; March 2017"],
])("with the delimiter %p, keeps the unquoted cell %p whole", (delimiter, title) => {
	const dataDirectory = copyFixtureTables((text) =>
		text.replaceAll(",", delimiter).replace("Fixture parts list", title),
	);
	expect(buildAsset(dataDirectory)).toContain(title);
});

it("replaces the previous asset and leaves no temporary file", () => {
	const outputDirectory = createDirectory({ "catalog.jsondb": "previous" });
	const outputFile = path.join(outputDirectory, "catalog.jsondb");
	writeCatalogAssets({ dataDirectory: FIXTURE_CATALOG_DIRECTORY, outputFile });
	expect(fs.readFileSync(outputFile, "utf8")).toBe(readFixtureCatalogAsset());
	expect(fs.readdirSync(outputDirectory)).toEqual(["catalog.jsondb", "catalog_search.jsondb"]);
});

describe("a failed build", () => {
	const PREVIOUS_FILES = { "catalog.jsondb": "catalog", "catalog_search.jsondb": "index" };
	let outputFile;

	beforeEach(() => {
		outputFile = path.join(createDirectory(PREVIOUS_FILES), "catalog.jsondb");
	});
	afterEach(() => jest.restoreAllMocks());

	function readOutputFiles() {
		const directory = path.dirname(outputFile);
		return Object.fromEntries(
			fs
				.readdirSync(directory)
				.map((name) => [name, fs.readFileSync(path.join(directory, name), "utf8")]),
		);
	}

	it("keeps both previous assets when the tables are invalid", () => {
		const dataDirectory = copyFixtureTables((text) => text.replace("diesel", "coal"));
		expect(() => writeCatalogAssets({ dataDirectory, outputFile })).toThrow("coal");
		expect(readOutputFiles()).toEqual(PREVIOUS_FILES);
	});

	it("keeps both previous assets when the search index cannot be written", () => {
		const { writeFileSync } = fs;
		jest
			.spyOn(fs, "writeFileSync")
			.mockImplementationOnce(writeFileSync)
			.mockImplementationOnce(() => {
				throw new Error("ENOSPC");
			});
		const dataDirectory = FIXTURE_CATALOG_DIRECTORY;
		expect(() => writeCatalogAssets({ dataDirectory, outputFile })).toThrow("ENOSPC");
		expect(readOutputFiles()).toEqual(PREVIOUS_FILES);
	});
});

it.each([
	["an existing directory", ""],
	["a new directory", "/generated/"],
])("rejects %s as the output file", (_description, suffix) => {
	const outputFile = createDirectory() + suffix;
	expect(() => writeCatalogAssets({ outputFile })).toThrow("is a directory, expected a file");
});

it("refuses to overwrite a source table", () => {
	const dataDirectory = copyFixtureTables();
	const outputFile = path.join(dataDirectory, "units.csv");
	expect(() => writeCatalogAssets({ dataDirectory, outputFile })).toThrow("source table");
});
