import type { Catalog } from "@/domain/catalog/types";
import { listUnitVehicles } from "@/domain/catalog/vehicles";

export type VehicleModel = {
	make: string;
	model: string;
	/** Ascending indexes into `Catalog.units`. */
	unitIndexes: readonly number[];
};

export type Make = {
	make: string;
	models: readonly VehicleModel[];
	/** The units for which no source names a model of this make. */
	unitIndexesWithoutModel: readonly number[];
	unitCount: number;
};

type UnitIndexesByModel = Map<string | null, Set<number>>;

/** Groups the units by make and model, in the order of `catalog.vehicles`. */
export function listMakes(catalog: Catalog): Make[] {
	const modelsByMake = new Map<string, UnitIndexesByModel>();
	for (const { make, model } of catalog.vehicles) {
		const models: UnitIndexesByModel = modelsByMake.get(make) ?? new Map();
		modelsByMake.set(make, models.set(model, new Set()));
	}
	catalog.units.forEach((unit, unitIndex) => {
		for (const { make, model } of listUnitVehicles(catalog, unit)) {
			modelsByMake.get(make)?.get(model)?.add(unitIndex);
		}
	});
	return [...modelsByMake].map(([make, models]) => createMake(make, models));
}

function createMake(make: string, models: UnitIndexesByModel): Make {
	return {
		make,
		models: [...models].flatMap(([model, unitIndexes]) =>
			model === null ? [] : { make, model, unitIndexes: [...unitIndexes] },
		),
		unitIndexesWithoutModel: [...(models.get(null) ?? [])],
		unitCount: new Set([...models.values()].flatMap((unitIndexes) => [...unitIndexes])).size,
	};
}

/** `model` is null for the units whose model is unknown. */
export function listModelUnitIndexes(make: Make, model: string | null): readonly number[] {
	if (model === null) return make.unitIndexesWithoutModel;
	return make.models.find((candidate) => candidate.model === model)?.unitIndexes ?? [];
}
