import { parseArgs } from "node:util";
import { CATALOG_OPTIONS } from "./catalog/catalogOptions";
import { writeCatalogAsset } from "./catalog/writeCatalogAsset";
import { runCommand } from "./runCommand";

runCommand(() => {
	const { values } = parseArgs({ options: { ...CATALOG_OPTIONS, output: { type: "string" } } });
	writeCatalogAsset({
		dataDirectory: values.data,
		includeDirectories: values.include,
		outputFile: values.output,
	});
});
