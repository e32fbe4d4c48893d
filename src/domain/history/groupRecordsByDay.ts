import type { ScanRecord } from "./types";

/** `dayStartMs` is the timestamp of local midnight. */
export type DayGroup = { dayStartMs: number; records: ScanRecord[] };

/**
 * Returns one group per local day, in the order of each day's first record. The records of a day
 * need not be adjacent, because the clock may have been set back between them.
 */
export function groupRecordsByDay(records: readonly ScanRecord[]): DayGroup[] {
	const groupsByDayStart = new Map<number, DayGroup>();
	for (const record of records) {
		const dayStartMs = new Date(record.createdAt).setHours(0, 0, 0, 0);
		const group = groupsByDayStart.get(dayStartMs);
		if (group) group.records.push(record);
		else groupsByDayStart.set(dayStartMs, { dayStartMs, records: [record] });
	}
	return [...groupsByDayStart.values()];
}
