import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { FIXTURE_CATALOG_DIRECTORY, readFixtureCatalogAsset } from "@test/catalogs";
import { copyFixtureTables, createDirectory } from "@test/fixtures/catalog/tableDirectories";
import { formatSerial } from "@/domain/serial/serial";
import { writeCatalogAsset } from "./writeCatalogAsset";

const SERIAL_PATTERN = /\b02[68]1\w{6}\b/g;

function buildAsset(dataDirectory) {
	const outputFile = path.join(createDirectory(), "generated/catalog.jsondb");
	writeCatalogAsset({ dataDirectory, outputFile });
	return readFileSync(outputFile, "utf8");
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
	writeCatalogAsset({ dataDirectory: FIXTURE_CATALOG_DIRECTORY, outputFile });
	expect(readFileSync(outputFile, "utf8")).toBe(readFixtureCatalogAsset());
	expect(readdirSync(outputDirectory)).toEqual(["catalog.jsondb", "catalog_search.jsondb"]);
});

it("keeps the previous asset when the tables are invalid", () => {
	const outputFile = path.join(createDirectory({ "catalog.jsondb": "previous" }), "catalog.jsondb");
	const dataDirectory = copyFixtureTables((text) => text.replace("diesel", "coal"));
	expect(() => writeCatalogAsset({ dataDirectory, outputFile })).toThrow("coal");
	expect(readFileSync(outputFile, "utf8")).toBe("previous");
});

it("refuses to overwrite a source table", () => {
	const dataDirectory = copyFixtureTables();
	const outputFile = path.join(dataDirectory, "units.csv");
	expect(() => writeCatalogAsset({ dataDirectory, outputFile })).toThrow("source table");
});
