import * as v from "valibot";
import { createCellProblem, type ParsedRow, type ParsedTable, type RawRow } from "./parsedRow";
import type { Problem } from "./problems";
import { readCsvFile } from "./readCsvFile";
import { KEY_COLUMN_SELECTORS, type Row, TABLE_SCHEMAS, type TableName } from "./tables";

/** Reads one table from `files`. A row of a later file replaces the earlier row with its key. */
export function readTable<Name extends TableName>(
	name: Name,
	files: readonly string[],
): ParsedTable<Name> {
	const csvFiles = files.map((file) => readCsvFile(file, Object.keys(TABLE_SCHEMAS[name].entries)));
	const problems = csvFiles.flatMap((csvFile) => csvFile.problems);
	const rowsByKey = new Map<string, ParsedRow<Name>>();

	for (const rawRow of csvFiles.flatMap((csvFile) => csvFile.rows ?? [])) {
		const { row, cellProblems } = parseRow(name, rawRow);
		problems.push(...cellProblems);
		const keyColumns = KEY_COLUMN_SELECTORS[name](row.values);
		const key = keyColumns.map((column) => row.values[column] ?? row.cells[column]).join("\0");
		const previousRow = rowsByKey.get(key);
		if (previousRow?.file === row.file) {
			problems.push(createDuplicateProblem(row, previousRow, keyColumns));
			// Both rows are kept, so that the other problems of both are reported.
			rowsByKey.set(`${key}\0${row.line}`, row);
		} else {
			rowsByKey.set(key, row);
		}
	}
	return {
		rows: [...rowsByKey.values()],
		isComplete: csvFiles.every((csvFile) => csvFile.rows !== null),
		problems,
	};
}

function parseRow<Name extends TableName>(name: Name, rawRow: RawRow) {
	const values: Record<string, unknown> = {};
	const cellProblems: Problem[] = [];
	for (const [column, schema] of Object.entries<v.GenericSchema>(TABLE_SCHEMAS[name].entries)) {
		const result = v.safeParse(schema, rawRow.cells[column] || null, { abortEarly: true });
		if (result.success) values[column] = result.output;
		else cellProblems.push(createCellProblem(rawRow, column, result.issues[0].message));
	}
	return { row: { ...rawRow, values: values as Partial<Row<Name>> }, cellProblems };
}

function createDuplicateProblem(
	row: RawRow,
	firstRow: RawRow,
	keyColumns: readonly string[],
): Problem {
	const [column] = keyColumns;
	const message = `is a duplicate of line ${firstRow.line}`;
	return column
		? createCellProblem(row, column, `${message} (same ${keyColumns.join(", ")})`)
		: { file: row.file, line: row.line, message: `the row ${message}; the table holds one row` };
}
