import type { Serial } from "@/domain/serial/serial";

export const SCAN_MODES = ["auto", "text", "code"] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

export const SCAN_SOURCES = ["text", "barcode", "qr", "typed"] as const;
export type ScanSource = (typeof SCAN_SOURCES)[number];

/** `format` is a VisionCamera format name, such as "qr-code" or "code-39". */
export type DetectedCode = { format: string; value: string };

/** What recognition found inside the guide box in one camera frame. */
export type ScanFrame = {
	/** Text lines. null when the frame has no new OCR result. */
	texts: string[] | null;
	/** null when no code scan ran on the frame. */
	codes: DetectedCode[] | null;
	/** The frame source applies hysteresis to this flag. */
	lowLight: boolean;
};

/** What was read from a label or typed, whatever the lookup makes of it. */
export type Reading = {
	/** null when no serial was read. A partial reading contains UNREAD_CHARACTER. */
	serial: Serial | null;
	/** Indexes of `serial` on which the frames disagree. */
	uncertainIndexes: number[];
	/** Mean per-position vote share, 0 to 1. */
	confidence: number;
	source: ScanSource;
	/** The label's text lines or the code payload, joined by "\n". */
	rawText: string;
};

export type SerialReading = Reading & { serial: Serial };

/** Which of the label's other fields agree with a unit. */
export type EvidenceMatch = { isOemMatch: boolean; isFamilyMatch: boolean };

export type Candidate = EvidenceMatch & {
	serial: Serial;
	/** Indexes at which `serial` differs from the reading. Empty when there is nothing to compare. */
	differingIndexes: number[];
};

export type SuggestionReason =
	/** The serial is not in the catalog, and similar ones are. */
	| "notOnFile"
	/** The frames disagree, or too few of them read the serial. */
	| "splitVote"
	/** More than one serial stayed in the box. The candidates are their units. */
	| "multipleLabels"
	/** Some positions were never read. */
	| "partialReading"
	/** The label's OEM number belongs to another unit than the serial. */
	| "oemConflict"
	/** The label's family is not the family of the serial's unit. */
	| "familyConflict"
	/** No serial was read. The candidates carry the label's OEM number. */
	| "oemOnly"
	/** The typed digits are an OEM number. The candidates carry it. */
	| "typedOemNumber";

export type ExactOutcome = EvidenceMatch & { kind: "exact"; reading: Reading; serial: Serial };
export type FamilyOutcome = { kind: "family"; reading: Reading; familyId: string };
export type NotFoundOutcome = { kind: "notFound"; reading: Reading };
export type SuggestionsOutcome = {
	kind: "suggestions";
	reading: Reading;
	reason: SuggestionReason;
	/** 1 to 5 units, best first. */
	candidates: Candidate[];
	/** What "None of these" opens: the rest of the lookup order. */
	fallback: FamilyOutcome | NotFoundOutcome;
};

export type ScanOutcome = ExactOutcome | SuggestionsOutcome | FamilyOutcome | NotFoundOutcome;

export type ScanHint =
	| "lowLight"
	/** Text is in the box, without any evidence of a Bosch ECU. */
	| "noBoschLabel"
	/** Nothing legible for a long time, as with a sideways or upside-down label. */
	| "turnPhone"
	/** More than one serial is in the box. */
	| "multipleLabels"
	/** Code only mode read a code that identifies nothing. */
	| "switchToAuto";

/** The current best reading, for the live strip. */
export type LiveReading = Pick<Reading, "serial" | "uncertainIndexes" | "confidence"> & {
	/** The family named on the label, once it is read. */
	familyId: string | null;
	hint: ScanHint | null;
};
