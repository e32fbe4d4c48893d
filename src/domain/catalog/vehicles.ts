import type { Catalog, EcuUnit, Vehicle } from "./types";

/** Returns the unit's own vehicles, distinct and sorted. */
export function listUnitVehicles(catalog: Catalog, unit: EcuUnit): Vehicle[] {
	return listVehicles(catalog, unit.vehicleIndexes);
}

/** Returns the vehicles of all units of the family, distinct and sorted. */
export function listFamilyVehicles(catalog: Catalog, familyId: string): Vehicle[] {
	const units = catalog.unitsByFamilyId.get(familyId) ?? [];
	const vehicleIndexes = units.flatMap((unit) => unit.vehicleIndexes);
	return listVehicles(catalog, vehicleIndexes);
}

function listVehicles(catalog: Catalog, vehicleIndexes: readonly number[]): Vehicle[] {
	// `catalog.vehicles` is sorted, so index order is display order.
	const vehicles = [...new Set(vehicleIndexes)]
		.sort((left, right) => left - right)
		.flatMap((index) => catalog.vehicles[index] ?? []);
	return mergeObservedYears(dropRedundantMakeRows(vehicles));
}

/** A row that names only a make adds nothing beside a row that names a model of that make. */
function dropRedundantMakeRows(vehicles: readonly Vehicle[]): Vehicle[] {
	const makesWithModel = new Set(vehicles.filter(({ model }) => model).map(({ make }) => make));
	return vehicles.filter(({ make, model }) => model || !makesWithModel.has(make));
}

function mergeObservedYears(vehicles: readonly Vehicle[]): Vehicle[] {
	const vehiclesByKey = new Map<string, Vehicle>();
	for (const vehicle of vehicles) {
		const { make, model, generation, engine, powerKw } = vehicle;
		const key = [make, model, generation, engine, powerKw].join("\n");
		const previous = vehiclesByKey.get(key);
		vehiclesByKey.set(key, previous ? mergeYears(previous, vehicle) : vehicle);
	}
	return [...vehiclesByKey.values()];
}

/** Returns the range from the first to the last year that either row names. */
function mergeYears(left: Vehicle, right: Vehicle): Vehicle {
	const years = [left.yearFrom, left.yearTo, right.yearFrom, right.yearTo].filter(
		(year) => year !== null,
	);
	return new Set(years).size > 1
		? { ...left, yearFrom: Math.min(...years), yearTo: Math.max(...years) }
		: { ...left, yearFrom: left.yearFrom ?? right.yearFrom, yearTo: left.yearTo ?? right.yearTo };
}
