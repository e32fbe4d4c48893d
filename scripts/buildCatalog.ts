import { parseArgs } from "node:util";
import { parseCatalog } from "@/domain/catalog/parseCatalog";
import { CATALOG_OPTIONS } from "./catalog/catalogOptions";
import { formatCoverage } from "./catalog/formatCoverage";
import { writeCatalogAsset } from "./catalog/writeCatalogAsset";
import { runCommand } from "./runCommand";

const USAGE =
	"Usage: npm run catalog:build -- [--data DIRECTORY] [--include DIRECTORY]... [--output FILE]";

runCommand(() => {
	const { values } = parseArgs({
		options: { ...CATALOG_OPTIONS, output: { type: "string" }, help: { type: "boolean" } },
	});
	if (values.help) return console.log(USAGE);

	const assetTexts = writeCatalogAsset({
		dataDirectory: values.data,
		includeDirectories: values.include,
		outputFile: values.output,
	});
	console.log(formatCoverage(parseCatalog(assetTexts.catalog)));
});
