import type { EcuFamily, Vehicle } from "@/domain/catalog/types";
import type { SearchQuery, SearchTerm } from "./parseQuery";
import { NAME_SCORES } from "./scores";
import { formatTokens, joinTokens } from "./tokens";

const MAKE_ALIASES = new Map([
	["Volkswagen", ["VW"]],
	["Mercedes-Benz", ["MB"]],
	["Chevrolet", ["Chevy"]],
]);
const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX"];

/** The name of a family, make, model, generation or engine, prepared for matching. */
export type Name = {
	tokenText: string;
	/** The tokens of the name and its aliases, with and without separators: " c class cclass ". */
	searchText: string;
};

export function listFamilyNames({ id, aliases }: EcuFamily): string[] {
	return [id, ...aliases];
}

export function listVehicleNames({ make, model, generation, engine }: Vehicle): string[] {
	return [make, model, generation, engine].filter((name) => name !== null);
}

export function parseName(text: string): Name {
	const tokenText = formatTokens(text);
	const spellings = [tokenText, ...listAliases(text).map(formatTokens)];
	const searchText = [...new Set([...spellings, ...spellings.map(joinTokens)])].join("");
	return { tokenText, searchText };
}

/** Returns 0 if `term` does not match `name`. */
export function scoreName(name: Name, term: SearchTerm, query: SearchQuery): number {
	if (!name.searchText.includes(term.prefixText)) return 0;
	if (!name.searchText.includes(term.tokenText)) return NAME_SCORES.tokenPrefix;
	return query.tokenText.includes(name.tokenText) ? NAME_SCORES.wholeName : NAME_SCORES.wholeTokens;
}

/** Returns the other spellings of a make, model or generation in the app's languages. */
function listAliases(name: string): string[] {
	const generationNumber = ROMAN_NUMERALS.indexOf(name) + 1;
	if (generationNumber > 0) return [`Mk${generationNumber}`];
	if (name.endsWith("-Class")) return [name.replace("Class", "Klasse"), `${name}e`];
	if (name.endsWith(" Series")) return [name.replace(" Series", "er")];
	return MAKE_ALIASES.get(name) ?? [];
}
