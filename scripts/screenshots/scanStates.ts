import type { ScanHint, SuggestionReason } from "@/domain/scan/types";
import {
	pressButton,
	type ScreenState,
	selectOption,
	submitSerial,
	toggleSwitch,
	waitForText,
} from "./steps";

const HINT_SCENARIOS: [scenario: string, hint: ScanHint][] = [
	["low-light", "lowLight"],
	["other-supplier", "noBoschLabel"],
	["upside-down", "turnPhone"],
	["two-labels", "multipleLabels"],
];

const SUGGESTION_SCENARIOS: [scenario: string, reason: SuggestionReason][] = [
	["near-miss", "notOnFile"],
	["split-vote", "splitVote"],
	["partial-reading", "partialReading"],
	["oem-conflict", "oemConflict"],
	["family-conflict", "familyConflict"],
	["oem-only", "oemOnly"],
	["multiple-labels", "multipleLabels"],
];

const MISSING_PERMISSIONS = ["undetermined", "denied", "blocked", "restricted"] as const;

const openTypeSerial = pressButton("catalog.serialForm.typeSerial");

/** Scan, its sheets, and the screens that replace it after an error. */
export const SCAN_STATES: ScreenState[] = [
	{ name: "scan-waiting", steps: [waitForText("scan.status.waitingForLabel")] },
	{ name: "scan-reading", scenario: "reading", steps: [waitForText("scan.status.reading")] },
	{
		name: "scan-torch-ultra-wide",
		scenario: "reading",
		steps: [
			selectOption("common.lenses.ultraWide"),
			toggleSwitch("scan.torch"),
			waitForText("scan.status.reading"),
		],
	},
	{
		name: "scan-same-label",
		scenario: "same-label",
		steps: [pressButton("result.scanAgain"), waitForText("scan.openAgain")],
	},
	...HINT_SCENARIOS.map(([scenario, hint]) => ({
		name: `scan-hint-${scenario}`,
		scenario,
		steps: [waitForText(`scan.hints.${hint}`)],
	})),
	{
		name: "scan-hint-unknown-code",
		scenario: "unknown-code",
		steps: [selectOption("common.scanModes.code"), waitForText("scan.hints.switchToAuto")],
	},
	{
		name: "scan-single-lens",
		scenario: "single-lens,low-light",
		steps: [waitForText("scan.hints.lowLightWithoutTorch")],
	},
	{
		name: "scan-camera-starting",
		scenario: "camera-starting",
		steps: [waitForText("scan.status.starting")],
	},
	{
		name: "scan-camera-failed",
		scenario: "camera-failed",
		steps: [waitForText("scan.fallback.failed.title")],
	},
	...MISSING_PERMISSIONS.map((permission) => ({
		name: `scan-permission-${permission}`,
		scenario: `permission-${permission}`,
		steps: [waitForText(`scan.fallback.${permission}.description`)],
	})),
	{
		name: "scan-invalid-serial",
		scenario: "permission-blocked",
		steps: [submitSerial("12345"), (app) => app.page.getByRole("alert").waitFor()],
	},
	{
		name: "scan-type-serial",
		steps: [openTypeSerial, waitForText("catalog.serialForm.help")],
	},
	...SUGGESTION_SCENARIOS.map(([scenario, reason]) => ({
		name: `suggestions-${scenario}`,
		scenario,
		steps: [waitForText(`suggestions.reasons.${reason}`)],
	})),
	{
		name: "suggestions-typed-oem-number",
		steps: [
			openTypeSerial,
			submitSerial("9653958980"),
			waitForText("suggestions.reasons.typedOemNumber"),
		],
	},
	{
		name: "error-database",
		scenario: "catalog-failure",
		steps: [waitForText("errors.database.title")],
	},
	{
		name: "error-unexpected",
		scenario: "error-boundary",
		steps: [waitForText("errors.unexpected.title")],
	},
	{
		name: "error-write-failed",
		scenario: "write-failure,exact",
		steps: [waitForText("common.writeFailed")],
	},
];
