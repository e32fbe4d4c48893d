import { createCellProblem, type ParsedTables, type RawRow } from "./parsedRow";
import type { Problem } from "./problems";

type TableWithColumn<Column extends string> = {
	isComplete: boolean;
	rows: (RawRow & { values: Partial<Record<Column, string | string[] | null>> })[];
};

/** Finds each family, serial and source that a row names and its own table lacks. */
export function checkReferences(tables: ParsedTables): Problem[] {
	const { sources, families, units, vehicles, tool_support: toolSupport } = tables;
	const checkSourceIds = createReferenceCheck(sources, "id", "sources.csv");
	const checkFamilyIds = createReferenceCheck(families, "id", "families.csv");
	const checkSerials = createReferenceCheck(units, "serial", "units.csv");
	return [
		...[families, units, vehicles, toolSupport].flatMap((table) =>
			checkSourceIds(table, "source_ids"),
		),
		...[units, toolSupport].flatMap((table) => checkFamilyIds(table, "family_id")),
		...[vehicles, toolSupport].flatMap((table) => checkSerials(table, "serial")),
	];
}

function createReferenceCheck<KeyColumn extends string>(
	target: TableWithColumn<NoInfer<KeyColumn>>,
	keyColumn: KeyColumn,
	targetFileName: string,
) {
	const keys = new Set<unknown>(target.rows.map((row) => row.values[keyColumn]));
	return <Column extends string>(
		table: TableWithColumn<NoInfer<Column>>,
		column: Column,
	): Problem[] => {
		// One unreadable file would otherwise add a problem to every row that refers to it.
		if (!target.isComplete) return [];
		return table.rows.flatMap((row) => {
			const references = [row.values[column] ?? []].flat();
			return references
				.filter((reference) => !keys.has(reference))
				.map((reference) => {
					const subject = references.length > 1 ? `lists "${reference}", which is` : "is";
					return createCellProblem(row, column, `${subject} not in ${targetFileName}`);
				});
		});
	};
}
