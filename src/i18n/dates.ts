import type { Locale } from "date-fns";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { enUS } from "date-fns/locale/en-US";
import { fr } from "date-fns/locale/fr";
import { it } from "date-fns/locale/it";
import type { i18n as I18n } from "i18next";

const DATE_LOCALES: Record<string, Locale> = { "en-US": enUS, en: enGB, fr, de, it };

function getDateLocale(i18n: I18n): Locale | undefined {
	// `languages` runs from the most specific tag to the fallback: ["de-CH", "de", "en"].
	return i18n.languages.map((languageTag) => DATE_LOCALES[languageTag]).find(Boolean);
}

/** Returns, for example, "8 Jan 2027". */
export function formatDate(i18n: I18n, date: Date): string {
	return format(date, "PP", { locale: getDateLocale(i18n) });
}

/** Returns, for example, "09:41". */
export function formatTime(i18n: I18n, date: Date): string {
	return format(date, "p", { locale: getDateLocale(i18n) });
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(i18n: I18n, date: Date, currentTime: Date): string {
	const ageInDays = differenceInCalendarDays(currentTime, date);
	if (ageInDays === 0) return i18n.t("common.today");
	if (ageInDays === 1) return i18n.t("common.yesterday");
	return formatDate(i18n, date);
}
