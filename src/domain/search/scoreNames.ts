import { listCandidateNames, type NameIndex } from "./nameIndex";
import { scoreName } from "./names";
import {
	createJoinedTerm,
	listMergedQueries,
	type SearchQuery,
	type SearchTerm,
} from "./parseQuery";
import type { Scores } from "./scores";

/** The rows of one name that a term matches. */
type NameMatch = { rowIndexes: readonly number[]; score: number };

/** Returns one score per row, or null if no row matches. */
export function scoreNames(index: NameIndex, query: SearchQuery): Scores | null {
	let scores = scoreQuery(index, query);
	for (const mergedQuery of listMergedQueries(query)) scores ??= scoreQuery(index, mergedQuery);
	return scores;
}

/** A row matches if each term matches one of its names, or if all terms together match one. */
function scoreQuery(index: NameIndex, query: SearchQuery): Scores | null {
	const termScores = scoreTerms(index, query);
	const joinedTerm = createJoinedTerm(query);
	const joinedMatches = joinedTerm ? findMatches(index, joinedTerm, query) : [];
	if (joinedMatches.length === 0) return termScores;
	const scores = termScores ?? new Uint16Array(index.rowCount);
	for (const { rowIndexes, score } of joinedMatches) {
		raiseScores(scores, rowIndexes, score * query.terms.length);
	}
	return scores;
}

/** A row scores the sum, over all terms, of the name that the term matches best. */
function scoreTerms(index: NameIndex, query: SearchQuery): Scores | null {
	const matchesByTerm: NameMatch[][] = [];
	for (const term of query.terms) {
		const matches = findMatches(index, term, query);
		if (matches.length === 0) return null;
		matchesByTerm.push(matches);
	}
	const [firstMatches = [], ...otherMatches] = matchesByTerm;
	let scores = new Uint16Array(index.rowCount);
	for (const { rowIndexes, score } of firstMatches) raiseScores(scores, rowIndexes, score);
	for (const matches of otherMatches) {
		const nextScores = new Uint16Array(index.rowCount);
		let matchCount = 0;
		for (const match of matches) matchCount += addToMatchingRows(nextScores, scores, match);
		if (matchCount === 0) return null;
		scores = nextScores;
	}
	return scores;
}

function findMatches(index: NameIndex, term: SearchTerm, query: SearchQuery): NameMatch[] {
	return listCandidateNames(index, term)
		.filter((name) => name.searchText.includes(term.prefixText))
		.map((name) => ({ rowIndexes: name.rowIndexes, score: scoreName(name, term, query) }));
}

function raiseScores(scores: Scores, rowIndexes: readonly number[], score: number): void {
	const rowCount = rowIndexes.length;
	// Indexed loops, here and below: without a JIT, for...of is much slower.
	for (let position = 0; position < rowCount; position++) {
		const rowIndex = rowIndexes[position] as number;
		if (score > (scores[rowIndex] as number)) scores[rowIndex] = score;
	}
}

/** Adds `score` for the rows that have matched every previous term. Returns their count. */
function addToMatchingRows(
	scores: Scores,
	previousScores: Scores,
	{ rowIndexes, score }: NameMatch,
): number {
	const rowCount = rowIndexes.length;
	let matchCount = 0;
	for (let position = 0; position < rowCount; position++) {
		const rowIndex = rowIndexes[position] as number;
		const previousScore = previousScores[rowIndex];
		if (!previousScore) continue;
		const sum = previousScore + score;
		if (sum > (scores[rowIndex] as number)) scores[rowIndex] = sum;
		matchCount++;
	}
	return matchCount;
}
