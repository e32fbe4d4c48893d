import type { Locator } from "playwright-core";

const MOVE_EVENT_COUNT = 12;

/** Drags with the mouse from the element's center. A negative `distancePx` drags to the left. */
export async function dragHorizontally(locator: Locator, distancePx: number): Promise<void> {
	// `hover` waits until the element has stopped moving.
	await locator.hover();
	const box = await locator.boundingBox();
	if (box === null) throw new Error(`${locator} has no bounding box`);
	const { mouse } = locator.page();
	await mouse.down();
	await mouse.move(box.x + box.width / 2 + distancePx, box.y + box.height / 2, {
		steps: MOVE_EVENT_COUNT,
	});
	await mouse.up();
}
