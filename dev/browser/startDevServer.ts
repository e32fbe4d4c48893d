import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { writeCatalogAssets } from "@scripts/catalog/writeCatalogAssets";
import { spawnDevServer } from "./expoSubprocess";

/** Covers the first bundle with a cold Metro cache on a slow machine. */
export const SERVER_START_TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 250;

export type RunningServer = { url: string; stop: () => Promise<void> };

/** Starts the development entry on a free loopback port, and resolves once its bundle is built. */
export async function startDevServer(): Promise<RunningServer> {
	writeCatalogAssets();
	const port = await findFreePort();
	const url = `http://localhost:${port}`;
	const child = spawnDevServer(String(port), ["ignore", "pipe", "pipe"]);
	let output = "";
	for (const stream of [child.stdout, child.stderr]) {
		stream?.on("data", (chunk) => {
			output += chunk;
		});
	}
	const exitEvent = once(child, "exit");

	async function stop(): Promise<void> {
		child.kill();
		await exitEvent;
	}

	try {
		await waitForBundle(url, () => child.exitCode === null && child.signalCode === null);
	} catch (error) {
		await stop();
		throw new Error(`The dev server at ${url} did not start. ${error}\n${output}`);
	}
	return { url, stop };
}

async function findFreePort(): Promise<number> {
	const server = createServer().listen(0, "localhost");
	await once(server, "listening");
	const { port } = server.address() as AddressInfo;
	await once(server.close(), "close");
	return port;
}

async function waitForBundle(serverUrl: string, isServerRunning: () => boolean): Promise<void> {
	const signal = AbortSignal.timeout(SERVER_START_TIMEOUT_MS);
	while (isServerRunning()) {
		signal.throwIfAborted();
		// The connection is refused until the server listens.
		const response = await fetchBundle(serverUrl, signal).catch(() => null);
		if (response?.status === 200) return;
		if (response) throw new Error(`The bundle has status ${response.status}: ${response.body}`);
		await sleep(POLL_INTERVAL_MS);
	}
	throw new Error("The process exited.");
}

async function fetchBundle(serverUrl: string, signal: AbortSignal) {
	const html = await (await fetch(serverUrl, { signal })).text();
	const bundlePath = html.match(/<script src="([^"]+)"/)?.[1];
	if (bundlePath === undefined) return null;
	const response = await fetch(serverUrl + bundlePath, { signal });
	return { status: response.status, body: await response.text() };
}
