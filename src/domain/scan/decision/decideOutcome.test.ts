import { createTestCatalog, loadBundledCatalog } from "@test/catalogs";
import {
	createCodeFrame,
	createFrameScanner,
	createTextFrame,
	repeatFrame,
	repeatText,
} from "@test/scanFrames";

const scanFrames = createFrameScanner();

it("offers both serials of a split vote ahead of their unread neighbors", () => {
	const scanBundled = createFrameScanner({ catalog: loadBundledCatalog() });
	const framePair = [createTextFrame("0 281 010 898"), createTextFrame("0 281 010 899")];
	const { candidates } = scanBundled(...Array(13).fill(framePair)).outcome;
	expect(candidates.slice(0, 2).map(({ serial }) => serial)).toEqual(["0281010898", "0281010899"]);
});

describe("a clean label on the bundled catalog", () => {
	const scanBundled = createFrameScanner({ catalog: loadBundledCatalog() });

	it("opens Exact on the fifth recognition", () => {
		expect(scanBundled(repeatText(4, "BOSCH", "0 281 012 345")).outcome).toBeNull();
		expect(scanBundled(repeatText(5, "BOSCH", "0 281 012 345")).outcome).toMatchObject({
			kind: "exact",
			serial: "0281012345",
			reading: { source: "text", confidence: 1, rawText: "BOSCH\n0 281 012 345" },
		});
	});

	it("suggests the unit with a 3 first for a smudged 8", () => {
		const { outcome } = scanBundled(repeatText(5, "BOSCH", "0 281 012 845"));
		expect(outcome.reading.uncertainIndexes).toEqual([]);
		expect(outcome.candidates).toHaveLength(5);
		expect(outcome.candidates[0]).toMatchObject({ serial: "0281012345", differingIndexes: [7] });
	});

	it.each([
		["0 281 012 345", "EDC16"],
		["0 281 018 458", "EDC17"],
		["0 261 206 370", "ME7"],
		["0 281 011 746", "EDC15C"],
	])("opens Exact for %s beside the generic name %s", (...lines) => {
		expect(scanBundled(repeatText(5, ...lines)).outcome.kind).toBe("exact");
	});

	it("opens Family only for an unknown serial with a family name", () => {
		const { outcome } = scanBundled(repeatText(5, "BOSCH", "0 281 039 774", "EDC17C46"));
		expect(outcome).toMatchObject({ kind: "family", familyId: "EDC17C46" });
	});
});

describe("codes", () => {
	const textOnlyFrames = repeatFrame(10, { ...createTextFrame("0 281 012 345"), codes: null });

	it("opens a code's unit at once, ahead of the text", () => {
		expect(
			scanFrames(textOnlyFrames, createCodeFrame("0281017946", "qr-code")).outcome,
		).toMatchObject({
			serial: "0281017946",
			reading: { source: "qr", confidence: 1 },
		});
	});

	it("defers the text until a code scan has run on this label", () => {
		const emptyCodeScan = { texts: null, codes: [], lowLight: false };
		expect(scanFrames(emptyCodeScan, textOnlyFrames).outcome).toBeNull();
		expect(scanFrames(textOnlyFrames, emptyCodeScan).outcome.serial).toBe("0281012345");
	});

	it("waits for the family when a code's serial is not on file", () => {
		expect(
			scanFrames(createCodeFrame("0281039774"), repeatText(3, "EDC17C46")).outcome,
		).toMatchObject({
			kind: "family",
			reading: { serial: "0281039774", source: "barcode" },
		});
	});

	it("uses any other payload as evidence only", () => {
		const oemCode = createCodeFrame("A6461501234");
		expect(scanFrames(oemCode).outcome).toBeNull();
		expect(scanFrames(oemCode, repeatText(5, "0 281 012 645")).outcome.reason).toBe("oemConflict");
	});

	it("ignores codes in Text only mode", () => {
		const { outcome } = createFrameScanner({ mode: "text" })(
			createCodeFrame("0281017946"),
			textOnlyFrames,
		);
		expect(outcome.serial).toBe("0281012345");
	});

	it("ignores text in Code only mode", () => {
		const { outcome } = createFrameScanner({ mode: "code" })(
			repeatText(30, "0 281 012 345"),
			createCodeFrame("0281039774"),
		);
		expect(outcome).toMatchObject({ kind: "notFound", reading: { serial: "0281039774" } });
	});

	it("suggests the units of a coded OEM number in Code only mode", () => {
		const { outcome } = createFrameScanner({ mode: "code" })(
			repeatFrame(25, createCodeFrame("03G906021AB 0")),
		);
		expect(outcome).toMatchObject({
			reason: "oemOnly",
			reading: { source: "barcode", rawText: "03G906021AB 0" },
		});
	});
});

describe("the OEM number", () => {
	it("opens Exact on the second recognition", () => {
		expect(scanFrames(repeatText(2, "0 281 012 345", "A 646 150 12 34")).outcome).toMatchObject({
			kind: "exact",
			isOemMatch: true,
		});
	});

	it("selects a minority reading", () => {
		const { outcome } = scanFrames(
			repeatText(3, "0 281 012 645", "A6461501234"),
			repeatText(1, "0 281 012 345", "A6461501234"),
		);
		expect(outcome).toMatchObject({ kind: "exact", serial: "0281012345" });
	});

	it("does not open Exact early when a neighbor shares it", () => {
		const units = ["0281012345", "0281012346"].map((serial) => ({
			serial,
			familyId: "EDC16C2",
			oemNumbers: ["9662633480"],
		}));
		const scanNeighbors = createFrameScanner({ catalog: createTestCatalog({ units }) });
		expect(scanNeighbors(repeatText(4, "0 281 012 345", "9662633480")).outcome).toBeNull();
	});

	it("does not select an earlier reading once a distant serial is in view", () => {
		const numbers = ["A6461501234", "1037327730 1348 0859"];
		const { outcome } = scanFrames(
			repeatText(1, "0 281 012 345", ...numbers),
			repeatText(2, "0 261 S04 390", ...numbers),
		);
		expect(outcome).toBeNull();
	});

	it("contradicts nothing when it is not on file", () => {
		expect(scanFrames(repeatText(5, "0 281 012 345", "A 646 150 99 99")).outcome.kind).toBe(
			"exact",
		);
	});
});

describe("a persistent misreading", () => {
	it.each([
		["A 646 150 12 34", "oemConflict"],
		["EDC16C2", "familyConflict"],
	])("is detected by %s", (line, reason) => {
		const { outcome } = scanFrames(repeatText(5, "0 281 012 645", line));
		expect(outcome.reason).toBe(reason);
		expect(outcome.candidates[0].serial).toBe("0281012345");
	});

	it("is detected by one frame that read the likelier digit", () => {
		expect(
			scanFrames(repeatText(1, "0 281 012 845"), repeatText(24, "0 281 012 645")).outcome,
		).toMatchObject({
			reason: "splitVote",
			reading: { uncertainIndexes: [7] },
		});
	});

	it("is not confirmed by the family when the plant code may be the last digit", () => {
		const framePairs = Array(13).fill([
			createTextFrame("BOSCH", "281 012 34", "EDC16C2"),
			createTextFrame("BOSCH", "28101234558", "EDC16C2"),
		]);
		expect(scanFrames(...framePairs).outcome.kind).toBe("suggestions");
	});

	it("is ruled out when the family confirms the majority", () => {
		const { outcome } = scanFrames(
			repeatText(1, "0 281 012 845"),
			repeatText(5, "0 281 012 645", "EDC16C34"),
		);
		expect(outcome).toMatchObject({ kind: "exact", isFamilyMatch: true });
	});
});

describe("the timeout", () => {
	it.each([
		["0 281 012 3", { reason: "partialReading" }],
		["03G 906 021 AB", { reason: "oemOnly" }],
		["EDC17C46", { kind: "family", reading: { serial: null, rawText: "BOSCH\nEDC17C46" } }],
		["0 281 012", { kind: "notFound", reading: { serial: "0281012???" } }],
	])("opens the best result for %j on the 25th recognition", (line, expectedOutcome) => {
		expect(scanFrames(repeatText(24, "BOSCH", line)).outcome).toBeNull();
		expect(scanFrames(repeatText(25, "BOSCH", line)).outcome).toMatchObject(expectedOutcome);
	});

	it("suggests both units of a vote that stays split", () => {
		const framePairs = Array(13).fill([
			createTextFrame("0 281 012 345"),
			createTextFrame("0 281 012 645"),
		]);
		expect(scanFrames(...framePairs).outcome).toMatchObject({
			reason: "splitVote",
			candidates: expect.arrayContaining(
				["0281012345", "0281012645"].map((serial) => expect.objectContaining({ serial })),
			),
		});
	});

	it("does not count frames without an OCR result", () => {
		const idleFrames = repeatFrame(100, { texts: null, codes: [], lowLight: false });
		expect(scanFrames(repeatText(4, "BOSCH", "0 281 012 345"), idleFrames).outcome).toBeNull();
	});

	it("does not expire on the first fact after 25 recognitions of the maker's name", () => {
		expect(scanFrames(repeatText(25, "BOSCH"), repeatText(2, "0 281 012 3")).outcome).toBeNull();
	});

	it("opens nothing for a single vote that matches no unit", () => {
		const frames = [repeatText(1, "BOSCH", "281 035 774"), repeatText(30, "BOSCH")];
		expect(scanFrames(...frames).outcome).toBeNull();
	});

	it("lets a serial that has just come into focus finish its vote", () => {
		const { outcome } = scanFrames(
			repeatText(23, "BOSCH", "EDC16C2"),
			repeatText(5, "BOSCH", "EDC16C2", "0 281 012 345"),
		);
		expect(outcome.kind).toBe("exact");
	});

	it.each([
		["a label with only the maker's name", ["BOSCH"]],
		["a Bosch ABS unit", ["BOSCH", "0 265 231 732", "9662633480"]],
		["another supplier's unit", ["Continental", "03G 906 021 AB", "5WP42311AA"]],
	])("opens nothing for %s", (_description, lines) => {
		expect(scanFrames(repeatText(100, ...lines)).outcome).toBeNull();
	});
});
