// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import { FALLBACK_LANGUAGE } from "./languages";
import { de } from "./locales/de";
import { en } from "./locales/en";
import { fr } from "./locales/fr";
import { it } from "./locales/it";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

export function createI18n(languageTag: string): i18n {
	const instance = createInstance();
	instance.init({
		lng: languageTag,
		fallbackLng: FALLBACK_LANGUAGE,
		resources: {
			en: { translation: en },
			fr: { translation: fr },
			de: { translation: de },
			it: { translation: it },
		},
		initAsync: false,
		// The text is never parsed as HTML.
		interpolation: { escapeValue: false },
	});
	return instance;
}
