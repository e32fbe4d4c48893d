import type { AppDriver } from "@dev/browser/appDriver";
import type { Locator } from "playwright-core";

export type TimedStep = {
	name: string;
	/** The control to tap, or with `key`, the field to type in. */
	control: Locator;
	key?: string;
	/** Runs before the step, and is not timed. */
	prepare?: () => Promise<void>;
	/** The step ends once this text is painted. */
	expectedText: string;
};

/** The steps after start-up. Each begins on the screen that the previous one leaves. */
export function listTimedSteps({ page, t, getControl, getRow }: AppDriver): TimedStep[] {
	const searchField = page.getByRole("searchbox");
	return [
		{
			name: "Library tab",
			control: getControl("tab", "common.tabs.library"),
			expectedText: t("library.sections.families"),
		},
		// A result row has the matched part of a word in an element of its own.
		{ name: "Search keystroke 1 (g)", control: searchField, key: "g", expectedText: "G" },
		{ name: "Search keystroke 2 (go)", control: searchField, key: "o", expectedText: "Go" },
		{
			name: "Open a Result",
			control: getRow(/^0 2 \d \d/),
			expectedText: t("catalog.fields.manufacturer"),
		},
		{
			name: "Back to the Library",
			control: getControl("button", "common.back"),
			expectedText: "Go",
		},
		{
			name: "Clear the search",
			control: getControl("button", "common.clearSearch"),
			expectedText: t("library.sections.families"),
		},
		{
			name: "Vehicle segment",
			control: getControl("radio", "library.segments.vehicle"),
			expectedText: t("library.sections.makes"),
		},
		{
			name: "Tool segment",
			control: getControl("radio", "library.segments.tool"),
			expectedText: `${t("catalog.tools.KESS3")} · ${t("catalog.modes.obd")}`,
		},
		{
			name: "History tab",
			control: getControl("tab", "common.tabs.history"),
			expectedText: t("catalog.matchKinds.exact"),
		},
		{
			name: "History keystroke (z)",
			control: searchField,
			key: "z",
			expectedText: t("common.noMatches"),
		},
		{
			name: "Settings tab",
			control: getControl("tab", "common.tabs.settings"),
			expectedText: t("settings.general"),
		},
		{
			name: "Scan tab",
			control: getControl("tab", "common.tabs.scan"),
			expectedText: t("scan.status.waitingForLabel"),
		},
		{
			name: "Look up and save a serial",
			prepare: async () => {
				await getControl("button", "catalog.serialForm.typeSerial").click();
				await page.getByRole("textbox").fill("0281012345");
			},
			control: getControl("button", "catalog.serialForm.lookUp"),
			expectedText: t("catalog.matchKinds.manual"),
		},
	];
}
