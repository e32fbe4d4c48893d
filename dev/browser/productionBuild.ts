import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { runSubprocess } from "@scripts/native/subprocess";
import { withTemporaryDirectory } from "@scripts/withTemporaryDirectory";
import { APP_PATH } from "../launchOptions";
import { createDevEntrySubprocess } from "./expoSubprocess";
import type { RunningServer } from "./startDevServer";

const CONTENT_TYPES: Record<string, string> = {
	".html": "text/html",
	".js": "text/javascript",
	".css": "text/css",
};

/** File contents by URL path. */
export type ProductionBuild = Map<string, Buffer | string>;

/** Bundles the development entry in production mode. The catalog asset must exist. */
export function exportProductionBuild({ isMinified = true } = {}): ProductionBuild {
	return withTemporaryDirectory((outputDirectory) => {
		const args = ["export", "--platform", "web", "--output-dir", outputDirectory];
		runSubprocess(createDevEntrySubprocess(isMinified ? args : [...args, "--no-minify"]));
		return readFiles(outputDirectory);
	});
}

function readFiles(directory: string): ProductionBuild {
	const build: ProductionBuild = new Map();
	for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
		const file = path.join(entry.parentPath, entry.name);
		const urlPath = `/${path.relative(directory, file).replaceAll(path.sep, "/")}`;
		if (entry.isFile()) build.set(urlPath, readFileSync(file));
	}
	return build;
}

/** Serves `build` on a free loopback port. */
export async function serveProductionBuild(build: ProductionBuild): Promise<RunningServer> {
	const server = createServer((request, response) => {
		const { pathname } = new URL(request.url ?? "/", "http://localhost");
		const urlPath = pathname === APP_PATH ? "/index.html" : pathname;
		const content = build.get(urlPath);
		response.writeHead(content === undefined ? 404 : 200, {
			"Content-Type": CONTENT_TYPES[path.extname(urlPath)] ?? "application/octet-stream",
		});
		response.end(content);
	}).listen(0, "localhost");
	await once(server, "listening");
	return {
		url: `http://localhost:${(server.address() as AddressInfo).port}`,
		stop: async () => {
			server.close().closeAllConnections();
			await once(server, "close");
		},
	};
}
