import { loadBundledCatalog } from "@test/catalogs";
import fc from "fast-check";
import { formatSerial } from "@/domain/serial/serial";
import { createDigitLine } from "./digitLine";
import { extractSerials, hasOtherPartNumber } from "./extractSerials";

const catalogSerials = loadBundledCatalog().units.map((unit) => unit.serial);
const extractVotes = (...lines) => extractSerials(lines.map(createDigitLine));
const readSerials = (...lines) => extractVotes(...lines).map((vote) => vote.serial);

it.each([
	["O 28I @l2 34S", "0281012345"],
	["Ø 281 e12 B45", "0281012845"],
	["0 261 Z07 633", "0261207633"],
	["0 261 504 735", "0261S04735"],
	["0281011553944", "0281011553"],
	["10373600880281011553", "0281011553"],
	["028 101 2345", "0281012345"],
	["0 281 012 281 810 06-11-04", "0281012281"],
	["0 280 800 114", "0280800114"],
	["0 281 039 774", "0281039774"],
	["0261S100DW", "0261S100DW"],
	["0 261 S10 0BS944", "0261S100BS"],
])("reads %j as %s without a repair", (line, serial) => {
	expect(extractVotes(line)).toEqual([{ serial, isRepaired: false, possibleZeroIndexes: [] }]);
});

it.each([
	["a dropped leading zero", ["281 012 345"]],
	["a misread prefix", ["0 287 012 345"]],
	["a serial split over two lines", ["0 281 012", "345 944"]],
	["a serial split over three lines", ["0 281", "012", "345"]],
])("repairs %s", (_description, lines) => {
	expect(extractVotes(...lines)).toMatchObject([{ serial: "0281012345", isRepaired: true }]);
});

it.each([
	["an illegible digit", ["0 281 012 #45"], "0281012?45"],
	["a hidden end", ["0 281 012 3"], "02810123??"],
	["a dropped digit before the plant code", ["0 281 012 34 944"], "028101234?"],
	["a hidden end above another number", ["0 281 012", "1037360088"], "0281012???"],
	["a hidden end beside a word", ["0 281 012 BOSCH"], "0281012???"],
	["a lowercase word", ["0 281 012 soe"], "0281012???"],
])("leaves %s unread", (_description, lines, serial) => {
	expect(readSerials(...lines)).toEqual([serial]);
});

it("marks each 8 as a possible zero when a zero of the prefix was read as 8", () => {
	expect(extractVotes("8 281 012 848")[0].possibleZeroIndexes).toEqual([7, 9]);
});

it.each([
	"1037360088",
	"1039S12257",
	"96 626 334 80",
	"03-10-28 1039S39539",
	"28080762",
	"8201 012 345",
	"0 281 002 845",
	"0 261 230 042",
	"0 261 500 073",
	"0 265 231 732",
])("finds no serial in %j", (line) => {
	expect(readSerials(line)).toEqual([]);
});

it("distinguishes an ABS number from a petrol serial that lost its 1", () => {
	expect(hasOtherPartNumber([createDigitLine("0 265 231 732")])).toBe(true);
	expect(hasOtherPartNumber([createDigitLine("026S14793")])).toBe(false);
});

it("reads every catalog serial as itself, grouped or not", () => {
	const failures = catalogSerials.filter((serial) =>
		[serial, formatSerial(serial)].some((line) => readSerials(line).join() !== serial),
	);
	expect(failures).toEqual([]);
});

it("reads a catalog serial with any separators, between other label fields", () => {
	const separator = fc.constantFrom("", " ", "  ", ".", "-", "\u00a0");
	const property = fc.property(
		fc.constantFrom(...catalogSerials),
		fc.tuple(separator, separator, separator),
		fc.constantFrom("", "BOSCH ", "Nr. "),
		fc.constantFrom("", "944", " 810 BPG 05-09-29", " (658)"),
		(serial, separators, before, after) => {
			const groups = formatSerial(serial).split(" ");
			const printed = groups.map((group, index) => group + (separators[index] ?? "")).join("");
			expect(readSerials(before + printed + after)).toEqual([serial]);
		},
	);
	fc.assert(property, { seed: 1, numRuns: 10_000 });
});
