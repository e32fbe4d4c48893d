import { readdirSync, statSync } from "node:fs";
import path from "node:path";
import type { Problem } from "./problems";
import { TABLE_FILE_NAMES } from "./tables";

type DirectoryListing = { files: string[]; problems: Problem[] };

/** The lock files of Excel and LibreOffice, and the metadata files of macOS. */
const HIDDEN_FILE_PATTERN = /^[.~]/;

/** Lists a directory's tables. A file that looks like a table but would be skipped is a problem. */
export function listTableFiles(directory: string): DirectoryListing {
	if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
		return { files: [], problems: [{ file: directory, message: "is not a directory" }] };
	}
	const fileNames = readdirSync(directory).filter((name) => !HIDDEN_FILE_PATTERN.test(name));
	const tableFileNames = fileNames.filter((name) => TABLE_FILE_NAMES.includes(name));
	const expectation = `expected one of ${TABLE_FILE_NAMES.join(", ")}`;
	const problems = fileNames
		.filter((name) => isMisnamedTable(name, tableFileNames))
		.map((name) => ({
			file: path.join(directory, name),
			message: `is not a table, ${expectation}`,
		}));
	if (tableFileNames.length === 0) {
		problems.push({ file: directory, message: `holds no table, ${expectation}` });
	}
	return { files: tableFileNames.map((name) => path.join(directory, name)), problems };
}

/** "unit.csv" and "Units.csv" are misnamed. So is "units.xlsx", unless units.csv is beside it. */
function isMisnamedTable(fileName: string, tableFileNames: readonly string[]): boolean {
	if (tableFileNames.includes(fileName)) return false;
	const lowerCaseName = fileName.toLowerCase();
	const intendedName = lowerCaseName.replace(/\..*/, ".csv");
	return (
		lowerCaseName.endsWith(".csv") ||
		(TABLE_FILE_NAMES.includes(intendedName) && !tableFileNames.includes(intendedName))
	);
}
