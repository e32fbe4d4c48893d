import { resolveLanguageTag } from "./languages";

it("selects the first device language that is translated", () => {
	expect(resolveLanguageTag("system", ["pl-PL", "de-CH", "en-US"])).toBe("de-CH");
});

it("falls back to English when no device language is translated", () => {
	expect(resolveLanguageTag("system", ["pl-PL"])).toBe("en");
});

it("prefers the setting to the device language", () => {
	expect(resolveLanguageTag("it", ["de-DE"])).toBe("it");
});

it("keeps the device's region for the selected language", () => {
	expect(resolveLanguageTag("en", ["de-DE", "en-US"])).toBe("en-US");
});
