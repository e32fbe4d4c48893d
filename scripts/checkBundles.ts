import { parseArgs } from "node:util";
import { CATALOG_OPTIONS, getCatalogDirectories } from "./catalog/catalogOptions";
import { writeCatalogAssets } from "./catalog/writeCatalogAssets";
import {
	type ExportedBundle,
	findBundleProblems,
	readExportedBundle,
} from "./native/exportedBundle";
import { createExpoSubprocess, runSubprocess } from "./native/subprocess";
import { runCommand } from "./runCommand";
import { withTemporaryDirectory } from "./withTemporaryDirectory";

/** The Hermes compiler's only Linux binary is for x64. */
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

function exportBundles(outputDirectory: string): ExportedBundle[] {
	// As in Gradle's release build, the source map keeps debug information out of the bytecode.
	const args = ["export", "--source-maps", "--output-dir", outputDirectory];
	if (!HAS_HERMES_COMPILER) args.push("--no-bytecode");
	const subprocess = createExpoSubprocess("production", args);
	runSubprocess({ ...subprocess, variables: { ...subprocess.variables, EXPO_OFFLINE: "1" } });
	return [
		readExportedBundle(outputDirectory, "android"),
		readExportedBundle(outputDirectory, "ios"),
	];
}

runCommand(() => {
	const { values } = parseArgs({ options: CATALOG_OPTIONS });
	const assetTexts = writeCatalogAssets(getCatalogDirectories(values));
	const bundles = withTemporaryDirectory(exportBundles);
	const format = HAS_HERMES_COMPILER ? "Hermes bytecode" : "JavaScript (no Hermes compiler here)";
	for (const { platform, byteCount } of bundles) {
		console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of ${format}`);
	}
	const problems = bundles.flatMap((bundle) => findBundleProblems(bundle, assetTexts));
	if (problems.length > 0) throw new Error(problems.join("\n"));
});
