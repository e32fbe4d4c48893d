import type { TFunction } from "i18next";
import type { Language } from "@/i18n/languages";

/** Not translated, so that users find their language whichever one is active. */
const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
	en: "English",
	fr: "Français",
	de: "Deutsch",
	it: "Italiano",
};

export function getLanguageName(t: TFunction, language: Language | "system"): string {
	return language === "system" ? t("settings.systemLanguage") : NATIVE_LANGUAGE_NAMES[language];
}
