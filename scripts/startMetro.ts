import { parseArgs } from "node:util";
import { CATALOG_OPTIONS } from "./catalog/catalogOptions";
import { writeCatalogAsset } from "./catalog/writeCatalogAsset";
import { createExpoSubprocess, runSubprocess } from "./native/subprocess";
import { runCommand } from "./runCommand";

runCommand(() => {
	const { values } = parseArgs({ options: { ...CATALOG_OPTIONS, port: { type: "string" } } });
	writeCatalogAsset({ dataDirectory: values.data, includeDirectories: values.include });
	const portArguments = values.port === undefined ? [] : ["--port", values.port];
	runSubprocess(createExpoSubprocess("development", ["start", "--dev-client", ...portArguments]));
});
