import { once } from "node:events";
import { parseArgs } from "node:util";
import { spawnDevServer } from "@dev/browser/expoSubprocess";
import { assertValidPort } from "./assertValidPort";
import { CATALOG_OPTIONS, getCatalogDirectories } from "./catalog/catalogOptions";
import { writeCatalogAssets } from "./catalog/writeCatalogAssets";
import { runCommand } from "./runCommand";

runCommand(async () => {
	const { values } = parseArgs({
		options: { ...CATALOG_OPTIONS, port: { type: "string", default: "8081" } },
	});
	assertValidPort(values.port);
	writeCatalogAssets(getCatalogDirectories(values));
	const server = spawnDevServer(values.port, "inherit");
	// A signal that reaches only this process would otherwise leave the server running.
	for (const signal of ["SIGINT", "SIGTERM"] as const)
		process.on(signal, () => server.kill(signal));
	[process.exitCode] = await once(server, "exit");
});
