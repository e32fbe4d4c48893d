import { findDifferingIndexes, formatSerial, hasEcuPrefix, isCompleteSerial } from "./serial";

describe("hasEcuPrefix", () => {
	it.each([
		"0281001936",
		"0281012345",
		"0281039774",
		"0261206684",
		"0261S04390",
		"0280000561",
		"0280800104",
	])("accepts the ECU serial %s", (serial) => {
		expect(hasEcuPrefix(serial)).toBe(true);
	});

	it.each([
		["a diesel sensor", "0281002845"],
		["a petrol sensor", "0261230042"],
		["an ABS unit", "0265231333"],
		["a software number", "1037360088"],
	])("rejects %s", (_description, partNumber) => {
		expect(hasEcuPrefix(partNumber)).toBe(false);
	});
});

describe("isCompleteSerial", () => {
	it.each([
		["0281012345", true],
		["0281012?45", false],
		[null, false],
	])("maps %s to %s", (serial, expected) => {
		expect(isCompleteSerial(serial)).toBe(expected);
	});
});

describe("formatSerial", () => {
	it("groups a serial as labels print it", () => {
		expect(formatSerial("0261S04390")).toBe("0 261 S04 390");
	});

	it("adds no trailing space to an incomplete serial", () => {
		expect(formatSerial("0281")).toBe("0 281");
	});
});

describe("findDifferingIndexes", () => {
	it("returns each index at which the serials differ", () => {
		expect(findDifferingIndexes("0281012345", "0281011845")).toEqual([6, 7]);
	});
});
