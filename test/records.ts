import type { ScanRecord } from "@/domain/history/types";

const DEFAULT_CREATED_AT = "2027-01-08T09:41:00.000Z";
const RECORD_INTERVAL_MS = 3_600_000;

let createdRecordCount = 0;

/** Returns an Exact scan of 0281012345 with a unique id. */
export function createRecord(overrides: Partial<ScanRecord> = {}): ScanRecord {
	createdRecordCount += 1;
	return {
		id: `record-${createdRecordCount}`,
		createdAt: DEFAULT_CREATED_AT,
		rawText: "BOSCH\n0 281 012 345",
		serialRead: "0281012345",
		matchedSerial: "0281012345",
		familyId: "EDC16C2",
		matchKind: "exact",
		isOemMatch: false,
		isFamilyMatch: false,
		source: "text",
		confidence: 1,
		lens: "wide",
		exposureEv: 0,
		note: "",
		...overrides,
	};
}

/** Returns records one hour apart, newest first, with the notes "Job 0", "Job 1" and so on. */
export function createRecords(recordCount: number): ScanRecord[] {
	return Array.from({ length: recordCount }, (_, index) =>
		createRecord({
			createdAt: new Date(
				Date.parse(DEFAULT_CREATED_AT) - index * RECORD_INTERVAL_MS,
			).toISOString(),
			note: `Job ${index}`,
		}),
	);
}
