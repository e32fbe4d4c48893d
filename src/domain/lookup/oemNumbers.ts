import type { Catalog, EcuUnit } from "@/domain/catalog/types";

const MIN_OEM_NUMBER_LENGTH = 7;
const MAX_OEM_NUMBER_LENGTH = 16;

/** An OEM number starts and ends with a whole run, also where OCR drops spaces: "GM90492381". */
const RUN_PATTERN = /[A-Z]+|\d+/g;
/** "03G 906 021" followed by the revision "AB" is another part than "03G 906 021". */
const REVISION_PATTERN = /^[A-Z]{1,2}$/;

function matchOemNumber(catalog: Catalog, runs: string[], startIndex: number): string | null {
	let longestMatch: string | null = null;
	let text = "";
	for (let index = startIndex; index < runs.length; index++) {
		text += runs[index];
		if (text.length > MAX_OEM_NUMBER_LENGTH) break;
		if (text.length < MIN_OEM_NUMBER_LENGTH || !catalog.unitsByOemNumber.has(text)) continue;
		if (!REVISION_PATTERN.test(runs[index + 1] ?? "")) longestMatch = text;
	}
	return longestMatch;
}

/** Returns the keys of `catalog.unitsByOemNumber` that occur in text lines or code payloads. */
export function findOemNumbers(catalog: Catalog, lines: readonly string[]): string[] {
	const oemNumbers = new Set<string>();
	for (const line of lines) {
		// Part numbers avoid the letter O, so it is a misread zero.
		const runs = line.toUpperCase().replace(/[O@Ø]/g, "0").match(RUN_PATTERN) ?? [];
		for (let startIndex = 0; startIndex < runs.length; startIndex++) {
			const oemNumber = matchOemNumber(catalog, runs, startIndex);
			if (oemNumber !== null) oemNumbers.add(oemNumber);
		}
	}
	return [...oemNumbers];
}

export function findOemUnits(catalog: Catalog, oemNumbers: readonly string[]): EcuUnit[] {
	return [
		...new Set(oemNumbers.flatMap((oemNumber) => catalog.unitsByOemNumber.get(oemNumber) ?? [])),
	];
}
