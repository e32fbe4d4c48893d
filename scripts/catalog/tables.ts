import * as v from "valibot";
import { CAUTIONS, EVIDENCE_TYPES, FUELS, TOOLS } from "@/domain/catalog/types";

const text = v.string();
const optionalText = v.nullable(text);
const list = v.pipe(
	optionalText,
	v.transform((cell) => cell?.split("|") ?? []),
);
const integer = v.nullable(v.pipe(text, v.transform(Number)));
const state = v.picklist(["yes", "no", "unknown"]);

export const TABLE_SCHEMAS = {
	meta: v.object({ version: text, date: text }),
	sources: v.object({ id: text, title: text, url: text, date: optionalText, licence: text }),
	families: v.object({
		id: text,
		series: text,
		fuel: v.picklist(FUELS),
		processor: optionalText,
		aliases: list,
		makes: list,
		caution: v.nullable(v.picklist(CAUTIONS)),
		source_ids: list,
	}),
	units: v.object({
		serial: text,
		family_id: text,
		model: optionalText,
		oem_numbers: list,
		source_ids: list,
	}),
	vehicles: v.object({
		serial: text,
		make: text,
		model: optionalText,
		generation: optionalText,
		engine: optionalText,
		year_from: integer,
		year_to: integer,
		power_kw: integer,
		source_ids: list,
	}),
	tool_support: v.object({
		family_id: text,
		serial: optionalText,
		tool: v.picklist(TOOLS),
		obd: state,
		bench: state,
		boot: state,
		evidence_type: v.picklist(EVIDENCE_TYPES),
		source_ids: list,
	}),
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export type Row<Name extends TableName> = v.InferOutput<(typeof TABLE_SCHEMAS)[Name]>;
export type CatalogTables = { [Name in TableName]: Row<Name>[] };
