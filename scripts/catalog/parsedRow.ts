import type { Location, Problem } from "./problems";
import type { Row, TableName } from "./tables";

export type RawRow = Location & {
	/** The text of each cell by column name. */
	cells: Record<string, string>;
};

export type ParsedRow<Name extends TableName> = RawRow & {
	/** An invalid cell is undefined, so that the row's other cells can still be checked. */
	values: Partial<Row<Name>>;
};

export type ParsedTable<Name extends TableName> = {
	rows: ParsedRow<Name>[];
	/** false when a missing file or column hides rows, so that references cannot be checked. */
	isComplete: boolean;
	problems: Problem[];
};

export type ParsedTables = { [Name in TableName]: ParsedTable<Name> };

export function createCellProblem(row: RawRow, column: string, message: string): Problem {
	const { file, line, cells } = row;
	return { file, line, cell: { column, value: cells[column] ?? "" }, message };
}
