import type { Locator } from "playwright-core";

/** Returns the mean of the green channel, 0 to 255, over a screenshot of the element. */
export async function measureBrightness(locator: Locator): Promise<number> {
	const image = await locator.screenshot();
	// A string, because Babel compiles an async function into calls that the page lacks.
	return locator.page().evaluate(`(async () => {
		const image = new Image();
		image.src = "data:image/png;base64,${image.toString("base64")}";
		await image.decode();
		const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
		context.drawImage(image, 0, 0);
		const { data } = context.getImageData(0, 0, image.width, image.height);
		const greenValues = data.filter((_, index) => index % 4 === 1);
		return greenValues.reduce((sum, value) => sum + value, 0) / greenValues.length;
	})()`);
}
