import { normalizeOemNumber } from "@/domain/catalog/oemNumber";
import type { Catalog, EcuUnit, Vehicle } from "@/domain/catalog/types";
import { listUnitVehicles } from "@/domain/catalog/vehicles";
import { listVehicleNames, parseName, scoreName } from "./names";
import { getRevisionFragment, listNumberFragments, normalizeRevision } from "./numberFragments";
import type { SearchQuery } from "./parseQuery";

/** Above any sum of name scores, so that the vehicle that matches most terms is the best. */
const MATCHED_TERM_SCORE = 100;

/** What a unit's row must show for the user to see why it is listed. */
type UnitMatch = {
	/** The family, or the type with its hardware revision if the query names that. */
	typeName: string;
	/** The OEM number that the query matches. */
	oemNumber: string | null;
	/** The vehicle that the query matches best, else the first. */
	vehicle: Vehicle | null;
	otherVehicleCount: number;
};

export function explainMatch(catalog: Catalog, unit: EcuUnit, query: SearchQuery): UnitMatch {
	const vehicles = listUnitVehicles(catalog, unit);
	const vehicleScores = vehicles.map((vehicle) => scoreVehicle(vehicle, query));
	return {
		typeName: matchesRevision(unit, query) ? unit.model : unit.familyId,
		oemNumber: findOemNumber(unit, query),
		vehicle: vehicles[vehicleScores.indexOf(Math.max(...vehicleScores))] ?? null,
		otherVehicleCount: Math.max(vehicles.length - 1, 0),
	};
}

function scoreVehicle(vehicle: Vehicle, query: SearchQuery): number {
	if (query.terms.length === 0) return 0;
	const names = listVehicleNames(vehicle).map(parseName);
	return query.terms
		.map((term) => Math.max(...names.map((name) => scoreName(name, term, query))))
		.filter((score) => score > 0)
		.reduce((sum, score) => sum + MATCHED_TERM_SCORE + score, 0);
}

function matchesRevision({ model, familyId }: EcuUnit, query: SearchQuery): boolean {
	const fragment = getRevisionFragment(query);
	if (fragment === null) return false;
	return (
		normalizeRevision(model).includes(fragment) && !normalizeRevision(familyId).includes(fragment)
	);
}

function findOemNumber({ oemNumbers }: EcuUnit, query: SearchQuery): string | null {
	// The shortest match is the closest: 03G906021 before 03G906021AB.
	const sortedOemNumbers = [...oemNumbers].sort((left, right) => left.length - right.length);
	const matches = listNumberFragments(query).flatMap((fragment) =>
		sortedOemNumbers.filter((oemNumber) => normalizeOemNumber(oemNumber).includes(fragment)),
	);
	return matches[0] ?? null;
}
