import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import type { RawRow } from "./parsedRow";
import type { Problem } from "./problems";

type CsvRecord = { line: number; cells: string[] };

/** Reads a file whose header names `columns` in any order and case. Otherwise `rows` is null. */
export function readCsvFile(
	file: string,
	columns: readonly string[],
): { rows: RawRow[] | null; problems: Problem[] } {
	const { records, problems } = readRecords(file);
	const [header = { line: 1, cells: [] }, ...body] = records;
	const names = header.cells.map((cell) => cell.toLowerCase());
	const missingColumns = columns.filter((column) => !names.includes(column));
	if (missingColumns.length > 0) {
		const message = describeIncompleteHeader(header.cells.join(","), missingColumns);
		return { rows: null, problems: [{ file, line: header.line, message }] };
	}

	const rows = body.map(({ line, cells }) => ({
		file,
		line,
		cells: Object.fromEntries(
			columns.map((column) => [column, cells[names.indexOf(column)] ?? ""]),
		),
	}));
	return {
		rows,
		problems: [
			...problems,
			...findExtraColumns(names, columns).map((message) => ({ file, line: header.line, message })),
			...body.flatMap((record) => checkCellCount(file, record, names)),
		],
	};
}

function readRecords(file: string): { records: CsvRecord[]; problems: Problem[] } {
	// Invalid bytes decode to U+FFFD, which the cell schemas report with its line and column.
	const text = readFileSync(file, "utf8");
	const records: CsvRecord[] = [];
	const problems: Problem[] = [];
	parse(text, {
		bom: true,
		// The header's delimiter. A list of both would split "list, March 2017" in a semicolon file,
		// and `delimiter_auto` throws on non-ASCII text.
		delimiter: /[,;]/.exec(text)?.[0],
		record_delimiter: ["\r\n", "\n", "\r"],
		trim: true,
		skip_records_with_empty_values: true,
		relax_column_count: true,
		skip_records_with_error: true,
		on_skip(error) {
			problems.push({ file, line: Number(error?.lines), message: String(error?.message) });
		},
		on_record(cells, { lines }) {
			// The `trim` option leaves padding inside quotes.
			records.push({ line: lines, cells: cells.map((cell) => cell.trim()) });
			return null;
		},
	});
	return { records, problems };
}

function describeIncompleteHeader(headerText: string, missingColumns: readonly string[]): string {
	return /[\ufffd\0]/.test(headerText)
		? "the header contains invalid UTF-8; save the file as CSV UTF-8"
		: `the header ${JSON.stringify(headerText)} lacks ${missingColumns.join(", ")}; ` +
				"expected the column names in the first row, separated by commas or semicolons";
}

function findExtraColumns(names: readonly string[], columns: readonly string[]): string[] {
	return names.flatMap((name, index) => {
		if (name === "") return [];
		if (!columns.includes(name)) return `column "${name}" is not one of ${columns.join(", ")}`;
		return names.indexOf(name) === index ? [] : `column "${name}" appears twice`;
	});
}

/** A spreadsheet may add empty columns. A missing cell or a value in one means shifted cells. */
function checkCellCount(
	file: string,
	{ line, cells }: CsvRecord,
	names: readonly string[],
): Problem[] {
	const absentColumn = names.slice(cells.length).find((name) => name !== "");
	if (absentColumn) {
		const message = `the row ${JSON.stringify(cells.join(","))} ends before column ${absentColumn}`;
		return [{ file, line, message }];
	}
	return cells.flatMap((value, index) =>
		value === "" || names[index]
			? []
			: {
					file,
					line,
					cell: { column: String(index + 1), value },
					message: "is in a column without a header",
				},
	);
}
