import {
	CATALOG_ASSET_FORMAT,
	type CatalogAsset,
	type Columns,
	type OemIndexEntry,
	type ToolSupportGroup,
} from "./catalogAsset";
import type { Catalog, EcuUnit, Tool, ToolSupport, ToolSupportIndex, Vehicle } from "./types";

/**
 * Parses and indexes the catalog asset. Throws if it is invalid JSON or has another format.
 * The catalog build has validated the rows, so start-up does not validate them again.
 */
export function parseCatalog(assetText: string): Catalog {
	const asset: CatalogAsset | null = JSON.parse(assetText);
	if (asset?.format !== CATALOG_ASSET_FORMAT) {
		throw new Error(`Catalog asset has format ${asset?.format}, expected ${CATALOG_ASSET_FORMAT}`);
	}
	const { meta, families, sources, toolSupportGroups } = asset;
	const units = readUnits(asset.units);
	return {
		meta,
		sources,
		families,
		familiesById: new Map(families.map((family) => [family.id, family])),
		vehicles: readVehicles(asset.vehicles),
		units,
		...indexUnits(units),
		unitsByOemNumber: indexOemNumbers(asset.oemIndex, units),
		supportByTool: {
			KESS3: indexToolSupport(toolSupportGroups, "KESS3"),
			POWERGATE: indexToolSupport(toolSupportGroups, "POWERGATE"),
			AUTOTUNER: indexToolSupport(toolSupportGroups, "AUTOTUNER"),
		},
	};
}

function readUnits(columns: Columns<EcuUnit>): EcuUnit[] {
	return columns.serial.map((serial, index) => ({
		serial,
		familyId: columns.familyId[index],
		model: columns.model[index],
		oemNumbers: columns.oemNumbers[index],
		vehicleIndexes: columns.vehicleIndexes[index],
	})) as EcuUnit[];
}

function readVehicles(columns: Columns<Vehicle>): Vehicle[] {
	return columns.make.map((make, index) => ({
		make,
		model: columns.model[index],
		generation: columns.generation[index],
		engine: columns.engine[index],
		yearFrom: columns.yearFrom[index],
		yearTo: columns.yearTo[index],
		powerKw: columns.powerKw[index],
	})) as Vehicle[];
}

function indexUnits(units: readonly EcuUnit[]) {
	const unitsBySerial = new Map<string, EcuUnit>();
	const unitsByFamilyId = new Map<string, EcuUnit[]>();
	for (const unit of units) {
		unitsBySerial.set(unit.serial, unit);
		appendUnit(unitsByFamilyId, unit.familyId, unit);
	}
	return { unitsBySerial, unitsByFamilyId };
}

function indexOemNumbers(columns: Columns<OemIndexEntry>, units: readonly EcuUnit[]) {
	const unitsByOemNumber = new Map<string, EcuUnit[]>();
	columns.unitIndex.forEach((unitIndex, index) => {
		appendUnit(unitsByOemNumber, columns.oemNumber[index] as string, units[unitIndex] as EcuUnit);
	});
	return unitsByOemNumber;
}

function appendUnit(unitsByKey: Map<string, EcuUnit[]>, key: string, unit: EcuUnit): void {
	const units = unitsByKey.get(key);
	if (units) units.push(unit);
	else unitsByKey.set(key, [unit]);
}

function indexToolSupport(groups: readonly ToolSupportGroup[], tool: Tool): ToolSupportIndex {
	const bySerial = new Map<string, ToolSupport>();
	const byFamilyId = new Map<string, ToolSupport>();
	for (const { support, serials, familyIds } of groups) {
		if (support.tool !== tool) continue;
		for (const serial of serials) bySerial.set(serial, support);
		for (const familyId of familyIds) byFamilyId.set(familyId, support);
	}
	return { bySerial, byFamilyId };
}
