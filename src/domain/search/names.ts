import type { EcuFamily, Vehicle } from "@/domain/catalog/types";
import type { SearchQuery, SearchTerm } from "./parseQuery";
import { NAME_SCORES } from "./scores";
import { formatTokens, formatWords, joinTokens } from "./tokens";

const MAKE_ALIASES = new Map([
	["Volkswagen", ["VW"]],
	["Mercedes-Benz", ["MB"]],
	["Chevrolet", ["Chevy"]],
]);
const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX"];
/** Any space but the one in "C 220", and the missing one in "3.0d". */
const ENGINE_SEPARATOR_PATTERN = /(?<!^[A-Z]+) |(?<=\d\.\d)(?=[A-Za-z])/;

/** The name of a family, make, model, generation or engine, prepared for matching. */
export type Name = {
	tokenText: string;
	/** The name and its aliases as tokens, joined tokens and words: " c class  cclass _c_class_". */
	searchText: string;
};

export function listFamilyNames({ id, aliases }: EcuFamily): string[] {
	return [id, ...aliases];
}

/** Each part of an engine is a name, because parts such as "TDI" repeat and whole engines do not. */
export function listVehicleNames({ make, model, generation, engine }: Vehicle): string[] {
	const engineParts = engine?.split(ENGINE_SEPARATOR_PATTERN) ?? [];
	return [make, model, generation].filter((name) => name !== null).concat(engineParts);
}

export function parseName(text: string): Name {
	const spellings = [text, ...listAliases(text)];
	const tokenTexts = spellings.map(formatTokens);
	const forms = tokenTexts.concat(tokenTexts.map(joinTokens), spellings.map(formatWords));
	return { tokenText: tokenTexts[0] as string, searchText: [...new Set(forms)].join("") };
}

/** Returns 0 if `term` does not match `name`. */
export function scoreName(name: Name, term: SearchTerm, query: SearchQuery): number {
	if (!name.searchText.includes(term.prefixText)) return 0;
	if (!name.searchText.includes(term.wholeText)) return NAME_SCORES.tokenPrefix;
	return query.tokenText.includes(name.tokenText) ? NAME_SCORES.wholeName : NAME_SCORES.wholeTokens;
}

/** Returns the other spellings of a make, model or generation in the app's languages. */
function listAliases(name: string): string[] {
	const generationNumber = ROMAN_NUMERALS.indexOf(name) + 1;
	if (generationNumber > 0) return [`Mk ${generationNumber}`];
	if (name.endsWith("-Class")) return [name.replace("Class", "Klasse"), `${name}e`];
	if (name.endsWith(" Series")) return [name.replace(" Series", "er")];
	return MAKE_ALIASES.get(name) ?? [];
}
