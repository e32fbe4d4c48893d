import { formatTypedSerial, parseTypedSerial } from "./typedSerial";

describe("parseTypedSerial", () => {
	it.each([
		["spaces", "0 281 012 345"],
		["dots", "0.281.012.345"],
		["commas", "0,281,012,345"],
		["hyphens", "0-281-012-345"],
		["en dashes", "0–281–012–345"],
		["non-breaking spaces", "0\u00A0281\u202F012\u00A0345"],
		["a trailing line break", "0281012345\r\n"],
		["invisible direction marks", "\u202A0281012345\u202C"],
		["full-width digits", "０２８１０１２３４５"],
		["letters that resemble digits", "O2BI0l234S"],
	])("accepts a serial with %s", (_description, text) => {
		expect(parseTypedSerial(text)).toEqual({ kind: "valid", serial: "0281012345" });
	});

	it.each(["0261S04390", "0261s04390", "0261504390"])(
		"reads the fifth position of %s as S",
		(text) => {
			expect(parseTypedSerial(text)).toEqual({ kind: "valid", serial: "0261S04390" });
		},
	);

	it("accepts ten digits without an ECU prefix", () => {
		expect(parseTypedSerial("96 626 334 80")).toEqual({ kind: "valid", serial: "9662633480" });
	});

	it("reports text of only separators as empty", () => {
		expect(parseTypedSerial(" . ")).toEqual({ kind: "empty" });
	});

	it.each([
		["12345", 5],
		["0 281 012 345 944", 13],
	])("reports the character count of %s", (text, characterCount) => {
		expect(parseTypedSerial(text)).toEqual({ kind: "invalidLength", characterCount });
	});

	it("reports the first invalid character", () => {
		expect(parseTypedSerial("03G 906 021 AB")).toEqual({
			kind: "invalidCharacter",
			character: "G",
		});
	});
});

describe("formatTypedSerial", () => {
	it("groups the text when a digit is appended", () => {
		expect(formatTypedSerial("0 281", "0 2810")).toBe("0 281 0");
	});

	it("shows a 5 after 0261 as S", () => {
		expect(formatTypedSerial("0 261", "0 2615")).toBe("0 261 S");
	});

	it("keeps an edit in the middle as typed", () => {
		expect(formatTypedSerial("0 281 012 845", "0 281 02 845")).toBe("0 281 02 845");
	});

	it("keeps text with an invalid character as typed", () => {
		expect(formatTypedSerial("", "Bosch 0281")).toBe("Bosch 0281");
	});
});
