import { createRecord, createTimeline } from "@dev/fakes/records";
import type { ScanRecord } from "@/domain/history/types";

export { createRecord };

/** `time` is a timestamp, or a local time such as "2027-01-15T09:41". */
export function createRecordAt(time: string | number, fields = {}): ScanRecord {
	return createRecord({ createdAt: new Date(time).toISOString(), ...fields });
}

/** Returns records that end on 1 January 2027, newest first, with the notes "Job 0", "Job 1"… */
export function createNumberedRecords(recordCount: number): ScanRecord[] {
	const notes = Array.from({ length: recordCount }, (_, index) => ({ note: `Job ${index}` }));
	return createTimeline(notes, new Date(2027, 0, 1, 12));
}
