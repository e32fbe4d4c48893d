import type { DetectedCode, ScanFrame } from "@/domain/scan/types";
import { createFrame } from "../fakes/frames";
import type { LabelCondition, LabelScenario, ScenarioGroup } from "./types";

type LabelScript = {
	code?: DetectedCode;
	condition?: LabelCondition;
	/** The text lines of each frame. By default, every frame reads the label as printed. */
	frameTexts?: string[][];
};

function createScriptedLabel(
	lines: string[],
	{ code, condition = "clean", frameTexts = [lines] }: LabelScript = {},
): Pick<LabelScenario, "labels" | "frames"> {
	return {
		// Without `code`, the label has a barcode that does not decode.
		labels: [{ lines, condition, codeFormat: code?.format ?? "code-39" }],
		frames: frameTexts.map((texts) => createFrame({ texts, codes: code ? [code] : [] })),
	};
}

const PLAIN_LINES = ["BOSCH  Made in Germany", "0 281 012 345", "EDC16C2  1039S12345"];
const GOLF_LINES = ["BOSCH  03C 906 016", "0 261 S04 390", "BENZIN MED17.5.5"];
const TOURAN_LINES = ["BOSCH  03G 906 016 A", "0 281 010 731", "DIESEL EDC16U1"];
const TWO_LABELS = [TOURAN_LINES, GOLF_LINES].flatMap((lines) => createScriptedLabel(lines).labels);
const TWO_LABELS_FRAME = createFrame({ texts: [...TOURAN_LINES, ...GOLF_LINES] });

/** Several minutes of frames without a new OCR result. */
const STALLED_FRAMES: ScanFrame[] = Array(2000).fill(createFrame({ texts: null }));

export const NO_LABEL: LabelScenario = {
	id: "no-label",
	title: "No label",
	description: "Nothing is in the guide box. The app waits for a label.",
	labels: [],
	// Empty OCR results would raise the hint of the "upside-down" scenario.
	frames: [createFrame({ texts: null })],
};

const resultScenarios: LabelScenario[] = [
	{
		id: "exact",
		title: "Exact",
		description: "The serial, the OEM number and the family all name one unit.",
		...createScriptedLabel(TOURAN_LINES),
	},
	{
		id: "no-vehicles",
		title: "No vehicles",
		description: "The unit has no vehicles of its own, so Result lists those of its family.",
		...createScriptedLabel(PLAIN_LINES),
	},
	{
		id: "caution-protection",
		title: "Protection caution",
		description: "The unit's family has a caution about tuning protection.",
		...createScriptedLabel(GOLF_LINES),
	},
	{
		id: "caution-locked",
		title: "Lock caution",
		description: "The unit's family has a caution about locked units.",
		...createScriptedLabel(["BOSCH  05E 907 309 A", "0 261 S19 119", "BENZIN MG1CS011"]),
	},
	{
		id: "qr",
		title: "QR code",
		description: "The text is misread. The QR code holds the serial and takes precedence.",
		...createScriptedLabel(["BOSCH", "0 281 012 345", "EDC16C2"], {
			code: { format: "qr-code", value: "0281012345" },
			condition: "dirty",
			frameTexts: [["BOSCH", "0 281 012 845"]],
		}),
	},
	{
		id: "barcode",
		title: "Barcode",
		description: "A Code 39 barcode holds the serial.",
		...createScriptedLabel(["BOSCH  96 539 589 80", "0 281 013 332", "EDC16C34"], {
			code: { format: "code-39", value: "0281013332" },
		}),
	},
	{
		id: "family-only",
		title: "Family only",
		description: "The serial is not on file, and the label names the family.",
		...createScriptedLabel(["BOSCH  Made in Germany", "0 281 039 774", "EDC17C46"]),
	},
	{
		id: "not-found",
		title: "Not found",
		description: "Neither the serial nor a similar one is on file, and no family is printed.",
		...createScriptedLabel(["BOSCH", "0 281 039 774", "Made in Germany"]),
	},
	{
		id: "same-label",
		title: "Same label in view",
		description: "Tap Scan again. The label is still in view and does not reopen by itself.",
		...createScriptedLabel(["BOSCH  96 550 202 80", "0 281 011 234", "EDC16C3"]),
	},
];

const suggestionScenarios: LabelScenario[] = [
	{
		id: "near-miss",
		title: "Not on file",
		description: "A smudge turns a 3 into an 8. The right unit is suggested first.",
		...createScriptedLabel(PLAIN_LINES, {
			condition: "dirty",
			frameTexts: [["BOSCH", "0 281 012 845"]],
		}),
	},
	{
		id: "split-vote",
		title: "Split vote",
		description: "The frames keep disagreeing about the last digit.",
		...createScriptedLabel(["BOSCH", "0 281 010 898", "Made in Germany"], {
			condition: "worn",
			frameTexts: [
				["BOSCH", "0 281 010 898"],
				["BOSCH", "0 281 010 899"],
			],
		}),
	},
	{
		id: "partial-reading",
		title: "Partial reading",
		description: "Glare hides the last digit in every frame.",
		...createScriptedLabel(PLAIN_LINES, {
			condition: "glare",
			frameTexts: [["BOSCH", "0 281 012 34"]],
		}),
	},
	{
		id: "oem-conflict",
		title: "OEM conflict",
		description: "A scratch gives the serial of another unit. The OEM number exposes it.",
		...createScriptedLabel(TOURAN_LINES, {
			condition: "worn",
			frameTexts: [["BOSCH", "03G 906 016 A", "0 281 010 732"]],
		}),
	},
	{
		id: "family-conflict",
		title: "Family conflict",
		description: "The serial's unit belongs to another family than the label names.",
		...createScriptedLabel(["BOSCH  Made in Germany", "0 281 012 345", "EDC16C39"], {
			condition: "worn",
		}),
	},
	{
		id: "multiple-labels",
		title: "Two serials",
		description: "Two labels stay in the guide box. Both units are suggested.",
		labels: TWO_LABELS,
		frames: [TWO_LABELS_FRAME],
	},
	{
		id: "oem-only",
		title: "OEM number only",
		description: "The serial is destroyed. The OEM number still identifies the unit.",
		...createScriptedLabel(["BOSCH  03G 906 016 A", "", "DIESEL EDC16U1"], { condition: "worn" }),
	},
	{
		id: "typed-oem-number",
		title: "Typed OEM number",
		description: "Nothing is legible. Tap the keyboard button and type the label's ten digits.",
		...createScriptedLabel(["96 539 589 80"], { condition: "glare", frameTexts: [[]] }),
	},
];

const hintScenarios: LabelScenario[] = [
	NO_LABEL,
	{
		id: "reading",
		title: "Reading",
		description: "Text recognition stalls after four frames, which holds the live strip mid-scan.",
		labels: createScriptedLabel(PLAIN_LINES).labels,
		frames: ["345", "845", "345", "945"]
			.map((digits) => createFrame({ texts: ["BOSCH", `0 281 012 ${digits}`, "EDC16C2"] }))
			.concat(STALLED_FRAMES),
	},
	{
		id: "low-light",
		title: "Low light",
		description: "Nothing is legible until the torch is on.",
		labels: createScriptedLabel(PLAIN_LINES, { condition: "lowLight" }).labels,
		frames: [createFrame({ lowLight: true })],
		torchFrames: createScriptedLabel(PLAIN_LINES).frames,
	},
	{
		id: "other-supplier",
		title: "No Bosch label",
		description: "Another supplier's label. A hint appears after a few seconds, and nothing opens.",
		...createScriptedLabel(["SIEMENS VDO  SID 803", "5WS40199F-T", "Made in France"]),
	},
	{
		id: "upside-down",
		title: "Upside down",
		description: "Nothing is legible. After several seconds, a hint says to turn the phone.",
		...createScriptedLabel(PLAIN_LINES, { condition: "upsideDown", frameTexts: [[]] }),
	},
	{
		id: "two-labels",
		title: "Two labels",
		description: "Two serials are in the guide box. Recognition then stalls, which holds the hint.",
		labels: TWO_LABELS,
		frames: Array(10).fill(TWO_LABELS_FRAME).concat(STALLED_FRAMES),
	},
	{
		id: "unknown-code",
		title: "Code without serial",
		description: "Select Code mode. The code identifies nothing, so a hint suggests Auto.",
		...createScriptedLabel(["0658 1409 0146"], {
			code: { format: "data-matrix", value: "065814090146140411230703" },
		}),
	},
];

export const SCRIPTED_GROUPS: ScenarioGroup<LabelScenario>[] = [
	{ title: "Results", scenarios: resultScenarios },
	{ title: "Suggestions", scenarios: suggestionScenarios },
	{ title: "No outcome", scenarios: hintScenarios },
];
