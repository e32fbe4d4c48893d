import { createI18n } from "./createI18n";
import { formatDate, formatDay, formatTime } from "./dates";

const currentTime = new Date(2027, 0, 8, 0, 5);

it.each([
	["en-IE", "8 Jan 2027"],
	["en-US", "Jan 8, 2027"],
	["de-CH", "8. Jan. 2027"],
	["fr", "8 janv. 2027"],
	["it", "8 gen 2027"],
])("formats a date for %s", (languageTag, expected) => {
	expect(formatDate(createI18n(languageTag), currentTime)).toBe(expected);
});

it.each([
	["en-US", "4:05 PM"],
	["de", "16:05"],
])("formats a time for %s", (languageTag, expected) => {
	expect(formatTime(createI18n(languageTag), new Date(2027, 0, 8, 16, 5))).toBe(expected);
});

it.each([
	["Today", new Date(2027, 0, 8, 0, 1)],
	["Yesterday", new Date(2027, 0, 7, 23, 59)],
	["6 Jan 2027", new Date(2027, 0, 6, 23, 59)],
])("names a calendar day %s", (expected, date) => {
	expect(formatDay(createI18n("en"), date, currentTime)).toBe(expected);
});
