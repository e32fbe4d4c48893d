import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { launchChromium } from "@dev/browser/launchChromium";
import { exportProductionBuild, serveProductionBuild } from "@dev/browser/productionBuild";
import type { RunningServer } from "@dev/browser/startDevServer";
import { APPEARANCES, parseLaunchOptions } from "@dev/launchOptions";
import type { Browser } from "playwright-core";
import { writeCatalogAssets } from "./catalog/writeCatalogAssets";
import { runCommand } from "./runCommand";
import { captureState } from "./screenshots/captureState";
import { RESULT_STATES } from "./screenshots/resultStates";
import { SCAN_STATES } from "./screenshots/scanStates";
import { TAB_STATES } from "./screenshots/tabStates";

const USAGE =
	"Usage: npm run screenshots -- OUTPUT_DIRECTORY [--size WIDTHxHEIGHT] [--language CODE] " +
	"[--font-scale NUMBER] [--appearance light|dark] [--filter PATTERN] [--url SERVER_URL]";

const STATES = [...SCAN_STATES, ...RESULT_STATES, ...TAB_STATES];

function parseCommandLine() {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: {
			size: { type: "string" },
			language: { type: "string" },
			"font-scale": { type: "string" },
			appearance: { type: "string" },
			filter: { type: "string", default: "" },
			url: { type: "string" },
		},
	});
	const [outputDirectory] = positionals;
	if (outputDirectory === undefined || positionals.length > 1) throw new Error(USAGE);
	const states = STATES.filter(({ name }) => new RegExp(values.filter).test(name));
	if (states.length === 0) {
		const names = STATES.map(({ name }) => name).join(", ");
		throw new Error(`--filter "${values.filter}" matches none of: ${names}`);
	}
	const launchOptions = parseLaunchOptions({ ...values, fontScale: values["font-scale"] });
	const appearances = values.appearance === undefined ? APPEARANCES : [launchOptions.appearance];
	return { outputDirectory, states, launchOptions, appearances, url: values.url };
}

async function startServer(url: string | undefined): Promise<RunningServer> {
	if (url !== undefined) return { url, stop: async () => {} };
	writeCatalogAssets();
	return serveProductionBuild(exportProductionBuild());
}

/** A state that cannot be reached is reported, and does not stop the others. */
async function writeScreenshots(
	browser: Browser,
	serverUrl: string,
	{ outputDirectory, states, launchOptions, appearances }: ReturnType<typeof parseCommandLine>,
): Promise<void> {
	mkdirSync(outputDirectory, { recursive: true });
	const failedFiles: string[] = [];
	for (const state of states) {
		const captures = appearances.map(async (appearance) => {
			const file = path.join(outputDirectory, `${state.name}-${appearance}.png`);
			try {
				const options = { ...launchOptions, appearance };
				writeFileSync(file, await captureState(browser, serverUrl, state, options));
				console.log(file);
			} catch (error) {
				failedFiles.push(file);
				console.error(`${file}: ${error}`);
			}
		});
		await Promise.all(captures);
	}
	if (failedFiles.length > 0) throw new Error(`Not written: ${failedFiles.join(", ")}`);
}

runCommand(async () => {
	const commandLine = parseCommandLine();
	const browser = await launchChromium();
	try {
		const server = await startServer(commandLine.url);
		await writeScreenshots(browser, server.url, commandLine).finally(server.stop);
	} finally {
		await browser.close();
	}
});
