import { createQuery, isDisplacement, type SearchQuery } from "./parseQuery";

const NUMBER_GROUP_PATTERN = /^\d|\d{3}/;
/** The "s04" of "0 261 s04 390". Anywhere else, such a word is a model: "s60". */
const S_GROUP_PATTERN = /261 s\d+$/;

/** A query, split into one part number and the names around it. */
export type MixedQuery = { numberQuery: SearchQuery; nameQuery: SearchQuery };

/** Word indexes. `end` is exclusive. */
type WordRange = { start: number; end: number };

/** Lists the possible splits. A query of only numbers or only names has none. */
export function listMixedQueries({ words }: SearchQuery): MixedQuery[] {
	return findNumberRanges(words)
		.flatMap(({ start, end }) => [
			{ start, end }, // "golf [03g 906 021]"
			{ start, end: end + 1 }, // "golf [03g 906 021 ab]"
			{ start: start - 1, end }, // "sprinter [a 646 150]"
			{ start: start + 1, end }, // "peugeot 307 [0 281 011]"
			{ start, end: end - 1 }, // "[0 281 011] 307 peugeot"
		])
		.filter(({ start, end }) => start >= 0 && start < end && end <= words.length)
		.flatMap((range) => splitAtRange(words, range) ?? []);
}

/** Returns each run of consecutive number groups. */
function findNumberRanges(words: readonly string[]): WordRange[] {
	const ranges: WordRange[] = [];
	words.forEach((word, index) => {
		if (!isNumberGroup(word) && !S_GROUP_PATTERN.test(`${words[index - 1]} ${word}`)) return;
		const lastRange = ranges.at(-1);
		if (lastRange?.end === index) lastRange.end++;
		else ranges.push({ start: index, end: index + 1 });
	});
	return ranges;
}

function splitAtRange(words: readonly string[], { start, end }: WordRange): MixedQuery | null {
	const nameWords = [...words.slice(0, start), ...words.slice(end)];
	// Otherwise the unknown serial "0 281 011 307" would list the units of the Peugeot 307.
	if (nameWords.every(isNumberGroup)) return null;
	return { numberQuery: createQuery(words.slice(start, end)), nameQuery: createQuery(nameWords) };
}

function isNumberGroup(word: string): boolean {
	return NUMBER_GROUP_PATTERN.test(word) && !isDisplacement(word);
}
