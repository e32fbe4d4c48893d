import { createRecordAt } from "@test/records";
import { DUPLICATE_SCAN_WINDOW_MS, findDuplicateRecord } from "./retention";

describe("findDuplicateRecord", () => {
	const savedRecord = createRecordAt(0);

	it("finds the same serial just inside the window", () => {
		const newRecord = createRecordAt(DUPLICATE_SCAN_WINDOW_MS - 1);
		expect(findDuplicateRecord([savedRecord], newRecord)).toBe(savedRecord);
	});

	it("finds nothing once the window has elapsed", () => {
		expect(findDuplicateRecord([savedRecord], createRecordAt(DUPLICATE_SCAN_WINDOW_MS))).toBeNull();
	});

	it("finds nothing for another serial", () => {
		const newRecord = createRecordAt(1000, { serial: "0281017946" });
		expect(findDuplicateRecord([savedRecord], newRecord)).toBeNull();
	});

	it("looks past a scan of another unit", () => {
		const records = [createRecordAt(3000, { serial: "0281017946" }), savedRecord];
		expect(findDuplicateRecord(records, createRecordAt(6000))).toBe(savedRecord);
	});

	it("compares the matched serial rather than the misread one", () => {
		const newRecord = createRecordAt(1000, { serialRead: "0281012845" });
		expect(findDuplicateRecord([savedRecord], newRecord)).toBe(savedRecord);
	});

	it("compares the serial as read when no unit matched", () => {
		const unmatchedRecord = createRecordAt(0, { matchedSerial: null });
		const newRecord = createRecordAt(1000, { matchedSerial: null });
		expect(findDuplicateRecord([unmatchedRecord], newRecord)).toBe(unmatchedRecord);
	});

	it("treats two scans without a serial as different", () => {
		const fields = { serialRead: null, matchedSerial: null };
		expect(findDuplicateRecord([createRecordAt(0, fields)], createRecordAt(1, fields))).toBeNull();
	});

	it("finds nothing after the clock was set back by an hour", () => {
		expect(findDuplicateRecord([savedRecord], createRecordAt(-3_600_000))).toBeNull();
	});
});
