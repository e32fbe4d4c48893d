/** Small enough that a step takes a few milliseconds on a slow phone. */
const STEP_ITEM_COUNT = 100;

/** A computation that pauses often, so that its caller can spread it over several frames. */
export type Steps<Result> = Generator<void, Result, void>;

export function* forEachInSteps<Item>(
	items: readonly Item[],
	visitItem: (item: Item, index: number) => void,
): Steps<void> {
	for (let start = 0; start < items.length; start += STEP_ITEM_COUNT) {
		items.slice(start, start + STEP_ITEM_COUNT).forEach((item, offset) => {
			visitItem(item, start + offset);
		});
		yield;
	}
}

export function runAllSteps<Result>(steps: Steps<Result>): Result {
	let step = steps.next();
	while (!step.done) step = steps.next();
	return step.value;
}
