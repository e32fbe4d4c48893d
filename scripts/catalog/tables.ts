import * as v from "valibot";
import { CAUTIONS, EVIDENCE_TYPES, FUELS, TOOLS } from "@/domain/catalog/types";
import {
	createDateSchema,
	createEnumSchema,
	createIntegerSchema,
	createListSchema,
	engineSchema,
	nameSchema,
	oemNumbersSchema,
	serialSchema,
	textSchema,
	urlSchema,
	versionSchema,
} from "./cellSchemas";

const MIN_YEAR = 1960;
/** A constant, so that the result of a build does not depend on the day it runs. */
const MAX_YEAR = 2099;
const MAX_POWER_KW = 2000;

const yearSchema = v.nullable(createIntegerSchema(MIN_YEAR, MAX_YEAR));
const modeSchema = v.nullable(createEnumSchema(["yes", "no", "unknown"]), "unknown");
const sourceIdsSchema = createListSchema(textSchema);

/** The columns of each table. The table `units` is the file units.csv. */
export const TABLE_SCHEMAS = {
	meta: v.object({
		version: versionSchema,
		date: createDateSchema("yyyy-MM-dd"),
	}),
	sources: v.object({
		id: textSchema,
		title: textSchema,
		url: urlSchema,
		date: v.nullable(createDateSchema("yyyy-MM-dd", "yyyy-MM")),
		licence: textSchema,
	}),
	families: v.object({
		id: nameSchema,
		series: nameSchema,
		fuel: createEnumSchema(FUELS),
		processor: createListSchema(nameSchema),
		aliases: createListSchema(nameSchema),
		makes: createListSchema(nameSchema),
		caution: v.nullable(createEnumSchema(CAUTIONS)),
		source_ids: sourceIdsSchema,
	}),
	units: v.object({
		serial: serialSchema,
		family_id: textSchema,
		model: v.nullable(nameSchema),
		oem_numbers: oemNumbersSchema,
		source_ids: sourceIdsSchema,
	}),
	vehicles: v.object({
		serial: serialSchema,
		make: nameSchema,
		model: v.nullable(nameSchema),
		generation: v.nullable(nameSchema),
		engine: v.nullable(engineSchema),
		year_from: yearSchema,
		year_to: yearSchema,
		power_kw: v.nullable(createIntegerSchema(1, MAX_POWER_KW)),
		source_ids: sourceIdsSchema,
	}),
	tool_support: v.object({
		family_id: textSchema,
		serial: v.nullable(serialSchema),
		tool: createEnumSchema(TOOLS),
		obd: modeSchema,
		bench: modeSchema,
		boot: modeSchema,
		evidence_type: createEnumSchema(EVIDENCE_TYPES),
		source_ids: sourceIdsSchema,
	}),
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export type Row<Name extends TableName> = v.InferOutput<(typeof TABLE_SCHEMAS)[Name]>;
export type CatalogTables = { [Name in TableName]: Row<Name>[] };

export const TABLE_FILE_NAMES = Object.keys(TABLE_SCHEMAS).map((name) => `${name}.csv`);

/**
 * The columns that identify a row. Two rows with one key are duplicates within a file; across
 * directories, the later row replaces the earlier one.
 */
export const KEY_COLUMN_SELECTORS: {
	[Name in TableName]: (row: Partial<Row<Name>>) => (keyof Row<Name> & string)[];
} = {
	meta: () => [],
	sources: () => ["id"],
	families: () => ["id"],
	units: () => ["serial"],
	vehicles: () => ["serial", "make", "model", "generation", "engine"],
	tool_support: (row) => (row.serial === null ? ["family_id", "tool"] : ["serial", "tool"]),
};
