import { parseArgs } from "node:util";
import { createDevServerSubprocess } from "@dev/browser/expoSubprocess";
import { CATALOG_OPTIONS } from "./catalog/catalogOptions";
import { writeCatalogAsset } from "./catalog/writeCatalogAsset";
import { runSubprocess } from "./native/subprocess";
import { runCommand } from "./runCommand";

runCommand(() => {
	const { values } = parseArgs({
		options: { ...CATALOG_OPTIONS, port: { type: "string", default: "8081" } },
	});
	writeCatalogAsset({ dataDirectory: values.data, includeDirectories: values.include });
	runSubprocess(createDevServerSubprocess(values.port));
});
