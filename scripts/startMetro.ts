import { parseArgs } from "node:util";
import { CATALOG_OPTIONS, getCatalogDirectories } from "./catalog/catalogOptions";
import { writeCatalogAssets } from "./catalog/writeCatalogAssets";
import { createExpoSubprocess, runSubprocess } from "./native/subprocess";
import { runCommand } from "./runCommand";

runCommand(() => {
	const { values } = parseArgs({ options: { ...CATALOG_OPTIONS, port: { type: "string" } } });
	writeCatalogAssets(getCatalogDirectories(values));
	const portArguments = values.port === undefined ? [] : ["--port", values.port];
	runSubprocess(createExpoSubprocess("development", ["start", "--dev-client", ...portArguments]));
});
