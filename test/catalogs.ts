import path from "node:path";
import { readCatalogTables } from "@scripts/catalog/readCatalogTables";
import { serializeCatalog } from "@scripts/catalog/serializeCatalog";
import type { Row } from "@scripts/catalog/tables";
import { parseCatalog } from "@/domain/catalog/parseCatalog";
import type { Catalog, EcuFamily, Vehicle } from "@/domain/catalog/types";
import { parseSearchIndex } from "@/domain/search/searchIndex";
import { serializeSearchIndex } from "@/domain/search/serializeSearchIndex";
import { DIESEL_PREFIXES } from "@/domain/serial/serial";

export const FIXTURE_CATALOG_DIRECTORY = path.join(__dirname, "fixtures/catalog");

function memoizeResult<Result>(compute: () => Result): () => Result {
	let result: Result | undefined;
	return () => {
		result ??= compute();
		return result;
	};
}

/** Built in memory from data/, so that tests do not depend on the generated asset. */
export const readBundledCatalogAsset = memoizeResult(() => serializeCatalog(readCatalogTables()));
export const loadBundledCatalog = memoizeResult(() => parseCatalog(readBundledCatalogAsset()));

export const readFixtureCatalogAsset = memoizeResult(() =>
	serializeCatalog(readCatalogTables({ dataDirectory: FIXTURE_CATALOG_DIRECTORY })),
);
export const loadFixtureCatalog = memoizeResult(() => parseCatalog(readFixtureCatalogAsset()));

export function createSearchIndex(catalog: Catalog) {
	return parseSearchIndex(catalog, serializeSearchIndex(catalog));
}

type TestVehicle = Pick<Vehicle, "make"> & Partial<Vehicle>;
type TestFamily = Pick<EcuFamily, "id"> & Partial<EcuFamily>;
type TestUnit = {
	serial: string;
	familyId: string;
	model?: string;
	oemNumbers?: string[];
	vehicles?: TestVehicle[];
};

/** Builds an unvalidated catalog. A family that a unit names and `families` omits gets defaults. */
export function createTestCatalog({
	units = [],
	families = [],
}: {
	units?: TestUnit[];
	families?: TestFamily[];
}): Catalog {
	const familiesById = new Map(
		[...units.map((unit) => ({ id: unit.familyId })), ...families].map((family) => [
			family.id,
			family,
		]),
	);
	const assetText = serializeCatalog({
		meta: [{ version: "2027.01", date: "2027-01-08" }],
		sources: [],
		families: [...familiesById.values()].map((family) => createFamilyRow(family, units)),
		units: units.map(createUnitRow),
		vehicles: units.flatMap(createVehicleRows),
		tool_support: [],
	});
	return parseCatalog(assetText);
}

function createFamilyRow(family: TestFamily, units: TestUnit[]): Row<"families"> {
	const serial = units.find((unit) => unit.familyId === family.id)?.serial;
	const isDiesel = DIESEL_PREFIXES.some((prefix) => serial?.startsWith(prefix) ?? true);
	return {
		series: family.id,
		fuel: isDiesel ? "diesel" : "petrol",
		caution: null,
		...family,
		processor: family.processor ? [family.processor] : [],
		aliases: [...(family.aliases ?? [])],
		makes: [...(family.makes ?? [])],
		source_ids: [],
	};
}

function createUnitRow({ serial, familyId, model, oemNumbers = [] }: TestUnit): Row<"units"> {
	return {
		serial,
		family_id: familyId,
		model: model ?? null,
		oem_numbers: oemNumbers,
		source_ids: [],
	};
}

function createVehicleRows({ serial, vehicles = [] }: TestUnit): Row<"vehicles">[] {
	return vehicles.map((vehicle) => ({
		serial,
		make: vehicle.make,
		model: vehicle.model ?? null,
		generation: vehicle.generation ?? null,
		engine: vehicle.engine ?? null,
		year_from: vehicle.yearFrom ?? null,
		year_to: vehicle.yearTo ?? null,
		power_kw: vehicle.powerKw ?? null,
		source_ids: [],
	}));
}
