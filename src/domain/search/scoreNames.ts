import { type NameIndex, scoreRows } from "./nameIndex";
import { hasDisplacement, joinQueryWords, type SearchQuery } from "./parseQuery";
import type { Scores } from "./scores";

/** Scores each row by the better of two readings: the words as separate terms, or as one name. */
export function scoreNames(index: NameIndex, query: SearchQuery): Scores | null {
	const termScores = scoreRows(index, query);
	if (query.words.length < 2 || hasDisplacement(query)) return termScores;
	const joinedScores = scoreRows(index, joinQueryWords(query));
	if (joinedScores === null) return termScores;
	const { rowCount } = index;
	const scores = termScores ?? new Uint16Array(rowCount);
	for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
		const joinedScore = joinedScores[rowIndex];
		if (!joinedScore) continue;
		const score = joinedScore * query.terms.length;
		if (score > (scores[rowIndex] as number)) scores[rowIndex] = score;
	}
	return scores;
}
