import { isLowLight, measureMeanLuma } from "./lowLight";

const LAYOUT = { width: 96, height: 48, orientation: "left" };
const TOP_HALF = { left: 0, top: 0, width: 100, height: 50 };

/** The buffer's left half, which is the top of the upright frame, has luma 30. All else is 255. */
function createPlane(isRgba) {
	const bytesPerRow = LAYOUT.width * (isRgba ? 4 : 1) + 16;
	const bytes = new Uint8Array(bytesPerRow * LAYOUT.height).fill(255);
	for (let y = 0; y < LAYOUT.height; y++) {
		for (let x = 0; x < LAYOUT.width / 2; x++)
			bytes[y * bytesPerRow + (isRgba ? 4 * x + 1 : x)] = 30;
	}
	return { bytes, bytesPerRow, isRgba };
}

it.each([true, false])("measures only the region of a padded plane with isRgba %s", (isRgba) => {
	expect(measureMeanLuma(createPlane(isRgba), TOP_HALF, LAYOUT)).toBe(30);
});

it("measures nothing in a region between the samples", () => {
	const region = { left: 0, top: 0, width: 1, height: 1 };
	expect(measureMeanLuma(createPlane(false), region, LAYOUT)).toBeNull();
});

it.each([true, false])("keeps the state %s between the two thresholds", (wasLowLight) => {
	expect(isLowLight(57, wasLowLight)).toBe(wasLowLight);
});

it("reports no low light without a measurement", () => {
	expect(isLowLight(null, true)).toBe(false);
});
