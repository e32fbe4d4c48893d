import { loadFixtureCatalog } from "@test/catalogs";
import { NO_EVIDENCE } from "./labelEvidence";
import { lookupSerial, lookupUnstableReading } from "./lookupSerial";

const catalog = loadFixtureCatalog();
const OEM_EVIDENCE = { oemUnits: [catalog.unitsBySerial.get("0281012345")], familyId: null };

function createReading(serial, source = "text") {
	return { serial, uncertainIndexes: [], confidence: 1, source, rawText: "" };
}

function lookupWithFamily(serial, familyId, source = "text") {
	return lookupSerial(catalog, createReading(serial, source), { oemUnits: [], familyId });
}

describe("lookupSerial", () => {
	it("returns Exact with the facts that match", () => {
		expect(lookupWithFamily("0281012345", "EDC16C2")).toMatchObject({
			kind: "exact",
			serial: "0281012345",
			isFamilyMatch: true,
			isOemMatch: false,
		});
	});

	it("suggests neighbors of a serial that is not on file, with the family as fallback", () => {
		expect(lookupWithFamily("0281012845", "EDC16C2")).toMatchObject({
			reason: "notOnFile",
			candidates: [{ serial: "0281012345", differingIndexes: [7] }],
			fallback: { kind: "family", familyId: "EDC16C2", reading: { serial: "0281012845" } },
		});
	});

	it("returns Family only when the family rules out every neighbor", () => {
		expect(lookupWithFamily("0281012845", "EDC17C46")).toMatchObject({
			kind: "family",
			familyId: "EDC17C46",
		});
	});

	it("returns Not found without a neighbor or a family", () => {
		expect(lookupWithFamily("0281039774", null).kind).toBe("notFound");
	});

	it("puts the unit of a conflicting OEM number before the unit that was read", () => {
		const { reason, candidates } = lookupSerial(catalog, createReading("0281012645"), OEM_EVIDENCE);
		expect(reason).toBe("oemConflict");
		expect(candidates).toMatchObject([
			{ serial: "0281012345", isOemMatch: true },
			{ serial: "0281012645" },
		]);
	});

	it("suggests the neighbor of the label's family when that family conflicts", () => {
		expect(lookupWithFamily("0281012645", "EDC16C2")).toMatchObject({
			reason: "familyConflict",
			candidates: [{ serial: "0281012345" }],
		});
	});

	it.each(["barcode", "qr", "typed"])("lets no text overrule a serial with source %s", (source) => {
		expect(lookupWithFamily("0281012645", "EDC16C2", source).kind).toBe("exact");
	});
});

describe("lookupUnstableReading", () => {
	it("suggests the reading's own unit instead of returning Exact", () => {
		expect(lookupUnstableReading(catalog, createReading("0281017946"), NO_EVIDENCE)).toMatchObject({
			reason: "splitVote",
			candidates: [{ serial: "0281017946" }],
		});
	});

	it("completes a partial reading", () => {
		expect(lookupUnstableReading(catalog, createReading("02810179??"), NO_EVIDENCE)).toMatchObject({
			reason: "partialReading",
			candidates: [{ serial: "0281017946", differingIndexes: [8, 9] }],
		});
	});

	it("suggests the units of the OEM number without a serial", () => {
		expect(lookupUnstableReading(catalog, createReading(null), OEM_EVIDENCE)).toMatchObject({
			reason: "oemOnly",
			candidates: [{ serial: "0281012345", differingIndexes: [] }],
		});
	});
});
