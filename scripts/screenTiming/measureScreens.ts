import { writeFileSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { AppDriver } from "@dev/browser/appDriver";
import { FIRST_FRAME_MARK } from "@dev/camera/replay";
import type { CDPSession, Page } from "playwright-core";
import { PAGE_PROBE_SCRIPT } from "./pageProbe";
import { listTimedSteps, type TimedStep } from "./steps";

export const CPU_THROTTLING_RATE = 4;
const IDLE_SAMPLE_MS = 500;
const MAX_IDLE_SAMPLE_COUNT = 240;
/** The share of a sample that an idle main thread may spend in tasks. */
const MAX_IDLE_TASK_SHARE = 0.1;

export type StepTiming = {
	name: string;
	durationMs: number;
	/** From the input until the main thread is idle again. 0 when every task is under 50 ms. */
	longestTaskMs: number;
	/** Total main-thread time over the same period, which includes background work. */
	mainThreadMs: number;
};

type Interval = { startMs: number; endMs: number };

/** Starts the app and times each step. With `profileDirectory`, writes a CPU profile of each. */
export async function measureScreens(
	app: AppDriver,
	profileDirectory?: string,
): Promise<StepTiming[]> {
	const { page } = app;
	const session = await page.context().newCDPSession(page);
	await page.addInitScript(PAGE_PROBE_SCRIPT);
	await session.send("Performance.enable");
	await session.send("Profiler.enable");
	await session.send("Emulation.setCPUThrottlingRate", { rate: CPU_THROTTLING_RATE });

	async function measureStep(name: string, runStep: () => Promise<Interval>): Promise<StepTiming> {
		if (profileDirectory) await session.send("Profiler.start");
		const initialTaskMs = await getTotalTaskMs(session);
		const { startMs, endMs } = await runStep();
		const mainThreadMs = (await waitUntilIdle(session)) - initialTaskMs;
		if (profileDirectory) await writeProfile(session, profileDirectory, name);
		const longestTaskMs = await getLongestTaskMs(page, startMs);
		return { name, durationMs: endMs - startMs, longestTaskMs, mainThreadMs };
	}

	const timings = [await measureStep("Start-up to first camera frame", () => startApp(app))];
	for (const step of listTimedSteps(app)) {
		await step.prepare?.();
		await (step.key === undefined ? step.control.hover() : step.control.focus());
		await waitUntilIdle(session);
		timings.push(await measureStep(step.name, () => sendInput(page, step)));
	}
	const earlySearch = await prepareEarlySearch(app);
	timings.push(await measureStep(earlySearch.name, () => sendInput(page, earlySearch)));
	return timings;
}

/** Restarts the app, for a keystroke that is sent while the search index may still be loading. */
async function prepareEarlySearch(app: AppDriver): Promise<TimedStep> {
	await startApp(app);
	await app.openTab("library");
	const control = app.page.getByRole("searchbox");
	await control.focus();
	return { name: "Keystroke as the Library opens", control, key: "g", expectedText: "G" };
}

async function startApp({ page, launchApp }: AppDriver): Promise<Interval> {
	await launchApp();
	const markTime = await page.waitForFunction(
		(markName) => performance.getEntriesByName(markName)[0]?.startTime ?? 0,
		FIRST_FRAME_MARK,
		{ polling: IDLE_SAMPLE_MS },
	);
	return { startMs: 0, endMs: await markTime.jsonValue() };
}

/** The mouse is already over the step's control, or the control has the focus. */
async function sendInput(page: Page, { key, expectedText }: TimedStep): Promise<Interval> {
	// Wrapped in an object, so that `evaluateHandle` does not await the promise.
	const paint = await page.evaluateHandle(
		(text) => ({ timeMs: window.pageProbe.waitForPaint(text) }),
		expectedText,
	);
	if (key === undefined) {
		await page.mouse.down();
		await page.mouse.up();
	} else {
		await page.keyboard.press(key);
	}
	const endMs = await paint.evaluate(({ timeMs }) => timeMs);
	return { startMs: await page.evaluate(() => window.pageProbe.inputTimeMs), endMs };
}

async function getTotalTaskMs(session: CDPSession): Promise<number> {
	const { metrics } = await session.send("Performance.getMetrics");
	return 1000 * (metrics.find(({ name }) => name === "TaskDuration")?.value ?? 0);
}

/** Returns the total task time at the start of the first idle sample. */
async function waitUntilIdle(session: CDPSession): Promise<number> {
	for (let sampleCount = 0; sampleCount < MAX_IDLE_SAMPLE_COUNT; sampleCount++) {
		const totalTaskMs = await getTotalTaskMs(session);
		await sleep(IDLE_SAMPLE_MS);
		const sampleTaskMs = (await getTotalTaskMs(session)) - totalTaskMs;
		if (sampleTaskMs < IDLE_SAMPLE_MS * MAX_IDLE_TASK_SHARE) return totalTaskMs;
	}
	throw new Error(`The main thread is still busy after ${MAX_IDLE_SAMPLE_COUNT} samples`);
}

async function getLongestTaskMs(page: Page, startMs: number): Promise<number> {
	const longTasks = await page.evaluate(() => window.pageProbe.longTasks);
	const stepTasks = longTasks.filter((task) => task.startTime + task.duration > startMs);
	return Math.max(0, ...stepTasks.map((task) => task.duration));
}

async function writeProfile(session: CDPSession, directory: string, stepName: string) {
	const { profile } = await session.send("Profiler.stop");
	const fileName = `${stepName.toLowerCase().match(/\w+/g)?.join("-")}.cpuprofile`;
	writeFileSync(path.join(directory, fileName), JSON.stringify(profile));
}
