import { loadFixtureCatalog } from "@test/catalogs";
import { createRecordMatch } from "./recordMatch";

const catalog = loadFixtureCatalog();
const reading = {
	serial: "0281012845",
	uncertainIndexes: [],
	confidence: 0.9,
	source: "text",
	rawText: "BOSCH",
};
const unitMatch = { serial: "0281012345", isOemMatch: true, isFamilyMatch: false };

it("keeps the serial as read beside the selected candidate", () => {
	expect(createRecordMatch(catalog, { kind: "suggested", reading, ...unitMatch })).toEqual({
		matchKind: "suggested",
		serialRead: "0281012845",
		matchedSerial: "0281012345",
		familyId: "EDC16C2",
		isOemMatch: true,
		isFamilyMatch: false,
		confidence: 0.9,
		source: "text",
		rawText: "BOSCH",
	});
});

it.each([
	["text", "exact"],
	["qr", "exact"],
	["typed", "manual"],
])("records an exact outcome with source %s as %s", (source, matchKind) => {
	const outcome = { kind: "exact", reading: { ...reading, source }, ...unitMatch };
	expect(createRecordMatch(catalog, outcome).matchKind).toBe(matchKind);
});

it("records a family outcome without a matched serial", () => {
	expect(
		createRecordMatch(catalog, { kind: "family", reading, familyId: "EDC17C46" }),
	).toMatchObject({ matchKind: "family", matchedSerial: null, familyId: "EDC17C46" });
});

it("records a not found outcome without a unit or a family", () => {
	expect(createRecordMatch(catalog, { kind: "notFound", reading })).toMatchObject({
		matchKind: "none",
		matchedSerial: null,
		familyId: null,
	});
});
