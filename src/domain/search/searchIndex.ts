import { normalizeOemNumber } from "@/domain/catalog/oemNumber";
import type { Catalog, EcuUnit } from "@/domain/catalog/types";
import { listMakesInSteps, type Make, type VehicleModel } from "@/domain/library/makes";
import { forEachInSteps, runAllSteps, type Steps } from "@/domain/library/steps";
import { appendRow, buildNameIndex, type NameIndex } from "./nameIndex";
import { listFamilyNames, listVehicleNames } from "./names";
import { normalizeRevision } from "./numberFragments";
import { buildNumberIndex, type NumberIndex } from "./numberIndex";

export type SearchIndex = {
	catalog: Catalog;
	/** One row per family. */
	familyNames: NameIndex;
	/** As `familyNames`, with the makes that use the family. */
	familyAndMakeNames: NameIndex;
	makes: readonly Make[];
	makeNames: NameIndex;
	models: readonly VehicleModel[];
	modelNames: NameIndex;
	/**
	 * A row holds the names of a unit's family and of one of its vehicles, so that the terms of a
	 * query cannot match different vehicles. Row N is unit N with its first vehicle, and the rows
	 * for all further vehicles follow.
	 */
	unitNames: NameIndex;
	/** The unit of each row of `unitNames` that follows the first `catalog.units.length` rows. */
	extraRowUnitIndexes: readonly number[];
	serials: NumberIndex;
	oemNumbers: NumberIndex;
	/** The Bosch type of each unit that has a hardware revision. */
	revisions: NumberIndex;
};

export function buildSearchIndex(catalog: Catalog): SearchIndex {
	return runAllSteps(buildSearchIndexInSteps(catalog));
}

export function* buildSearchIndexInSteps(catalog: Catalog): Steps<SearchIndex> {
	const { families, units } = catalog;
	const makes = yield* listMakesInSteps(catalog);
	const models = makes.flatMap((make) => make.models);
	return {
		catalog,
		familyNames: yield* buildNameIndex(families, listFamilyNames),
		familyAndMakeNames: yield* buildNameIndex(families, (family) =>
			listFamilyNames(family).concat(family.makes),
		),
		makes,
		makeNames: yield* buildNameIndex(makes, ({ make }) => [make]),
		models,
		modelNames: yield* buildNameIndex(models, ({ make, model }) => [make, model]),
		...(yield* indexUnitNames(catalog)),
		serials: yield* buildNumberIndex(units, (unit) => [unit.serial]),
		oemNumbers: yield* buildNumberIndex(units, (unit) => unit.oemNumbers.map(normalizeOemNumber)),
		revisions: yield* buildNumberIndex(units, ({ model, familyId }) =>
			model === familyId ? [] : [normalizeRevision(model)],
		),
	};
}

function* indexUnitNames(catalog: Catalog) {
	const unitNames = yield* buildNameIndex(catalog.units, (unit) =>
		listUnitNames(catalog, unit, unit.vehicleIndexes[0]),
	);
	const extraRowUnitIndexes: number[] = [];
	yield* forEachInSteps(catalog.units, (unit, unitIndex) => {
		for (const vehicleIndex of unit.vehicleIndexes.slice(1)) {
			appendRow(unitNames, listUnitNames(catalog, unit, vehicleIndex));
			extraRowUnitIndexes.push(unitIndex);
		}
	});
	return { unitNames, extraRowUnitIndexes };
}

function listUnitNames(catalog: Catalog, unit: EcuUnit, vehicleIndex: number | undefined) {
	const family = catalog.familiesById.get(unit.familyId);
	const vehicle = vehicleIndex === undefined ? undefined : catalog.vehicles[vehicleIndex];
	return [
		...(family ? listFamilyNames(family) : []),
		...(vehicle ? listVehicleNames(vehicle) : []),
	];
}
