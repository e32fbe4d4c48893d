import { createRecognizedText } from "@test/device/nativeRecognition";
import fc from "fast-check";
import { createOcrResultState, EMPTY_RESULT_INTERVAL_MS, takeNewLines } from "./ocrResults";

it("returns equal text again only when it has moved", () => {
	const state = createOcrResultState();
	const lines = ["0 281 012 345"];
	const takenLines = [0, 1, 2, 2, 3].map((textOffset) =>
		takeNewLines(state, createRecognizedText({ lines, textOffset }), 0),
	);
	expect(takenLines).toEqual([null, null, lines, null, lines]);
});

it("repeats an empty result once per EMPTY_RESULT_INTERVAL_MS", () => {
	const state = createOcrResultState();
	const takenLines = [0, 0.5, 1, 1.5, 2].map((intervalCount) =>
		takeNewLines(state, createRecognizedText({}), intervalCount * EMPTY_RESULT_INTERVAL_MS),
	);
	expect(takenLines).toEqual([null, null, [], null, []]);
});

it("returns nothing before the first recognition completes", () => {
	const state = createOcrResultState();
	expect([0, 5000].map((nowMs) => takeNewLines(state, undefined, nowMs))).toEqual([null, null]);
});

it("returns no recognition twice or in a later session, in any order of events", () => {
	const eventName = fc.constantFrom("frame", "frame", "jobEnd", "jobEnd", "jobError", "newSession");
	const property = fc.property(
		fc.array(eventName, { minLength: 100, maxLength: 200 }),
		(events) => {
			let state = createOcrResultState();
			let minJobIndex = 0;
			let runningJob;
			let cachedResult;
			for (const [index, event] of events.entries()) {
				if (event === "newSession") {
					state = createOcrResultState();
					minJobIndex = index;
				} else if (event === "frame") {
					runningJob ??= createRecognizedText({ lines: [String(index)] });
					for (const line of takeNewLines(state, cachedResult, index * 1000) ?? []) {
						expect(Number(line)).toBeGreaterThanOrEqual(minJobIndex);
						minJobIndex = Number(line) + 1;
					}
				} else {
					if (event === "jobEnd") cachedResult = runningJob ?? cachedResult;
					runningJob = undefined;
				}
			}
		},
	);
	expect.hasAssertions();
	fc.assert(property, { seed: 1 });
});
