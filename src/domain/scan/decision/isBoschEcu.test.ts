import { loadBundledCatalog } from "@test/catalogs";
import { observeFrames, repeatText } from "@test/scanFrames";
import { isBoschEcu } from "./isBoschEcu";

const catalog = loadBundledCatalog();

describe("isBoschEcu", () => {
	it.each([
		["a clean serial", ["0 281 012 345"], true],
		["a repaired serial with the maker's name", ["BOSCH", "281 012 345"], true],
		["a distinctive family name", ["EDC17C46"], true],
		["a clean serial beside an ABS unit", ["0 281 012 345", "ABS 8.0"], true],
		["a serial with the letter of S20", ["BOSCH", "0 261 S20 143"], true],
		["a serial with 520 for S20 beside a family", ["0 261 520 143", "MED17.5"], true],
		["a fuel pump", ["BOSCH", "0 261 520 143"], false],
		["a repaired serial alone", ["DELPHI", "28101234"], false],
		["an OEM number alone", ["SIEMENS", "03C 906 016"], false],
		["a short family name alone", ["M1.3"], false],
		["an ABS number", ["BOSCH", "0 265 231 732", "03C 906 016"], false],
		["an airbag unit with a misread number", ["BOSCH", "AIRBAG", "281 012 345"], false],
	])("classifies %s", (_description, lines, isEcu) => {
		expect(isBoschEcu(observeFrames(catalog, repeatText(3, ...lines)))).toBe(isEcu);
	});

	it("rejects a sensor that a minority of frames misreads as an ECU", () => {
		expect(
			isBoschEcu(
				observeFrames(catalog, repeatText(9, "0 281 002 345"), repeatText(5, "0 281 012 345")),
			),
		).toBe(false);
	});
});
