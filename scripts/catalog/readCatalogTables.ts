import path from "node:path";
import { type CatalogDirectories, DEFAULT_DATA_DIRECTORY } from "./catalogOptions";
import { checkConsistency } from "./checkConsistency";
import { checkReferences } from "./checkReferences";
import { checkSpellings } from "./checkSpellings";
import { listTableFiles } from "./listTableFiles";
import type { ParsedTable, ParsedTables } from "./parsedRow";
import { formatProblems } from "./problems";
import { readTable } from "./readTable";
import type { CatalogTables, Row, TableName } from "./tables";

const NON_EMPTY_TABLES: readonly TableName[] = ["meta", "units"];

/** Reads, merges and validates the tables. Throws one Error whose message lists every problem. */
export function readCatalogTables({
	dataDirectory = DEFAULT_DATA_DIRECTORY,
	includeDirectories = [],
}: CatalogDirectories = {}): CatalogTables {
	const dataListing = listTableFiles(dataDirectory);
	const listings = [dataListing, ...includeDirectories.map(listTableFiles)];
	const directoryProblems = listings.flatMap((listing) => listing.problems);
	// A wrong dataDirectory would otherwise also be reported as six missing tables.
	if (dataListing.files.length === 0) throw new Error(formatProblems(directoryProblems));

	const files = [...new Set(listings.flatMap((listing) => listing.files))];
	const tables: ParsedTables = {
		meta: readRequiredTable("meta", files, dataDirectory),
		sources: readRequiredTable("sources", files, dataDirectory),
		families: readRequiredTable("families", files, dataDirectory),
		units: readRequiredTable("units", files, dataDirectory),
		vehicles: readRequiredTable("vehicles", files, dataDirectory),
		tool_support: readRequiredTable("tool_support", files, dataDirectory),
	};
	const problems = [
		...directoryProblems,
		...Object.values(tables).flatMap((table) => table.problems),
		...checkReferences(tables),
		...checkConsistency(tables),
		...checkSpellings(tables),
	];
	if (problems.length > 0) throw new Error(formatProblems(problems));

	return {
		meta: listValidRows(tables.meta),
		sources: listValidRows(tables.sources),
		families: listValidRows(tables.families),
		units: listValidRows(tables.units),
		vehicles: listValidRows(tables.vehicles),
		tool_support: listValidRows(tables.tool_support),
	};
}

function readRequiredTable<Name extends TableName>(
	name: Name,
	allFiles: readonly string[],
	dataDirectory: string,
): ParsedTable<Name> {
	const fileName = `${name}.csv`;
	const dataFile = path.join(dataDirectory, fileName);
	const files = allFiles.filter((file) => path.basename(file) === fileName);
	const table = readTable(name, files);
	const rejectTable = (message: string) => ({
		...table,
		isComplete: false,
		problems: [...table.problems, { file: dataFile, message }],
	});
	if (!files.includes(dataFile)) return rejectTable("is missing");
	const isEmpty = table.isComplete && table.rows.length === 0;
	return isEmpty && NON_EMPTY_TABLES.includes(name) ? rejectTable("has no rows") : table;
}

/** Only an invalid cell leaves a value undefined, so a table without problems has complete rows. */
function listValidRows<Name extends TableName>(table: ParsedTable<Name>): Row<Name>[] {
	return table.rows.map((row) => row.values as Row<Name>);
}
