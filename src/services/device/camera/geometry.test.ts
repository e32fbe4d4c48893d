import fc from "fast-check";
import { convertGuideBoxToRegion, rotatePointUpright } from "./geometry";

describe("convertGuideBoxToRegion", () => {
	const guideBox = { x: 30, y: 100, width: 240, height: 100 };

	it.each([
		["has the frame's ratio", { width: 300, height: 400 }, [10, 25, 80, 25]],
		["crops the sides", { width: 300, height: 1000 }, [34, 10, 32, 10]],
		["crops the top and the bottom", { width: 300, height: 240 }, [10, 45, 80, 25]],
		["has no size", { width: 0, height: 0 }, [0, 0, 0, 0]],
	])("maps through a preview that %s", (_name, previewSize, [left, top, width, height]) => {
		const region = convertGuideBoxToRegion(guideBox, previewSize, 3 / 4);
		expect(region).toEqual({ left, top, width, height });
	});

	it("stays inside the frame for any box, preview and aspect ratio", () => {
		const length = fc.integer({ min: 0, max: 2000 });
		const coordinate = fc.integer({ min: -500, max: 2000 });
		const property = fc.property(
			fc.record({ x: coordinate, y: coordinate, width: length, height: length }),
			fc.record({ width: length, height: length }),
			fc.double({ min: 0.3, max: 3, noNaN: true }),
			(box, previewSize, aspectRatio) => {
				const { left, top, width, height } = convertGuideBoxToRegion(box, previewSize, aspectRatio);
				expect(Math.min(left, top, width, height)).toBeGreaterThanOrEqual(0);
				expect(Math.max(left + width, top + height)).toBeLessThanOrEqual(100);
			},
		);
		fc.assert(property, { seed: 1 });
	});
});

it.each([
	["up", { x: 10, y: 20 }],
	["left", { x: 280, y: 10 }],
	["down", { x: 390, y: 280 }],
	["right", { x: 20, y: 390 }],
])("rotates a point upright from the orientation %s", (orientation, expected) => {
	const layout = { width: 400, height: 300, orientation };
	expect(rotatePointUpright({ x: 10, y: 20 }, layout)).toEqual(expected);
});
