import { loadBundledCatalog } from "@test/catalogs";
import {
	createCodeFrame,
	createFrameScanner,
	createTextFrame,
	repeatFrame,
	repeatText,
} from "@test/scanFrames";
import fc from "fast-check";
import { MAX_RAW_TEXT_LENGTH } from "./observation/rawText";
import { reduceFrame } from "./scanSession";

const scanFrames = createFrameScanner();
const serializeSession = (session) => JSON.stringify({ ...session, catalog: null });

it("shows the best reading and the family while the vote runs", () => {
	expect(scanFrames(repeatText(2, "BOSCH", "0 281 012 3", "EDC16C2")).liveReading).toEqual({
		serial: "02810123??",
		uncertainIndexes: [8, 9],
		confidence: 0.8,
		familyId: "EDC16C2",
		hint: null,
	});
});

it("returns the same session for a frame without a new result", () => {
	const session = scanFrames(repeatText(2, "0 281 012 345"));
	expect(reduceFrame(session, { texts: null, codes: null, lowLight: false })).toBe(session);
});

it("ignores frames after the outcome", () => {
	const session = scanFrames(createCodeFrame("0281012345"));
	expect(reduceFrame(session, createCodeFrame("0261S04390"))).toBe(session);
});

it("does not modify the previous session", () => {
	const session = scanFrames(repeatText(4, "0 281 012 345"));
	const snapshot = serializeSession(session);
	reduceFrame(session, createTextFrame("0 281 012 345"));
	expect(serializeSession(session)).toBe(snapshot);
});

it("reads a label normally after ten minutes without one", () => {
	const { outcome } = scanFrames(
		repeatText(3000),
		repeatText(3000, "BOSCH", "Car Service"),
		repeatText(5, "0 281 012 345"),
	);
	expect(outcome).toMatchObject({ kind: "exact", serial: "0281012345" });
});

const fillerLines = Array.from({ length: 499 }, (_, index) => `Item ${index}`);

it.each([
	[
		"a 4 KB QR payload",
		createCodeFrame(`${"x".repeat(3000)};0281012345;${"y".repeat(1084)}`, "qr-code"),
	],
	["a frame of 500 lines", repeatText(5, ...fillerLines, "0281012345")],
])("finds the serial in %s and keeps a bounded excerpt with it", (_description, frames) => {
	const { serial, reading } = scanFrames(frames).outcome;
	expect(serial).toBe("0281012345");
	expect(reading.rawText).toHaveLength(MAX_RAW_TEXT_LENGTH);
	expect(reading.rawText).toContain("0281012345");
});

it.each([
	["a dismissed label", createTextFrame("BOSCH", "0 281 012 345", ...fillerLines)],
	["code scans without any OCR result", createCodeFrame(`A6461501234 ${"x".repeat(4000)}`)],
])("stops growing with %s in view", (_description, frame) => {
	const scanAgain = createFrameScanner({
		dismissedOutcome: scanFrames(createCodeFrame("0281012345")).outcome,
	});
	const session = scanAgain(repeatFrame(400, frame));
	expect(session.outcome).toBeNull();
	expect(serializeSession(session)).toHaveLength(
		serializeSession(scanAgain(repeatFrame(150, frame))).length,
	);
});

it("accepts any text and any payload, and only ever reads ten characters", () => {
	const labelPiece = fc.constantFrom(
		"0",
		"8",
		"281",
		"261",
		"S04",
		"012",
		"345",
		"?",
		" ",
		"\n",
		"EDC17C46",
		"BOSCH",
		"03C906016",
	);
	const text = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: labelPiece }));
	const frame = fc.record({
		texts: fc.option(fc.array(text)),
		codes: fc.option(fc.array(fc.record({ format: fc.string(), value: text }))),
		lowLight: fc.boolean(),
	});
	const property = fc.property(
		fc.constantFrom("auto", "text", "code"),
		fc.array(frame, { minLength: 30 }),
		(mode, frames) => {
			const { liveReading } = createFrameScanner({ catalog: loadBundledCatalog(), mode })(frames);
			expect(liveReading.serial ?? "??????????").toMatch(/^[\dA-Z?]{10}$/);
			expect(liveReading.confidence).toBeGreaterThanOrEqual(0);
			expect(liveReading.confidence).toBeLessThanOrEqual(1);
		},
	);
	fc.assert(property, { seed: 1, numRuns: 200 });
});
