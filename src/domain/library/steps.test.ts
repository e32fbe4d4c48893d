import { forEachInSteps, runAllSteps } from "./steps";

const items = Array.from({ length: 250 }, (_, index) => `item ${index}`);

it("visits every item with its index", () => {
	const visitItem = jest.fn();
	runAllSteps(forEachInSteps(items, visitItem));
	expect(visitItem.mock.calls).toEqual(items.map((item, index) => [item, index]));
});

it("pauses after STEP_ITEM_COUNT items", () => {
	const visitItem = jest.fn();
	forEachInSteps(items, visitItem).next();
	expect(visitItem).toHaveBeenCalledTimes(100);
});
