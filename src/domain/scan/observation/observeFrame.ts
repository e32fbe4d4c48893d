import type { Catalog } from "@/domain/catalog/types";
import { findFamilyIds } from "@/domain/lookup/familyNames";
import { findOemNumbers } from "@/domain/lookup/oemNumbers";
import type { ScanFrame, ScanMode } from "@/domain/scan/types";
import type { Serial } from "@/domain/serial/serial";
import { getCodeText, readCodeSerials } from "./codeReading";
import { createDigitLine, type DigitLine } from "./digitLine";
import { extractSerials, hasOtherPartNumber } from "./extractSerials";
import type { Observation } from "./observation";
import { excerptRawText } from "./rawText";
import { isCompleteVote, isVerbatimVote, type SerialVote, SUFFIX_LENGTH } from "./serialVote";

/** Bounds each list in an observation. */
const MAX_LIST_LENGTH = 5;
/** Allows one lost letter at either end. */
const BOSCH_NAME_PATTERN = /[B8][O0][S5]C|[O0][S5]CH\b/i;
const OTHER_PART_NAME_PATTERN = /\b(ABS|ESP|AIRBAG)(?![A-Z])/;

function findCompetingSerials(readings: readonly { serial: Serial }[]): Serial[] {
	const serials = [...new Set(readings.map((reading) => reading.serial))];
	return serials.length > 1 ? serials.slice(0, MAX_LIST_LENGTH) : [];
}

/** Keeps the serial's line when the text is too long to keep whole. */
function excerptLabelText(texts: string[], lines: DigitLine[], vote: SerialVote | null): string {
	const suffix = vote?.serial.slice(-SUFFIX_LENGTH).replace("S", "5") ?? "";
	const lineIndex = lines.findIndex((line) => line.digits.includes(suffix));
	return excerptRawText(texts.join("\n"), texts.slice(0, Math.max(0, lineIndex)).join("\n").length);
}

/** Returns null when `frame` has no new result that `mode` uses. */
export function observeFrame(
	catalog: Catalog,
	mode: ScanMode,
	frame: ScanFrame,
): Observation | null {
	const texts = mode === "code" ? null : frame.texts;
	const codes = mode === "text" ? null : frame.codes;
	if (texts === null && codes === null) return null;

	const textLines = texts ?? [];
	const digitLines = textLines.map(createDigitLine);
	const votes = extractSerials(digitLines);
	const vote = votes.find(isVerbatimVote) ?? votes.find(isCompleteVote) ?? votes[0] ?? null;
	const rawText = excerptLabelText(textLines, digitLines, vote);
	const payloads = (codes ?? []).map((code) => code.value);
	const codeReadings = readCodeSerials(codes ?? []);
	return {
		isRecognition: texts !== null || mode === "code",
		hasCodeScan: codes !== null,
		codeText: codes?.[0] ? getCodeText(codes[0]) : null,
		vote,
		codeReading: codeReadings[0] ?? null,
		competingSerials: findCompetingSerials(
			codeReadings.length > 0 ? codeReadings : votes.filter(isVerbatimVote),
		),
		textOemNumbers: findOemNumbers(catalog, textLines).slice(0, MAX_LIST_LENGTH),
		codeOemNumbers: findOemNumbers(catalog, payloads).slice(0, MAX_LIST_LENGTH),
		familyIds: findFamilyIds(catalog, textLines).slice(0, MAX_LIST_LENGTH),
		hasBoschName: BOSCH_NAME_PATTERN.test(rawText),
		isOtherPart: hasOtherPartNumber(digitLines) || OTHER_PART_NAME_PATTERN.test(rawText),
		rawText,
		digits: excerptRawText(digitLines.map((line) => line.digits).join("\n")),
	};
}
