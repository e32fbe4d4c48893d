import {
	enterSearch,
	openTab,
	pressButton,
	pressSerialRow,
	type ScreenState,
	scrollDown,
	submitSerial,
	waitForText,
} from "./steps";

const waitForExactMatch = waitForText("catalog.matchKinds.exact");
const openTypeSerial = pressButton("catalog.serialForm.typeSerial");
const openToolSources = [
	pressButton("catalog.sourcesAndModes"),
	waitForText("result.sources.description"),
];

export const RESULT_STATES: ScreenState[] = [
	...["exact", "no-vehicles", "caution-protection", "caution-locked"].map((scenario) => ({
		name: `result-${scenario}`,
		scenario,
		steps: [waitForExactMatch],
	})),
	{
		name: "result-vehicles",
		scenario: "caution-protection",
		steps: [waitForText("result.vehicles"), scrollDown(2000)],
	},
	{
		name: "result-suggested",
		scenario: "near-miss",
		steps: [
			waitForText("suggestions.title"),
			pressSerialRow("0281012345"),
			waitForText("catalog.matchKinds.suggested"),
		],
	},
	{
		name: "result-family-only",
		scenario: "family-only",
		steps: [waitForText("catalog.matchKinds.family")],
	},
	{
		name: "result-manual",
		steps: [openTypeSerial, submitSerial("0281013332"), waitForText("catalog.matchKinds.manual")],
	},
	{
		name: "result-not-found",
		scenario: "not-found",
		steps: [waitForText("result.missingUnitCauses.notOnFile")],
	},
	{
		name: "result-not-an-ecu-serial",
		steps: [
			openTypeSerial,
			submitSerial("1037360088"),
			waitForText("result.missingUnitCauses.notEcuSerial"),
		],
	},
	{
		name: "result-removed-unit",
		scenario: "sample-history",
		steps: [
			openTab("history"),
			pressSerialRow("0281039901"),
			waitForText("result.missingUnitCauses.removed"),
		],
	},
	{
		name: "result-from-history",
		scenario: "sample-history",
		steps: [openTab("history"), pressSerialRow("0281013332"), waitForText("catalog.toolsHeading")],
	},
	{
		name: "result-from-library",
		steps: [
			openTab("library"),
			enterSearch("0281016374"),
			(app) => app.getSerialRow("0281016374").click(),
			waitForText("catalog.toolsHeading"),
		],
	},
	{ name: "result-tool-sources", scenario: "exact", steps: openToolSources },
	{
		name: "result-correct-serial",
		scenario: "exact",
		steps: [pressButton("result.correctSerial"), waitForText("catalog.serialForm.correctionHelp")],
	},
	{
		name: "result-note",
		scenario: "exact",
		steps: [pressButton("result.addNote"), waitForText("history.note.label")],
	},
	{
		name: "result-copied",
		scenario: "exact",
		steps: [pressButton("result.copySerial"), waitForText("result.copied")],
	},
];
