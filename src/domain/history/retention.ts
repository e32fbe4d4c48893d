import type { Serial } from "@/domain/serial/serial";
import type { ScanRecord } from "./types";

export const MAX_RECORD_COUNT = 5000;
export const DUPLICATE_SCAN_WINDOW_MS = 10_000;

/** Returns the matched serial, else the serial as read, else null. */
export function getRecordSerial(record: ScanRecord): Serial | null {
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
