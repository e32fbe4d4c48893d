import { subMinutes } from "date-fns/subMinutes";
import type { ScanRecord } from "@/domain/history/types";
import { formatSerial, type Serial } from "@/domain/serial/serial";

/** These units are in both the bundled catalog and the fixture catalog. */
const UNITS = [
	{ serial: "0281012345", familyId: "EDC16C2" },
	{ serial: "0261S04390", familyId: "MED17.5.5" },
	{ serial: "0281013332", familyId: "EDC16C34" },
	{ serial: "0281014061", familyId: "EDC16U34" },
	{ serial: "0281017946", familyId: "EDC17C46" },
] as const;
const RECORD_INTERVAL_MINUTES = 200;

/** An Exact text scan of `serial`, with `fields` replacing its defaults. */
export function createRecord({
	serial = UNITS[0].serial,
	...fields
}: Partial<ScanRecord> & { serial?: Serial } = {}): ScanRecord {
	return {
		id: crypto.randomUUID(),
		createdAt: new Date().toISOString(),
		rawText: `BOSCH\n${formatSerial(serial)}\nMade in Germany`,
		serialRead: serial,
		matchedSerial: serial,
		familyId: UNITS.find((unit) => unit.serial === serial)?.familyId ?? null,
		matchKind: "exact",
		source: "text",
		confidence: 0.96,
		lens: "wide",
		exposureEv: 0,
		note: "",
		isOemMatch: false,
		isFamilyMatch: false,
		...fields,
	};
}

/** Dates the records at regular intervals before `currentTime`, newest first. */
export function createTimeline(
	records: Parameters<typeof createRecord>[0][],
	currentTime: Date,
): ScanRecord[] {
	return records.map((fields, index) => {
		const createdAt = subMinutes(currentTime, 1 + index * RECORD_INTERVAL_MINUTES).toISOString();
		return createRecord({ createdAt, ...fields });
	});
}

export function generateRecords(recordCount: number, currentTime: Date): ScanRecord[] {
	const units = Array.from({ length: recordCount }, (_, index) => UNITS[index % UNITS.length]);
	return createTimeline(units, currentTime);
}
