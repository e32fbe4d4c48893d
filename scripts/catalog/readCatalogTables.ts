import { readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "csv-parse/sync";
import * as v from "valibot";
import { type CatalogDirectories, DEFAULT_DATA_DIRECTORY } from "./catalogOptions";
import { type CatalogTables, type Row, TABLE_SCHEMAS, type TableName } from "./tables";

export function readCatalogTables({
	dataDirectory = DEFAULT_DATA_DIRECTORY,
}: CatalogDirectories = {}): CatalogTables {
	const readTable = <Name extends TableName>(name: Name): Row<Name>[] =>
		parse<Record<string, string>>(readFileSync(path.join(dataDirectory, `${name}.csv`), "utf8"), {
			columns: true,
		}).map((record) =>
			v.parse(
				TABLE_SCHEMAS[name],
				Object.fromEntries(Object.entries(record).map(([column, cell]) => [column, cell || null])),
			),
		);
	return {
		meta: readTable("meta"),
		sources: readTable("sources"),
		families: readTable("families"),
		units: readTable("units"),
		vehicles: readTable("vehicles"),
		tool_support: readTable("tool_support"),
	};
}
