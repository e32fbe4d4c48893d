import type { ParseKeys } from "i18next";
import type { Browser, BrowserContext, Locator, Page } from "playwright-core";
import { createI18n } from "@/i18n/createI18n";
import {
	APP_PATH,
	formatLaunchQuery,
	type LaunchOptions,
	PHONES,
	parseLaunchOptions,
} from "../launchOptions";

const ACTION_TIMEOUT_MS = 30_000;
const PAGE_LOAD_TIMEOUT_MS = 90_000;
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

type Role = Parameters<Page["getByRole"]>[0];
type DriverOptions = Partial<LaunchOptions> & {
	deviceScaleFactor?: number;
	/** The initial content of localStorage. */
	storageEntries?: Map<string, string>;
};

export type AppDriver = Awaited<ReturnType<typeof createAppDriver>>;

/** Opens a phone-sized page with its own localStorage. It finds controls by translation key. */
export async function createAppDriver(
	browser: Browser,
	serverUrl: string,
	{ deviceScaleFactor, storageEntries = new Map(), ...givenOptions }: DriverOptions = {},
) {
	const options = { ...parseLaunchOptions({}), ...givenOptions };
	const { width, height } = PHONES[options.size];
	const localStorage = [...storageEntries].map(([name, value]) => ({ name, value }));
	const context = await browser.newContext({
		baseURL: serverUrl,
		viewport: { width, height },
		deviceScaleFactor,
		storageState: { cookies: [], origins: [{ origin: new URL(serverUrl).origin, localStorage }] },
	});
	context.setDefaultTimeout(ACTION_TIMEOUT_MS);
	context.setDefaultNavigationTimeout(PAGE_LOAD_TIMEOUT_MS);
	const problems = await collectProblems(context);
	const page = await context.newPage();
	const { t } = createI18n(options.language);

	// The screens under a sheet stay in the document, before it.
	const getTopmost = (locator: Locator) => locator.filter({ visible: true }).last();
	const getControl = (role: Role, nameKey: ParseKeys) =>
		getTopmost(page.getByRole(role, { name: t(nameKey) }));
	const getText = (textKey: ParseKeys) => getTopmost(page.getByText(t(textKey), { exact: true }));
	/** Finds a row by catalog data in its name, such as a family or a make. */
	const getRow = (name: string | RegExp) => page.getByRole("button", { name }).first();

	return {
		page,
		t,
		/** Console errors, uncaught exceptions and requests to other hosts. */
		problems,
		getControl,
		getText,
		launchApp: async (scenario = "") => {
			await page.goto(APP_PATH + formatLaunchQuery({ ...options, scenario }));
		},
		waitForText: (textKey: ParseKeys) => getText(textKey).waitFor(),
		pressButton: (nameKey: ParseKeys) => getControl("button", nameKey).click(),
		openTab: (name: "scan" | "library" | "history" | "settings") =>
			getControl("tab", `common.tabs.${name}`).click(),
		selectOption: (nameKey: ParseKeys) => getControl("radio", nameKey).click(),
		enterSearch: (queryText: string) => getTopmost(page.getByRole("searchbox")).fill(queryText),
		getRow,
		/** A serial's accessible name spells out its characters. */
		getSerialRow: (serial: string) => getRow([...serial].join(" ")),
		close: () => context.close(),
	};
}

async function collectProblems(context: BrowserContext): Promise<string[]> {
	const problems: string[] = [];
	const isRemote = (url: URL) => !LOOPBACK_HOSTNAMES.includes(url.hostname);
	context.on("console", (message) => {
		if (message.type() === "error") problems.push(`Console error: ${message.text()}`);
	});
	context.on("weberror", (webError) => problems.push(`Page error: ${webError.error().stack}`));
	await context.route(isRemote, (route) => {
		problems.push(`Remote request: ${route.request().url()}`);
		return route.abort();
	});
	await context.routeWebSocket(isRemote, (webSocket) => {
		problems.push(`Remote WebSocket: ${webSocket.url()}`);
		return webSocket.close();
	});
	return problems;
}
