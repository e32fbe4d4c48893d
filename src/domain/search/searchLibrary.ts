import type { EcuFamily, EcuUnit } from "@/domain/catalog/types";
import type { Make, VehicleModel } from "@/domain/library/makes";
import type { SupportedUnits } from "@/domain/library/supportedUnits";
import { isSerialStart } from "./numberFragments";
import { parseQuery } from "./parseQuery";
import { scoreNames } from "./scoreNames";
import { rankByScore } from "./scores";
import { scoreUnits } from "./scoreUnits";
import type { SearchIndex } from "./searchIndex";

type EcuResults = { families: readonly EcuFamily[]; units: readonly EcuUnit[] };

export type VehicleResults = EcuResults & {
	makes: readonly Make[];
	models: readonly VehicleModel[];
};

/** Searches the ECU segment. Every list has its best matches first. */
export function searchEcus(index: SearchIndex, queryText: string): EcuResults {
	const { catalog } = index;
	const query = parseQuery(queryText);
	if (query.terms.length === 0) return { families: catalog.families, units: catalog.units };
	if (isSerialStart(query)) return { families: [], units: catalog.units };
	const units = rankByScore(catalog.units, scoreUnits(index, query));
	// Some makes, such as those of tractors, are known only as users of a family.
	const familyNames = units.length > 0 ? index.familyNames : index.familyAndMakeNames;
	return { families: rankByScore(catalog.families, scoreNames(familyNames, query)), units };
}

/** Searches the Vehicle segment, which lists families only if no unit matches. */
export function searchVehicles(index: SearchIndex, queryText: string): VehicleResults {
	const query = parseQuery(queryText);
	if (query.terms.length === 0) return { makes: index.makes, models: [], families: [], units: [] };
	const { families, units } = searchEcus(index, queryText);
	return {
		makes: rankByScore(index.makes, scoreNames(index.makeNames, query)),
		models: rankByScore(index.models, scoreNames(index.modelNames, query)),
		families: units.length > 0 ? [] : families,
		units,
	};
}

/** Searches the Tool segment. */
export function searchSupportedUnits(
	index: SearchIndex,
	{ units, mask }: SupportedUnits,
	queryText: string,
): readonly EcuUnit[] {
	const query = parseQuery(queryText);
	if (query.terms.length === 0 || isSerialStart(query)) return units;
	return rankByScore(index.catalog.units, scoreUnits(index, query), mask);
}
