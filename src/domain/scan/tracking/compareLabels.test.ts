import { loadFixtureCatalog } from "@test/catalogs";
import { createTextFrame, observeFrames } from "@test/scanFrames";
import { compareLabels } from "./compareLabels";

const NUMBERS = ["1037327730 1348 0859", "04-04-18 90492381"];
const OTHER_NUMBERS = ["1039S55164 1376 0734", "02-03-14 24417198"];

it.each([
	["the same serial", ["0 281 012 345"], "same"],
	["a similar serial", ["0 281 012 845"], "same"],
	["a distant serial", ["0 261 S04 390"], "different"],
	["a garbled serial beside the same numbers", ["0 281 013 459", ...NUMBERS], "same"],
	["a similar serial beside other numbers", ["0 281 012 845", ...OTHER_NUMBERS], "different"],
	["the same numbers without a serial", NUMBERS, "same"],
	["the same family beside other numbers only", ["EDC16C2", ...OTHER_NUMBERS], "unknown"],
	["another family", ["EDC17C46"], "different"],
	["only the maker's name", ["BOSCH"], "unknown"],
])("compares a frame with %s", (_description, lines, comparison) => {
	const knownFrame = createTextFrame("0 281 012 345", "EDC16C2", ...NUMBERS);
	const [known, observation] = observeFrames(
		loadFixtureCatalog(),
		knownFrame,
		createTextFrame(...lines),
	);
	expect(compareLabels(observation, [known])).toBe(comparison);
});
