import { listMixedQueries, type MixedQuery } from "./mixedQueries";
import { getNumberFragments, getRevisionFragment } from "./numberFragments";
import { scoreFragment, scoreSerialFragment } from "./numberIndex";
import { hasDisplacement, type SearchQuery } from "./parseQuery";
import { scoreNames } from "./scoreNames";
import {
	multiplyScores,
	OEM_NUMBER_SCORES,
	REVISION_SCORES,
	type Scores,
	SERIAL_SCORES,
} from "./scores";
import type { SearchIndex } from "./searchIndex";

/** Returns one score per unit, or null if no unit matches. */
export function scoreUnits(index: SearchIndex, query: SearchQuery): Scores | null {
	const scores = addNumberScores(index, query, scoreUnitNames(index, query));
	// The "2.3" of "edc15c7-2.3" is an engine size or a hardware revision.
	if (scores !== null && !hasDisplacement(query)) return scores;
	return addRevisionScores(index, query, scores) ?? scoreFirstMatchingSplit(index, query);
}

/** A unit scores as the best of its rows. */
function scoreUnitNames(index: SearchIndex, query: SearchQuery): Scores | null {
	const rowScores = scoreNames(index.unitNames, query);
	if (rowScores === null) return null;
	const unitCount = index.catalog.units.length;
	const rowCount = rowScores.length;
	for (let rowIndex = unitCount; rowIndex < rowCount; rowIndex++) {
		const score = rowScores[rowIndex];
		if (!score) continue;
		const unitIndex = index.extraRowUnitIndexes[rowIndex - unitCount] as number;
		if (score > (rowScores[unitIndex] as number)) rowScores[unitIndex] = score;
	}
	return rowScores.subarray(0, unitCount);
}

/** Adds the units whose serial or OEM number contains the whole query. */
function addNumberScores(
	index: SearchIndex,
	query: SearchQuery,
	nameScores: Scores | null,
): Scores | null {
	const fragments = getNumberFragments(query);
	if (fragments === null) return nameScores;
	const scores = nameScores ?? new Uint16Array(index.catalog.units.length);
	const serialScores = multiplyScores(SERIAL_SCORES, query.terms.length);
	const oemNumberScores = multiplyScores(OEM_NUMBER_SCORES, query.terms.length);
	const matchCount =
		scoreSerialFragment(index.serials, fragments.serial, serialScores, scores) +
		scoreFragment(index.oemNumbers, fragments.oemNumber, oemNumberScores, scores);
	return matchCount > 0 ? scores : nameScores;
}

/** Adds the units whose type and hardware revision match the whole query. */
function addRevisionScores(
	index: SearchIndex,
	query: SearchQuery,
	nameScores: Scores | null,
): Scores | null {
	const fragment = getRevisionFragment(query);
	if (fragment === null) return nameScores;
	const scores = nameScores ?? new Uint16Array(index.catalog.units.length);
	const revisionScores = multiplyScores(REVISION_SCORES, query.terms.length);
	return scoreFragment(index.revisions, fragment, revisionScores, scores) > 0 ? scores : nameScores;
}

function scoreFirstMatchingSplit(index: SearchIndex, query: SearchQuery): Scores | null {
	for (const mixedQuery of listMixedQueries(query)) {
		const scores = scoreMixedQuery(index, mixedQuery);
		if (scores !== null) return scores;
	}
	return null;
}

/** Scores the units that match both the number and the names in "golf 03g 906 021". */
function scoreMixedQuery(
	index: SearchIndex,
	{ numberQuery, nameQuery }: MixedQuery,
): Scores | null {
	const numberScores = addNumberScores(index, numberQuery, null);
	const nameScores = numberScores && scoreUnitNames(index, nameQuery);
	if (!nameScores) return null;
	let hasMatch = false;
	for (let unitIndex = 0; unitIndex < numberScores.length; unitIndex++) {
		if (numberScores[unitIndex] === 0) continue;
		if (nameScores[unitIndex] === 0) numberScores[unitIndex] = 0;
		else hasMatch = true;
	}
	return hasMatch ? numberScores : null;
}
