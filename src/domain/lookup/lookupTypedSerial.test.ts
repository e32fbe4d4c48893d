import { loadFixtureCatalog } from "@test/catalogs";
import { lookupTypedSerial } from "./lookupTypedSerial";

const catalog = loadFixtureCatalog();

it("returns Exact for a serial on file", () => {
	expect(lookupTypedSerial(catalog, "0261S04390")).toMatchObject({
		kind: "exact",
		reading: { source: "typed", confidence: 1, rawText: "" },
	});
});

it("falls back to the family in the text of the corrected scan", () => {
	const rawText = "BOSCH\nEDC17C46";
	expect(lookupTypedSerial(catalog, "0281039774", rawText)).toMatchObject({
		kind: "family",
		familyId: "EDC17C46",
		reading: { rawText },
	});
});

it("uses no family when the text names two", () => {
	expect(lookupTypedSerial(catalog, "0281039774", "EDC17C46\nEDC16C2").kind).toBe("notFound");
});

it("offers the units of a typed OEM number", () => {
	expect(lookupTypedSerial(catalog, "9662633480")).toMatchObject({
		reason: "typedOemNumber",
		candidates: [
			{ serial: "0281012645", differingIndexes: [], isOemMatch: true },
			{ serial: "0281013332", differingIndexes: [], isOemMatch: true },
		],
		fallback: { kind: "notFound" },
	});
});

it("returns Not found for other digits without an ECU prefix", () => {
	expect(lookupTypedSerial(catalog, "1037360088").kind).toBe("notFound");
});

it("suggests the unit of a serial with a mistyped prefix", () => {
	expect(lookupTypedSerial(catalog, "0291012345").candidates).toMatchObject([
		{ serial: "0281012345" },
	]);
});
