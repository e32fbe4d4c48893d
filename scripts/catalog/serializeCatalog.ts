import {
	CATALOG_ASSET_FORMAT,
	type CatalogAsset,
	type Columns,
	type ToolSupportGroup,
} from "@/domain/catalog/catalogAsset";
import { normalizeOemNumber } from "@/domain/catalog/oemNumber";
import type {
	EcuFamily,
	EcuUnit,
	EvidenceType,
	Source,
	SupportState,
	ToolSupport,
	Vehicle,
} from "@/domain/catalog/types";
import { foldSearchText } from "@/domain/search/searchText";
import { groupByKey } from "../groupByKey";
import type { CatalogTables, Row } from "./tables";

/** These sources imply support without stating it. */
const INFERRED_EVIDENCE_TYPES: readonly EvidenceType[] = ["vehicle_list", "predecessor_tool"];

/** Returns the catalog asset's text. It depends on the content of the rows only, not on their order. */
export function serializeCatalog(tables: CatalogTables): string {
	const [meta] = tables.meta;
	if (!meta) throw new Error("tables.meta is empty, expected one row");
	const sources = sortByKey(tables.sources, (row) => row.id).map(createSource);
	const { vehicles, indexesBySerial } = collectVehicles(tables.vehicles);
	const units = sortByKey(tables.units, (row) => row.serial).map((row) =>
		createUnit(row, indexesBySerial.get(row.serial) ?? []),
	);
	const oemIndex = units.flatMap(({ oemNumbers }, unitIndex) =>
		oemNumbers.map((oemNumber) => ({ oemNumber: normalizeOemNumber(oemNumber), unitIndex })),
	);
	const asset: CatalogAsset = {
		format: CATALOG_ASSET_FORMAT,
		meta: { version: meta.version, builtAt: meta.date, unitCount: tables.units.length },
		sources,
		families: sortByKey(tables.families, (row) => row.id).map(createFamily),
		vehicles: createColumns(vehicles, [
			"make",
			"model",
			"generation",
			"engine",
			"yearFrom",
			"yearTo",
			"powerKw",
		]),
		units: createColumns(units, ["serial", "familyId", "model", "oemNumbers", "vehicleIndexes"]),
		oemIndex: createColumns(oemIndex, ["oemNumber", "unitIndex"]),
		toolSupportGroups: groupToolSupport(tables.tool_support, sources),
	};
	return JSON.stringify(asset);
}

function createColumns<Item, Key extends keyof Item>(items: readonly Item[], keys: readonly Key[]) {
	const entries = keys.map((key) => [key, items.map((item) => item[key])]);
	return Object.fromEntries(entries) as Columns<Pick<Item, Key>>;
}

/** Compares code units, because `localeCompare` depends on the machine's locale and ICU version. */
function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
	return items
		.map((item) => ({ item, key: getKey(item) }))
		.sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
		.map(({ item }) => item);
}

function createSource({ id, title, url, date, licence }: Row<"sources">): Source {
	return { id, title, url, date, licence };
}

function createFamily(row: Row<"families">): EcuFamily {
	const { id, series, fuel, aliases, makes, caution } = row;
	const processor = row.processor.join(" / ") || null;
	return { id, series, fuel, processor, aliases, makes, caution };
}

function createUnit(row: Row<"units">, vehicleIndexes: number[]): EcuUnit {
	const { serial, family_id: familyId, oem_numbers: oemNumbers } = row;
	return { serial, familyId, model: row.model ?? familyId, oemNumbers, vehicleIndexes };
}

function createVehicle(row: Row<"vehicles">): Vehicle {
	return {
		make: row.make,
		model: row.model,
		generation: row.generation,
		engine: row.engine,
		yearFrom: row.year_from,
		yearTo: row.year_to,
		powerKw: row.power_kw,
	};
}

/** Identifies a vehicle. Case and accents only break ties, so "Škoda" sorts before "Smart". */
function getVehicleSortKey(row: Row<"vehicles">): string {
	const fields = Object.values(createVehicle(row)).join("\0");
	// Padded, so that the Audi 80 sorts before the Audi 100.
	const paddedFields = foldSearchText(fields).replace(/\d+/g, (digits) => digits.padStart(5, "0"));
	return `${paddedFields}\0${fields}`;
}

function collectVehicles(rows: readonly Row<"vehicles">[]) {
	const vehicles: Vehicle[] = [];
	const indexesBySerial = new Map<string, number[]>();
	const groups = sortByKey([...groupByKey(rows, getVehicleSortKey)], ([key]) => key);
	for (const [index, [, groupRows]] of groups.entries()) {
		for (const row of groupRows) {
			vehicles[index] ??= createVehicle(row);
			indexesBySerial.set(row.serial, [...(indexesBySerial.get(row.serial) ?? []), index]);
		}
	}
	return { vehicles, indexesBySerial };
}

function createToolSupport(row: Row<"tool_support">, sources: readonly Source[]): ToolSupport {
	const isInferred = INFERRED_EVIDENCE_TYPES.includes(row.evidence_type);
	const qualifyState = (state: SupportState) => (state === "yes" && isInferred ? "likely" : state);
	return {
		tool: row.tool,
		states: {
			obd: qualifyState(row.obd),
			bench: qualifyState(row.bench),
			boot: qualifyState(row.boot),
		},
		evidenceType: row.evidence_type,
		sources: sources.filter((source) => row.source_ids.includes(source.id)),
	};
}

function groupToolSupport(
	rows: readonly Row<"tool_support">[],
	sources: readonly Source[],
): ToolSupportGroup[] {
	const groups = new Map<string, ToolSupportGroup>();
	for (const row of sortByKey(rows, (row) => `${row.tool} ${row.serial ?? row.family_id}`)) {
		const support = createToolSupport(row, sources);
		const key = JSON.stringify(support);
		const group = groups.get(key) ?? { support, familyIds: [], serials: [] };
		groups.set(key, group);
		if (row.serial) group.serials.push(row.serial);
		else group.familyIds.push(row.family_id);
	}
	return [...groups.values()];
}
