import type { Catalog } from "@/domain/catalog/types";

/** A shorter name, such as "M1.3", also occurs in engine codes, dates and other makers' types. */
const MIN_DISTINCTIVE_NAME_LENGTH = 5;

/** OCR merges these words with the name that they precede: "BENZINME7.5". */
const LEADING_WORD_PATTERN = /BENZIN|DIESEL|MOTRONIC|BOSCH/g;
/** OCR merges the name with the four-digit software version that follows it: "ME7.51396". */
const SOFTWARE_VERSION_PATTERN = /^\d{4}(?![\dA-Z#])/;
/** PSA and Fiat omit the dots of a name: "ME 749", "ME796F001". */
const DOTLESS_NAME_PATTERN = /\b[A-Z]+ ?\d+/g;

type FamilyIndex = {
	familyIdsBySpelling: Map<string, string>;
	familyIdsByDotlessSpelling: Map<string, string>;
	/** Every text that a longer spelling starts with. */
	spellingPrefixes: Set<string>;
};

const familyIndexesByCatalog = new WeakMap<Catalog, FamilyIndex>();

export function isDistinctiveFamilyName(name: string): boolean {
	return name.replace(/[^A-Z0-9]/gi, "").length >= MIN_DISTINCTIVE_NAME_LENGTH;
}

/** Maps look-alike characters to one form. Names and label text are compared in that form. */
function normalizeFamilyText(text: string): string {
	return text
		.toUpperCase()
		.replace(LEADING_WORD_PATTERN, " ")
		.replace(/[HNW](?=E[DV179])/g, "M")
		.replace(/[O@Ø]/g, "0")
		.replace(/[I!]/g, "1")
		.replace(/[S$§]/g, "5")
		.replace(/[.,:]+/g, ".")
		.replace(/([^\S\n]|[_-])+/g, " ");
}

function buildFamilyIndex(catalog: Catalog): FamilyIndex {
	const familyIndex: FamilyIndex = {
		familyIdsBySpelling: new Map(),
		familyIdsByDotlessSpelling: new Map(),
		spellingPrefixes: new Set(),
	};
	for (const family of catalog.families) {
		for (const name of [family.id, ...family.aliases]) {
			const spelling = normalizeFamilyText(name).replaceAll(" ", "");
			familyIndex.familyIdsBySpelling.set(spelling, family.id);
			if (spelling.includes(".") && isDistinctiveFamilyName(name)) {
				familyIndex.familyIdsByDotlessSpelling.set(spelling.replaceAll(".", ""), family.id);
			}
			for (let length = 1; length < spelling.length; length++) {
				familyIndex.spellingPrefixes.add(spelling.slice(0, length));
			}
		}
	}
	return familyIndex;
}

function getFamilyIndex(catalog: Catalog): FamilyIndex {
	const familyIndex = familyIndexesByCatalog.get(catalog) ?? buildFamilyIndex(catalog);
	familyIndexesByCatalog.set(catalog, familyIndex);
	return familyIndex;
}

/** Returns false when `followingText` suggests that `spelling` is only the start of the name. */
function isNameEnd(familyIndex: FamilyIndex, spelling: string, followingText: string): boolean {
	if (spelling.endsWith("+") || SOFTWARE_VERSION_PATTERN.test(followingText)) return true;
	// The number continues: "MED17.5.29", or Ford's "CM5A-12A650", which contains MSA12.
	if (/^([A-Z]| ?\.)?\d/.test(followingText)) return false;
	if (!isDistinctiveFamilyName(spelling) && /^[A-Z]/.test(followingText)) return false;
	// Anything short of a whole word may be the misread end of a longer name: "EDC15VW+".
	return !familyIndex.spellingPrefixes.has(spelling) || /^($|[\s)/]|[A-Z]{3})/.test(followingText);
}

/** Returns the longest spelling that starts at `startIndex` of the normalized `text`, or "". */
function matchSpelling(familyIndex: FamilyIndex, text: string, startIndex: number): string {
	let longestSpelling = "";
	let prefix = "";
	for (let index = startIndex; index < text.length; index++) {
		if (text[index] === " ") {
			// A number after a complete name is another field: "MED17.5.2 0 261" is not MED17.5.20.
			if (prefix === longestSpelling && /\d/.test(text.charAt(index + 1))) break;
			continue;
		}
		prefix += text[index];
		const isName = familyIndex.familyIdsBySpelling.has(prefix);
		// The first letter of the next word does not end a name: "EDC15 MADE IN" is not EDC15M.
		const isWordInitial = text[index - 1] === " " && /[A-Z]/.test(text.charAt(index + 1));
		if (isName && !isWordInitial && isNameEnd(familyIndex, prefix, text.slice(index + 1))) {
			longestSpelling = prefix;
		}
		if (!familyIndex.spellingPrefixes.has(prefix)) break;
	}
	return longestSpelling;
}

function findSpellings(familyIndex: FamilyIndex, text: string): string[] {
	const spellings: string[] = [];
	for (let index = 0; index < text.length; index++) {
		if (!familyIndex.spellingPrefixes.has(text.charAt(index))) continue;
		const spelling = matchSpelling(familyIndex, text, index);
		if (spelling === "") continue;
		const isInsideWord = /[A-Z0-9]/.test(text.charAt(index - 1));
		if (isInsideWord && !isDistinctiveFamilyName(spelling)) continue;
		spellings.push(spelling);
		index += spelling.length - 1;
	}
	return spellings;
}

/** Returns the ids of the families that `lines` name, without duplicates. */
export function findFamilyIds(catalog: Catalog, lines: readonly string[]): string[] {
	const familyIndex = getFamilyIndex(catalog);
	const text = normalizeFamilyText(lines.join("\n"));
	const familyIds = [
		...findSpellings(familyIndex, text).map((spelling) =>
			familyIndex.familyIdsBySpelling.get(spelling),
		),
		...(text.match(DOTLESS_NAME_PATTERN) ?? []).map((name) =>
			familyIndex.familyIdsByDotlessSpelling.get(name.replace(" ", "")),
		),
	];
	return [...new Set(familyIds)].filter((familyId) => familyId !== undefined);
}
