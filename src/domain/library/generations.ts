import type { Catalog, EcuUnit, Vehicle } from "@/domain/catalog/types";
import { listModelUnitIndexes, type Make } from "./makes";

/** A unit with the engines that it controls in one generation of a model. */
export type GenerationUnit = { unit: EcuUnit; engines: string[] };

type Generation = { generation: string | null; units: GenerationUnit[] };

/** Groups the units of a model by generation and sorts them by engine. Unknown values come last. */
export function listGenerations(catalog: Catalog, make: Make, model: string | null): Generation[] {
	const unitsByGeneration = new Map<string | null, Map<EcuUnit, GenerationUnit>>();
	for (const { unit, vehicle } of listUnitVehiclePairs(catalog, make, model)) {
		const { generation, engine } = vehicle;
		const units = unitsByGeneration.get(generation) ?? new Map<EcuUnit, GenerationUnit>();
		const entry = units.get(unit) ?? { unit, engines: [] };
		if (engine !== null && !entry.engines.includes(engine)) entry.engines.push(engine);
		unitsByGeneration.set(generation, units.set(unit, entry));
	}
	const generations = [...unitsByGeneration].map(([generation, units]) => ({
		generation,
		units: moveToEnd([...units.values()], ({ engines }) => engines.length === 0),
	}));
	return moveToEnd(generations, ({ generation }) => generation === null);
}

/** Returns each pair of a unit and a vehicle of the model, in the order of `catalog.vehicles`. */
function listUnitVehiclePairs(catalog: Catalog, make: Make, model: string | null) {
	return listModelUnitIndexes(make, model)
		.map((unitIndex) => catalog.units[unitIndex] as EcuUnit)
		.flatMap((unit) =>
			unit.vehicleIndexes.map((vehicleIndex) => ({
				unit,
				vehicleIndex,
				vehicle: catalog.vehicles[vehicleIndex] as Vehicle,
			})),
		)
		.filter(({ vehicle }) => vehicle.make === make.make && vehicle.model === model)
		.sort((left, right) => left.vehicleIndex - right.vehicleIndex);
}

function moveToEnd<Item>(items: Item[], shouldMove: (item: Item) => boolean): Item[] {
	return [...items.filter((item) => !shouldMove(item)), ...items.filter(shouldMove)];
}
