import { createRecordAt } from "@test/records";
import { groupRecordsByDay } from "./groupRecordsByDay";

describe("groupRecordsByDay", () => {
	it("splits at local midnight", () => {
		const records = ["2027-01-08T00:00", "2027-01-07T23:59", "2027-01-07T00:00"].map(
			createRecordAt,
		);
		expect(groupRecordsByDay(records)).toEqual([
			{ dayStartMs: new Date(2027, 0, 8).getTime(), records: records.slice(0, 1) },
			{ dayStartMs: new Date(2027, 0, 7).getTime(), records: records.slice(1) },
		]);
	});

	it("keeps one group per day, and the last scan first, after the clock was set back", () => {
		const records = ["2027-01-07T11:00", "2027-03-01T10:00", "2027-01-07T09:00"].map(
			createRecordAt,
		);
		expect(groupRecordsByDay(records).map((group) => group.records)).toEqual([
			[records[0], records[2]],
			[records[1]],
		]);
	});
});
