import {
	advanceOrientationSearch,
	createOrientationSearch,
	getOrientationHint,
	HOLD_DURATION_MS,
	STEP_DURATION_MS,
} from "./orientationSearch";

const MISREAD_LINES = ["HOSOB", "S7E ZLO L8Z 0"];

/** Returns a search that reached its upside-down step at HOLD_DURATION_MS. */
function createUpsideDownSearch() {
	const search = createOrientationSearch();
	advanceOrientationSearch(search, null, 0);
	advanceOrientationSearch(search, null, HOLD_DURATION_MS);
	return search;
}

it("stays upright for HOLD_DURATION_MS from the first frame", () => {
	const search = createOrientationSearch();
	advanceOrientationSearch(search, null, 9000);
	advanceOrientationSearch(search, null, 9000 + HOLD_DURATION_MS - 1);
	expect(getOrientationHint(search)).toBe("up");
});

it("returns to upright between the rotated steps", () => {
	const search = createUpsideDownSearch();
	const hints = [1, 2, 3, 4, 5].map((stepCount) => {
		advanceOrientationSearch(
			search,
			MISREAD_LINES,
			HOLD_DURATION_MS + stepCount * STEP_DURATION_MS,
		);
		return getOrientationHint(search);
	});
	expect(hints).toEqual(["up", "portrait", "up", "portraitUpsideDown", "up"]);
});

it.each(["BOSCH", "0 281 012 345", "261S04390"])("holds the step that reads %s", (line) => {
	const search = createUpsideDownSearch();
	expect(advanceOrientationSearch(search, [line], 2000)).toEqual([line]);
	advanceOrientationSearch(search, null, 2000 + HOLD_DURATION_MS - 1);
	expect(getOrientationHint(search)).toBe("landscapeRight");
});

it.each([
	["returns to the previous step", "its only label text came first", [["BOSCH"]], "up"],
	["holds a step", "it read label text twice", [["BOSCH"], ["BOSCH"]], "landscapeRight"],
	["holds a step", "its label text came second", [MISREAD_LINES, ["BOSCH"]], "landscapeRight"],
])("%s after an empty result when %s", (_behavior, _condition, results, expectedHint) => {
	const search = createUpsideDownSearch();
	for (const lines of [...results, []]) advanceOrientationSearch(search, lines, 1600);
	expect(getOrientationHint(search)).toBe(expectedHint);
});

it("drops other text of a rotated step", () => {
	expect(advanceOrientationSearch(createUpsideDownSearch(), MISREAD_LINES, 1600)).toBeNull();
});

it("returns any text of an upright step", () => {
	expect(advanceOrientationSearch(createOrientationSearch(), ["EDC17C46"], 0)).toEqual([
		"EDC17C46",
	]);
});
