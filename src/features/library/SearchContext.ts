import { createContext } from "react";
import { createHighlighter } from "@/domain/search/highlight";
import { parseQuery } from "@/domain/search/parseQuery";

export function createSearch(queryText: string) {
	const query = parseQuery(queryText);
	return {
		queryText,
		query,
		hasTerms: query.terms.length > 0,
		highlighter: createHighlighter(query),
	};
}

/** The Library's current search. Screens without a search field get an empty one. */
export const SearchContext = createContext(createSearch(""));
