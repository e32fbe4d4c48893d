import { selectCodesInRegion } from "./codes";

const REGION = { left: 20, top: 20, width: 60, height: 30 };
const LAYOUT = { width: 100, height: 100, orientation: "up" };

function selectCode(rawValue, boundingBox) {
	return selectCodesInRegion([{ format: "code-39", rawValue, boundingBox }], REGION, LAYOUT, false);
}

it("keeps a barcode that is wider than the region", () => {
	const codes = selectCode("3C0907115F", { left: 5, right: 95, top: 30, bottom: 40 });
	expect(codes).toEqual([{ format: "code-39", value: "3C0907115F" }]);
});

it("drops a code that only reaches into the region", () => {
	expect(selectCode("3C0907115F", { left: 30, right: 70, top: 45, bottom: 70 })).toEqual([]);
});

it("drops a binary code, which has no rawValue", () => {
	expect(selectCode(undefined, { left: 30, right: 70, top: 30, bottom: 40 })).toEqual([]);
});
