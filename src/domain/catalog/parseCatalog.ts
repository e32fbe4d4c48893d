import { CATALOG_ASSET_FORMAT, type CatalogAsset, type ToolSupportGroup } from "./catalogAsset";
import { normalizeOemNumber } from "./oemNumber";
import type { Catalog, EcuUnit, Tool, ToolSupport, ToolSupportIndex } from "./types";

/** Parses and indexes the catalog asset. Throws if it is truncated, foreign or of another format. */
export function parseCatalog(assetText: string): Catalog {
	const asset: CatalogAsset | null = JSON.parse(assetText);
	if (asset?.format !== CATALOG_ASSET_FORMAT) {
		throw new Error(`Catalog asset has format ${asset?.format}, expected ${CATALOG_ASSET_FORMAT}`);
	}
	const { meta, units, families, vehicles, sources, toolSupportGroups } = asset;
	const unitsBySerial = new Map<string, EcuUnit>();
	const unitsByOemNumber = new Map<string, EcuUnit[]>();
	const unitsByFamilyId = new Map<string, EcuUnit[]>();
	for (const unit of units) {
		unitsBySerial.set(unit.serial, unit);
		appendUnit(unitsByFamilyId, unit.familyId, unit);
		for (const oemNumber of unit.oemNumbers) {
			appendUnit(unitsByOemNumber, normalizeOemNumber(oemNumber), unit);
		}
	}
	return {
		meta,
		units,
		families,
		vehicles,
		sources,
		unitsBySerial,
		unitsByOemNumber,
		unitsByFamilyId,
		familiesById: new Map(families.map((family) => [family.id, family])),
		supportByTool: {
			KESS3: indexToolSupport(toolSupportGroups, "KESS3"),
			POWERGATE: indexToolSupport(toolSupportGroups, "POWERGATE"),
			AUTOTUNER: indexToolSupport(toolSupportGroups, "AUTOTUNER"),
		},
	};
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
