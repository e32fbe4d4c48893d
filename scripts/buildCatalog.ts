import { parseArgs } from "node:util";
import { parseCatalog } from "@/domain/catalog/parseCatalog";
import { CATALOG_OPTIONS, getCatalogDirectories } from "./catalog/catalogOptions";
import { formatCoverage } from "./catalog/formatCoverage";
import { writeCatalogAssets } from "./catalog/writeCatalogAssets";
import { runCommand } from "./runCommand";

const USAGE =
	"Usage: npm run catalog:build -- [--data DIRECTORY] [--include DIRECTORY]... [--output FILE]";

runCommand(() => {
	const { values } = parseArgs({
		options: { ...CATALOG_OPTIONS, output: { type: "string" }, help: { type: "boolean" } },
	});
	if (values.help) return console.log(USAGE);

	const assetTexts = writeCatalogAssets({
		...getCatalogDirectories(values),
		outputFile: values.output,
	});
	console.log(formatCoverage(parseCatalog(assetTexts.catalog)));
});
