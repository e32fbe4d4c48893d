import { createI18n } from "./createI18n";

/** Replaces each translation in `resources` with the sorted names of its placeholders. */
function mapToPlaceholders(resources) {
	if (typeof resources === "string") return (resources.match(/(?<={{)\w+/g) ?? []).sort();
	return Object.fromEntries(
		Object.entries(resources).map(([key, value]) => [key, mapToPlaceholders(value)]),
	);
}

function getPlaceholders(language) {
	return mapToPlaceholders(createI18n(language).getResourceBundle(language, "translation"));
}

it.each(["fr", "de", "it"])("has the English keys and placeholders in %s", (language) => {
	expect(getPlaceholders(language)).toEqual(getPlaceholders("en"));
});

it("does not escape interpolated text", () => {
	expect(createI18n("en").t("catalog.serialForm.invalidCharacter", { character: "<" })).toContain(
		"“<”",
	);
});

it("formats numbers for the language", () => {
	expect(createI18n("de-DE").t("scan.exposureValue", { sign: "+", exposureEv: 1 })).toBe("+1,0 EV");
});
