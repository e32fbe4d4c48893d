import type { AppDriver } from "@dev/browser/appDriver";
import type { ParseKeys } from "i18next";
import type { Locator } from "playwright-core";

const SCROLL_STEP_PX = 300;
const SCROLL_INTERVAL_MS = 150;
const MAX_SCROLL_STEP_COUNT = 60;

type Step = (app: AppDriver) => Promise<unknown>;

export type ScreenState = {
	/** The start of the file name. */
	name: string;
	/** The `scenario` URL parameter. */
	scenario?: string;
	steps: Step[];
};

export function waitForText(textKey: ParseKeys): Step {
	return (app) => app.waitForText(textKey);
}

export function pressButton(nameKey: ParseKeys): Step {
	return (app) => app.pressButton(nameKey);
}

export function selectOption(nameKey: ParseKeys): Step {
	return (app) => app.selectOption(nameKey);
}

export function toggleSwitch(nameKey: ParseKeys): Step {
	return (app) => app.getControl("switch", nameKey).click();
}

export function openTab(name: Parameters<AppDriver["openTab"]>[0]): Step {
	return (app) => app.openTab(name);
}

export function enterSearch(queryText: string): Step {
	return (app) => app.enterSearch(queryText);
}

export function submitSerial(text: string): Step {
	return async (app) => {
		await app.page.getByRole("textbox").fill(text);
		await app.pressButton("catalog.serialForm.lookUp");
	};
}

export function waitForRow(name: RegExp): Step {
	return (app) => app.getRow(name).waitFor();
}

export function pressRow(name: RegExp): Step {
	return (app) => pressListItem(app, app.getRow(name));
}

export function pressSerialRow(serial: string): Step {
	return (app) => pressListItem(app, app.getSerialRow(serial));
}

export function scrollDown(distancePx: number): Step {
	return async ({ page }) => {
		const viewport = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
		await page.mouse.move(viewport.width / 2, viewport.height * 0.65);
		await page.mouse.wheel(0, distancePx);
	};
}

/** A virtualized list mounts an item only when it is near the viewport. */
export async function pressListItem(app: AppDriver, item: Locator): Promise<void> {
	for (let stepCount = 0; stepCount < MAX_SCROLL_STEP_COUNT; stepCount++) {
		await app.page.waitForTimeout(SCROLL_INTERVAL_MS);
		if (await item.isVisible()) break;
		await scrollDown(SCROLL_STEP_PX)(app);
	}
	await item.click();
}
