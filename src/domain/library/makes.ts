import type { Catalog, EcuUnit, Vehicle } from "@/domain/catalog/types";
import { forEachInSteps, runAllSteps, type Steps } from "./steps";

export type VehicleModel = {
	make: string;
	model: string;
	/** Sorted by serial. */
	units: readonly EcuUnit[];
};

export type Make = {
	make: string;
	models: readonly VehicleModel[];
	/** The units for which no source names a model of this make. */
	unitsWithoutModel: readonly EcuUnit[];
	unitCount: number;
};

type MakeGroup = { units: EcuUnit[]; unitsByModel: Map<string | null, EcuUnit[]> };

const makesByCatalog = new WeakMap<Catalog, readonly Make[]>();

/** Returns the makes in catalog order. They are computed once per catalog. */
export function listMakes(catalog: Catalog): readonly Make[] {
	return runAllSteps(listMakesInSteps(catalog));
}

export function getMake(catalog: Catalog, makeName: string): Make {
	const make = listMakes(catalog).find((candidate) => candidate.make === makeName);
	if (make === undefined) throw new Error(`makeName "${makeName}" is not in the catalog`);
	return make;
}

export function listModelUnits(
	catalog: Catalog,
	make: string,
	model: string | null,
): readonly EcuUnit[] {
	const { models, unitsWithoutModel } = getMake(catalog, make);
	if (model === null) return unitsWithoutModel;
	return models.find((candidate) => candidate.model === model)?.units ?? [];
}

export function* listMakesInSteps(catalog: Catalog): Steps<readonly Make[]> {
	const makes = makesByCatalog.get(catalog) ?? (yield* groupUnitsByMake(catalog));
	makesByCatalog.set(catalog, makes);
	return makes;
}

function* groupUnitsByMake(catalog: Catalog): Steps<Make[]> {
	// `catalog.vehicles` is sorted, so creating the groups from it fixes their order.
	const groupsByMake = new Map<string, MakeGroup>();
	yield* forEachInSteps(catalog.vehicles, ({ make, model }) => {
		const group: MakeGroup = groupsByMake.get(make) ?? { units: [], unitsByModel: new Map() };
		groupsByMake.set(make, group);
		group.unitsByModel.set(model, []);
	});
	yield* forEachInSteps(catalog.units, (unit) => {
		const vehicles = unit.vehicleIndexes.map((index) => catalog.vehicles[index] as Vehicle);
		for (const { make, model } of vehicles) {
			if (model === null && vehicles.some((other) => other.make === make && other.model)) continue;
			const group = groupsByMake.get(make);
			appendOnce(group?.units, unit);
			appendOnce(group?.unitsByModel.get(model), unit);
		}
	});
	return [...groupsByMake].map(([make, group]) => createMake(make, group));
}

/** Units arrive in order, so a duplicate can only be the last item. */
function appendOnce(units: EcuUnit[] | undefined, unit: EcuUnit): void {
	if (units?.at(-1) !== unit) units?.push(unit);
}

function createMake(make: string, group: MakeGroup): Make {
	return {
		make,
		models: [...group.unitsByModel].flatMap(([model, units]) =>
			model === null ? [] : { make, model, units },
		),
		unitsWithoutModel: group.unitsByModel.get(null) ?? [],
		unitCount: group.units.length,
	};
}
