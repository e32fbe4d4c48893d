import { parseArgs } from "node:util";
import { assertValidPort } from "./assertValidPort";
import { CATALOG_OPTIONS, getCatalogDirectories } from "./catalog/catalogOptions";
import { writeCatalogAssets } from "./catalog/writeCatalogAssets";
import { createExpoSubprocess, runSubprocess } from "./native/subprocess";
import { runCommand } from "./runCommand";

runCommand(() => {
	const { values } = parseArgs({
		options: { ...CATALOG_OPTIONS, port: { type: "string", default: "8081" } },
	});
	assertValidPort(values.port);
	writeCatalogAssets(getCatalogDirectories(values));
	runSubprocess(
		createExpoSubprocess("development", ["start", "--dev-client", "--port", values.port]),
	);
});
