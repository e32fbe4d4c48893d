import { createCodeFrame, createFrameScanner, repeatText } from "@test/scanFrames";
import { DISMISSAL_EXPIRY_RECOGNITION_COUNT } from "./scanSession";

const showLabel = (...lines) => repeatText(60, "BOSCH", ...lines);

/** Returns the outcome of `frames`, and a scanner for the session after it was closed. */
function dismissOutcome(frames) {
	const dismissedOutcome = createFrameScanner()(frames).outcome;
	return { dismissedOutcome, scanAgain: createFrameScanner({ dismissedOutcome }) };
}

it.each([
	"0 281 012 345",
	"0 281 012 845",
	"0 281 039 774",
	"0 281 012 3",
	"03G 906 021 AB",
	"EDC17C46",
])("suppresses the outcome of %j while its label stays in view", (line) => {
	const { dismissedOutcome, scanAgain } = dismissOutcome(showLabel(line));
	const session = scanAgain(showLabel(line));
	expect(session.outcome).toBeNull();
	expect(session.repeatedOutcome).toBe(dismissedOutcome);
});

it("suppresses a worse result for the same label", () => {
	const { scanAgain } = dismissOutcome(showLabel("0 281 012 345"));
	expect(scanAgain(showLabel("EDC16C2"))).toMatchObject({
		outcome: null,
		repeatedOutcome: { kind: "family" },
	});
});

it("suppresses a misreading of a label whose code was dismissed", () => {
	const { scanAgain } = dismissOutcome(createCodeFrame("0281012345"));
	expect(scanAgain(showLabel("0 281 012 845"), createCodeFrame("0281012345")).outcome).toBeNull();
});

it.each([
	["another unit", "0 281 012 345", "0 281 012 645", "exact"],
	["a neighboring serial that is not on file", "0 281 012 345", "0 281 012 845", "suggestions"],
	["Exact after Suggestions", "0 281 012 845", "0 281 012 345", "exact"],
	["a complete reading after a partial one", "0 281 012 8", "0 281 012 845", "suggestions"],
])("opens %s at once", (_description, dismissedLine, line, kind) => {
	const { scanAgain } = dismissOutcome(showLabel(dismissedLine));
	expect(scanAgain(repeatText(5, line)).outcome.kind).toBe(kind);
});

describe("when the dismissed label leaves the box", () => {
	const labelFrames = showLabel("0 281 012 345");
	const { scanAgain } = dismissOutcome(labelFrames);

	it("stops offering it as soon as another label replaces it", () => {
		expect(scanAgain(labelFrames, repeatText(2, "0 261 S04 390")).repeatedOutcome).toBeNull();
	});

	it("opens the next label after five votes", () => {
		expect(scanAgain(labelFrames, repeatText(5, "0 261 S04 390")).outcome.serial).toBe(
			"0261S04390",
		);
	});

	it("opens it again only after DISMISSAL_EXPIRY_RECOGNITION_COUNT empty recognitions", () => {
		const scanWithGap = (gapLength) => scanAgain(labelFrames, repeatText(gapLength), labelFrames);
		expect(scanWithGap(DISMISSAL_EXPIRY_RECOGNITION_COUNT - 1).outcome).toBeNull();
		expect(scanWithGap(DISMISSAL_EXPIRY_RECOGNITION_COUNT).outcome.serial).toBe("0281012345");
	});
});
