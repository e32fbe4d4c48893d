import { createTimeline } from "@dev/fakes/records";
import type { ScanRecord } from "@/domain/history/types";

export { createRecord } from "@dev/fakes/records";

/** Returns records that end on 1 January 2027, newest first, with the notes "Job 0", "Job 1"… */
export function createNumberedRecords(recordCount: number): ScanRecord[] {
	const notes = Array.from({ length: recordCount }, (_, index) => ({ note: `Job ${index}` }));
	return createTimeline(notes, new Date(2027, 0, 1, 12));
}
