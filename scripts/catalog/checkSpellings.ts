import { foldSearchText } from "@/domain/search/searchText";
import { groupByKey } from "../groupByKey";
import { createCellProblem, type ParsedTables, type RawRow } from "./parsedRow";
import { formatLocation, type Problem } from "./problems";

/** One use of a name. Only names with the same `scope` are compared. */
type Occurrence = { row: RawRow; column: string; name: string; scope?: string };

/**
 * Finds names that differ only in case, accents or separators. "Skoda" beside "Škoda" would be a
 * second make in the Library, and a label could not tell two such families apart.
 */
export function checkSpellings({ families, vehicles }: ParsedTables): Problem[] {
	const makes = [
		...families.rows.flatMap((row) => listOccurrences(row, "makes", row.values.makes)),
		...vehicles.rows.flatMap((row) => listOccurrences(row, "make", row.values.make)),
	];
	const models = vehicles.rows.flatMap((row) =>
		listOccurrences(row, "model", row.values.model, row.values.make),
	);
	const familyNames = [
		...families.rows.flatMap((row) => listOccurrences(row, "id", row.values.id)),
		...families.rows.flatMap((row) => listOccurrences(row, "aliases", row.values.aliases)),
	];
	return [
		...groupSimilarNames(makes).flatMap(findMinoritySpellings),
		...groupSimilarNames(models).flatMap(findMinoritySpellings),
		...groupSimilarNames(familyNames).flatMap(findAmbiguousFamilyNames),
	];
}

function listOccurrences(
	row: RawRow,
	column: string,
	value: string | string[] | null | undefined,
	scope?: string,
): Occurrence[] {
	return [value ?? []].flat().map((name) => ({ row, column, name, scope }));
}

function groupSimilarNames(occurrences: readonly Occurrence[]): Occurrence[][] {
	const getKey = ({ name, scope }: Occurrence) =>
		`${scope}\0${foldSearchText(name).replace(/[ .-]/g, "")}`;
	return [...groupByKey(occurrences, getKey).values()];
}

function findMinoritySpellings(occurrences: readonly Occurrence[]): Problem[] {
	const spellings = [...groupByKey(occurrences, ({ name }) => name).values()];
	const expected = spellings.sort((left, right) => right.length - left.length)[0]?.[0];
	if (!expected) return [];
	const message = `differs from the spelling "${expected.name}" in ${formatLocation(expected.row)}`;
	return occurrences
		.filter(({ name }) => name !== expected.name)
		.map(({ row, column }) => createCellProblem(row, column, message));
}

function findAmbiguousFamilyNames([first, ...others]: readonly Occurrence[]): Problem[] {
	if (!first) return [];
	const message = `reads as "${first.name}", a name of the family in ${formatLocation(first.row)}`;
	return others
		.filter(({ row }) => row.cells.id !== first.row.cells.id)
		.map(({ row, column }) => createCellProblem(row, column, message));
}
