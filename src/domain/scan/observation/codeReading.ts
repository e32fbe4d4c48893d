import type { DetectedCode, Reading, SerialReading } from "@/domain/scan/types";
import { hasEcuPrefix } from "@/domain/serial/serial";
import { excerptRawText } from "./rawText";

export type CodeText = Pick<Reading, "source" | "rawText">;

/**
 * A decoder does not misread, so nothing is repaired. A digit on either side disqualifies a match:
 * tracking codes are long digit runs, which contain an ECU prefix by chance.
 */
const PAYLOAD_SERIAL_PATTERN =
	/(?:^|\D)(0[ .-]?2[68][01][ .-]?[\dS]\d\d[ .-]?\d{3}|0261S[1-9]\d\d[\dA-Z]{2})(?!\d)/gi;

export function getCodeText({ format, value }: DetectedCode, focusIndex = 0): CodeText {
	return {
		source: format === "qr-code" ? "qr" : "barcode",
		rawText: excerptRawText(value, focusIndex),
	};
}

/** Returns a reading for each serial in the payloads of `codes`. */
export function readCodeSerials(codes: readonly DetectedCode[]): SerialReading[] {
	const readings = codes.flatMap((code) =>
		[...code.value.matchAll(PAYLOAD_SERIAL_PATTERN)].map((match) => ({
			serial: (match[1] ?? "").replace(/[ .-]/g, "").toUpperCase(),
			uncertainIndexes: [],
			confidence: 1,
			...getCodeText(code, match.index),
		})),
	);
	return readings.filter((reading) => hasEcuPrefix(reading.serial));
}
