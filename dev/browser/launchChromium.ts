import { existsSync } from "node:fs";
import path from "node:path";
import { type Browser, chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

export function findChromium({ CHROMIUM_PATH, PATH = "" }: NodeJS.Dict<string>): string {
	if (CHROMIUM_PATH) {
		if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
		throw new Error(`CHROMIUM_PATH "${CHROMIUM_PATH}" does not exist`);
	}
	const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
		PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
	).find(existsSync);
	if (executablePath !== undefined) return executablePath;
	throw new Error(
		`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. ` +
			"Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.",
	);
}

/** Playwright's default arguments already turn off Chromium's background networking. */
export function launchChromium(): Promise<Browser> {
	return chromium.launch({
		executablePath: findChromium(process.env),
		args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"],
	});
}
