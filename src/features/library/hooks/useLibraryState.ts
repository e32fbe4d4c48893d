import { useState } from "react";

export type LibrarySegment = "ecu" | "vehicle" | "tool";

export type LibraryParams = { ecuQuery: string } | undefined;

/** Holds the segment and the query. Each navigation with `ecuQuery` replaces both. */
export function useLibraryState(params: LibraryParams) {
	const [segment, setSegment] = useState<LibrarySegment>("ecu");
	const [queryText, setQueryText] = useState(params?.ecuQuery ?? "");
	const [applied, setApplied] = useState({ params, resetCount: 0 });

	// A navigation creates a new params object, also when it repeats the same text.
	if (params !== undefined && params !== applied.params) {
		setApplied({ params, resetCount: applied.resetCount + 1 });
		setSegment("ecu");
		setQueryText(params.ecuQuery);
	}

	return { segment, setSegment, queryText, setQueryText, resetCount: applied.resetCount };
}
