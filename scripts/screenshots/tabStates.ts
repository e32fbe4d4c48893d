import type { AppDriver } from "@dev/browser/appDriver";
import { dragHorizontally } from "@dev/browser/dragHorizontally";
import {
	enterSearch,
	openTab,
	pressButton,
	pressListItem,
	pressRow,
	type ScreenState,
	scrollDown,
	selectOption,
	toggleSwitch,
	waitForRow,
	waitForText,
} from "./steps";

const openLibrary = openTab("library");
const openVehicles = [openLibrary, selectOption("library.segments.vehicle")];
const openMake = [...openVehicles, pressRow(/^Audi,/), waitForText("library.sections.models")];
const openTools = [openLibrary, selectOption("library.segments.tool")];
const searchFamily = [openLibrary, enterSearch("edc17 c46"), waitForRow(/^EDC17C46,/)];
const waitForUnitRow = waitForRow(/^0 2 \d \d/);

const libraryStates: ScreenState[] = [
	{ name: "library-ecus", steps: [openLibrary, waitForText("library.sections.families")] },
	{
		name: "library-units",
		steps: [openLibrary, selectOption("library.sections.units"), waitForUnitRow],
	},
	{ name: "library-search-family", steps: searchFamily },
	{
		name: "library-search-oem-number",
		steps: [openLibrary, enterSearch("03g 906 021"), waitForUnitRow],
	},
	{
		name: "library-no-matches",
		steps: [openLibrary, enterSearch("sid803"), waitForText("common.noMatches")],
	},
	{
		name: "library-family",
		steps: [...searchFamily, pressRow(/^EDC17C46,/), waitForText("library.family.typicalSupport")],
	},
	{ name: "library-makes", steps: [...openVehicles, waitForText("library.sections.makes")] },
	{
		name: "library-search-vehicle",
		steps: [...openVehicles, enterSearch("vw golf"), waitForRow(/^Volkswagen Golf,/)],
	},
	{
		name: "library-search-unavailable",
		scenario: "search-index-failure",
		steps: [...openVehicles, waitForText("library.searchUnavailable")],
	},
	{ name: "library-make", steps: openMake },
	{ name: "library-model", steps: [...openMake, pressRow(/^A3,/), waitForUnitRow] },
	{
		name: "library-unknown-model",
		steps: [
			...openMake,
			(app) => pressListItem(app, app.getControl("button", "library.unknownModelDescription")),
			waitForUnitRow,
		],
	},
	{ name: "library-tool", steps: [...openTools, waitForUnitRow] },
	{
		name: "library-tool-without-units",
		steps: [
			...openTools,
			selectOption("catalog.tools.POWERGATE"),
			selectOption("catalog.modes.boot"),
			waitForText("library.noUnits"),
		],
	},
];

const openHistory = openTab("history");

const historyStates: ScreenState[] = [
	{ name: "history-empty", steps: [openHistory, waitForText("history.empty.title")] },
	{
		name: "history-off",
		scenario: "history-off",
		steps: [openHistory, waitForText("history.off.title")],
	},
	...[
		{ name: "history-list", steps: [openHistory, waitForUnitRow] },
		{ name: "history-editing", steps: [openHistory, pressButton("history.edit")] },
		{
			name: "history-no-matches",
			steps: [openHistory, enterSearch("sid803"), waitForText("common.noMatches")],
		},
		{
			name: "history-deleted",
			steps: [openHistory, swipeFirstRecord, waitForText("history.deleted")],
		},
		{
			name: "history-clear-all",
			steps: [openHistory, pressButton("history.clearAll"), waitForText("history.clear.title")],
		},
		{
			name: "history-off-with-records",
			steps: [
				openTab("settings"),
				toggleSwitch("settings.keepHistory"),
				openHistory,
				waitForText("history.off.title"),
			],
		},
	].map((state) => ({ ...state, scenario: "sample-history" })),
];

function swipeFirstRecord(app: AppDriver): Promise<void> {
	return dragHorizontally(app.getSerialRow("0281017946"), -140);
}

const openSettings = openTab("settings");
const openHelp = [
	openSettings,
	pressButton("settings.help.title"),
	waitForText("settings.help.serialHeading"),
];

const settingsStates: ScreenState[] = [
	{ name: "settings", steps: [openSettings, waitForText("settings.general")] },
	{
		name: "settings-lens",
		steps: [
			openSettings,
			pressButton("settings.defaultLens"),
			waitForText("settings.lensPicker.uses.wide"),
		],
	},
	{
		name: "settings-appearance",
		steps: [
			openSettings,
			pressButton("settings.appearance"),
			waitForText("settings.systemDescription"),
		],
	},
	{
		name: "settings-language",
		steps: [
			openSettings,
			pressButton("settings.language"),
			waitForText("settings.systemDescription"),
		],
	},
	{
		name: "settings-database",
		steps: [
			openSettings,
			pressButton("settings.database.title"),
			waitForText("settings.database.credits"),
		],
	},
	{ name: "settings-help", steps: openHelp },
	{ name: "settings-help-tips", steps: [...openHelp, scrollDown(700)] },
	{ name: "settings-help-privacy", steps: [...openHelp, scrollDown(10_000)] },
];

export const TAB_STATES = [...libraryStates, ...historyStates, ...settingsStates];
