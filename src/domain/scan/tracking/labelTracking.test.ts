import { createCodeFrame, createFrameScanner, repeatText } from "@test/scanFrames";
import { LABEL_LOST_RECOGNITION_COUNT, TIMEOUT_RECOGNITION_COUNT } from "./labelTracking";

const scanFrames = createFrameScanner();
const FIRST_LABEL = ["BOSCH", "0 281 012 345", "EDC16C2"];

describe("moving from one label to another", () => {
	it("opens the second label after its own five votes", () => {
		const { outcome } = scanFrames(repeatText(4, ...FIRST_LABEL), repeatText(5, "0 261 S04 390"));
		expect(outcome).toMatchObject({
			kind: "exact",
			serial: "0261S04390",
			reading: { confidence: 1 },
		});
	});

	it("does not give the first label's family to an unknown serial", () => {
		expect(
			scanFrames(repeatText(4, ...FIRST_LABEL), repeatText(5, "0 281 039 774")).outcome.kind,
		).toBe("notFound");
	});

	it("does not give the first label's family to a decoded serial", () => {
		const { outcome } = scanFrames(
			repeatText(4, ...FIRST_LABEL),
			createCodeFrame("0281039774"),
			repeatText(3),
		);
		expect(outcome.kind).toBe("notFound");
	});

	it("finds no conflict between the first label's family and a neighboring serial", () => {
		const { outcome } = scanFrames(repeatText(4, ...FIRST_LABEL), repeatText(15, "0 281 012 645"));
		expect(outcome).toMatchObject({ kind: "exact", serial: "0281012645" });
	});

	it("does not give the first label's serial to a label without one", () => {
		const { outcome } = scanFrames(
			repeatText(4, ...FIRST_LABEL),
			repeatText(TIMEOUT_RECOGNITION_COUNT, "BOSCH", "EDC17C46"),
		);
		expect(outcome).toMatchObject({ familyId: "EDC17C46", reading: { serial: null } });
	});

	it("drops the first label's serial at the timeout when the move went undetected", () => {
		const { outcome } = scanFrames(
			repeatText(2, ...FIRST_LABEL, "1037327730 1348 0859"),
			repeatText(TIMEOUT_RECOGNITION_COUNT, "BOSCH", "EDC16C2", "1039S55164 1376 0734"),
		);
		expect(outcome).toMatchObject({ kind: "family", reading: { serial: null } });
	});

	it("keeps the votes through one frame of another label", () => {
		const { outcome } = scanFrames(
			repeatText(4, ...FIRST_LABEL),
			repeatText(1, "0 261 S04 390"),
			repeatText(1, ...FIRST_LABEL),
		);
		expect(outcome.serial).toBe("0281012345");
	});

	it("forgets the votes after LABEL_LOST_RECOGNITION_COUNT empty recognitions", () => {
		const scanWithGap = (gapLength) =>
			scanFrames(
				repeatText(4, ...FIRST_LABEL),
				repeatText(gapLength),
				repeatText(1, ...FIRST_LABEL),
			);
		expect(scanWithGap(LABEL_LOST_RECOGNITION_COUNT - 1).outcome.kind).toBe("exact");
		expect(scanWithGap(LABEL_LOST_RECOGNITION_COUNT).outcome).toBeNull();
	});
});

describe("two labels in view", () => {
	const BOTH_LABELS = [...FIRST_LABEL, "A 646 150 12 34", "0 261 S04 390"];

	it("shows a hint and opens neither", () => {
		expect(scanFrames(repeatText(20, ...BOTH_LABELS))).toMatchObject({
			outcome: null,
			liveReading: { hint: "multipleLabels" },
		});
	});

	it("offers both units at the timeout", () => {
		const { outcome } = scanFrames(repeatText(TIMEOUT_RECOGNITION_COUNT, ...BOTH_LABELS));
		expect(outcome.reason).toBe("multipleLabels");
		expect(outcome.candidates).toMatchObject([{ serial: "0261S04390" }, { serial: "0281012345" }]);
	});

	it("marks no digit of either unit", () => {
		const { outcome } = scanFrames(repeatText(TIMEOUT_RECOGNITION_COUNT, ...BOTH_LABELS));
		expect(outcome.candidates.flatMap((candidate) => candidate.differingIndexes)).toEqual([]);
	});

	it("opens the remaining label without the other's evidence", () => {
		const { outcome } = scanFrames(repeatText(10, ...BOTH_LABELS), repeatText(5, "0 261 S04 390"));
		expect(outcome).toMatchObject({ kind: "exact", serial: "0261S04390" });
	});

	it("opens neither of two codes, even when one fails to decode in between", () => {
		const codes = ["0281012345", "0261S04390"].map((value) => ({ format: "code-39", value }));
		expect(
			scanFrames({ texts: null, codes, lowLight: false }, createCodeFrame("0281012345")).outcome,
		).toBeNull();
	});

	it("does not take another number that repairs into a serial for a second label", () => {
		expect(scanFrames(repeatText(5, ...FIRST_LABEL, "2818218163")).outcome.kind).toBe("exact");
	});

	it("counts a serial that one label prints twice as one vote", () => {
		expect(scanFrames(repeatText(4, "0 281 012 345", "0281012345")).outcome).toBeNull();
		expect(scanFrames(repeatText(5, "0 281 012 345", "0281012345")).outcome.kind).toBe("exact");
	});
});
