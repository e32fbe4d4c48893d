import { normalizeOemNumber } from "@/domain/catalog/oemNumber";
import type { Catalog, EcuUnit } from "@/domain/catalog/types";
import { listMakes } from "@/domain/library/makes";
import { buildNameIndex } from "./nameIndex";
import { listFamilyNames, listVehicleNames } from "./names";
import { normalizeRevision } from "./numberFragments";
import { buildNumberIndex } from "./numberIndex";
import type { SearchIndexAsset } from "./searchIndex";

/** Returns the text of the search index asset. The catalog build calls this, never the app. */
export function serializeSearchIndex(catalog: Catalog): string {
	const { families, units } = catalog;
	const makes = listMakes(catalog);
	const extraRows = units.flatMap((unit, unitIndex) =>
		unit.vehicleIndexes
			.slice(1)
			.map((vehicleIndex) => ({ unitIndex, names: listUnitNames(catalog, unit, vehicleIndex) })),
	);
	const asset: SearchIndexAsset = {
		unitCount: units.length,
		familyNames: buildNameIndex(families.map(listFamilyNames)),
		familyAndMakeNames: buildNameIndex(
			families.map((family) => [...listFamilyNames(family), ...family.makes]),
		),
		makes,
		makeNames: buildNameIndex(makes.map(({ make }) => [make])),
		modelNames: buildNameIndex(
			makes.flatMap(({ models }) => models).map(({ make, model }) => [make, model]),
		),
		unitNames: buildNameIndex([
			...units.map((unit) => listUnitNames(catalog, unit, unit.vehicleIndexes[0])),
			...extraRows.map(({ names }) => names),
		]),
		extraRowUnitIndexes: extraRows.map(({ unitIndex }) => unitIndex),
		serials: buildNumberIndex(units.map((unit) => [unit.serial])),
		oemNumbers: buildNumberIndex(units.map((unit) => unit.oemNumbers.map(normalizeOemNumber))),
		revisions: buildNumberIndex(
			units.map(({ model, familyId }) => (model === familyId ? [] : [normalizeRevision(model)])),
		),
	};
	return JSON.stringify(asset);
}

function listUnitNames(catalog: Catalog, unit: EcuUnit, vehicleIndex: number | undefined) {
	const family = catalog.familiesById.get(unit.familyId);
	const vehicle = vehicleIndex === undefined ? undefined : catalog.vehicles[vehicleIndex];
	return [
		...(family ? listFamilyNames(family) : []),
		...(vehicle ? listVehicleNames(vehicle) : []),
	];
}
