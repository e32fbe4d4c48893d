import type { Serial } from "@/domain/serial/serial";
import type { MatchKind, ScanRecord } from "./types";

export const MAX_RECORD_COUNT = 5000;
export const DUPLICATE_SCAN_WINDOW_MS = 10_000;
const MATCH_RANKS: Record<MatchKind, number> = {
	none: 0,
	family: 1,
	suggested: 2,
	manual: 3,
	exact: 4,
};

/** Returns the matched serial, else the serial as read, else null. */
export function getRecordSerial(
	record: Pick<ScanRecord, "matchedSerial" | "serialRead">,
): Serial | null {
	return record.matchedSerial ?? record.serialRead;
}

/** Finds the record of the same serial within the duplicate window. `records` is newest first. */
export function findDuplicateRecord(
	records: readonly ScanRecord[],
	newRecord: ScanRecord,
): ScanRecord | null {
	const serial = getRecordSerial(newRecord);
	if (serial === null) return null;
	for (const record of records) {
		// The interval is negative after the clock was set back.
		const intervalMs = Date.parse(newRecord.createdAt) - Date.parse(record.createdAt);
		if (Math.abs(intervalMs) >= DUPLICATE_SCAN_WINDOW_MS) break;
		if (getRecordSerial(record) === serial) return record;
	}
	return null;
}

/** Returns true when `newRecord` identifies its unit with more certainty than `savedRecord`. */
export function hasBetterMatch(newRecord: ScanRecord, savedRecord: ScanRecord): boolean {
	return MATCH_RANKS[newRecord.matchKind] > MATCH_RANKS[savedRecord.matchKind];
}

/** Returns `newRecord` with the id, time and note of `savedRecord`. */
export function mergeDuplicateRecords(savedRecord: ScanRecord, newRecord: ScanRecord): ScanRecord {
	const { id, createdAt, note } = savedRecord;
	// A typed lookup has no label text.
	return { ...newRecord, id, createdAt, note, rawText: newRecord.rawText || savedRecord.rawText };
}
