export const LANGUAGES = ["en", "fr", "de", "it"] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = "en";

function isTagOfLanguage(languageTag: string, language: Language): boolean {
	return languageTag.split("-")[0] === language;
}

/**
 * Returns the BCP 47 tag to translate and format with. The device's tag is preferred to the bare
 * language, because its region selects the date and number formats.
 */
export function resolveLanguageTag(setting: Language | "system", deviceTags: string[]): string {
	const acceptedLanguages = setting === "system" ? LANGUAGES : [setting];
	const deviceTag = deviceTags.find((tag) =>
		acceptedLanguages.some((language) => isTagOfLanguage(tag, language)),
	);
	return deviceTag ?? (setting === "system" ? FALLBACK_LANGUAGE : setting);
}
