import { createAppDriver } from "@dev/browser/appDriver";
import type { LaunchOptions } from "@dev/launchOptions";
import type { Browser, Page } from "playwright-core";
import type { ScreenState } from "./steps";

/** Longer than the app's transitions and its search debounce. */
const COMPARISON_INTERVAL_MS = 400;
const MAX_COMPARISON_COUNT = 20;

/** Keeps toasts and the camera's starting state on screen, however slow the machine is. */
const SUSPEND_LONG_TIMERS_SCRIPT = `{
	const setNativeTimeout = setTimeout;
	window.setTimeout = (callback, delayMs, ...args) =>
		delayMs >= 2000 ? 0 : setNativeTimeout(callback, delayMs, ...args);
}`;

/** Starts the app with empty storage, runs the state's steps and returns a PNG image. */
export async function captureState(
	browser: Browser,
	serverUrl: string,
	{ scenario, steps }: ScreenState,
	options: LaunchOptions,
): Promise<Buffer> {
	const app = await createAppDriver(browser, serverUrl, { ...options, deviceScaleFactor: 2 });
	try {
		await app.page.addInitScript(SUSPEND_LONG_TIMERS_SCRIPT);
		await app.launchApp(scenario);
		for (const runStep of steps) await runStep(app);
		return await captureStableImage(app.page);
	} finally {
		await app.close();
	}
}

async function captureStableImage(page: Page): Promise<Buffer> {
	let previousImage: Buffer | null = null;
	for (let count = 0; count < MAX_COMPARISON_COUNT; count++) {
		await page.waitForTimeout(COMPARISON_INTERVAL_MS);
		const image = await page.screenshot();
		if (previousImage?.equals(image)) return image;
		previousImage = image;
	}
	throw new Error(`The page still changes after ${MAX_COMPARISON_COUNT} screenshots`);
}
