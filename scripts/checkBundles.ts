import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { CATALOG_OPTIONS } from "./catalog/catalogOptions";
import { writeCatalogAsset } from "./catalog/writeCatalogAsset";
import {
	type ExportedBundle,
	findBundleProblems,
	readExportedBundle,
} from "./native/exportedBundle";
import { createExpoSubprocess, runSubprocess } from "./native/subprocess";
import { runCommand } from "./runCommand";

/** The Hermes compiler's only Linux binary is for x64. */
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

function exportBundles(): ExportedBundle[] {
	const outputDirectory = mkdtempSync(path.join(tmpdir(), "benchtag-export-"));
	// As in Gradle's release build, the source map keeps debug information out of the bytecode.
	const args = ["export", "--source-maps", "--output-dir", outputDirectory];
	if (!HAS_HERMES_COMPILER) args.push("--no-bytecode");
	const subprocess = createExpoSubprocess("production", args);
	try {
		runSubprocess({ ...subprocess, variables: { ...subprocess.variables, EXPO_OFFLINE: "1" } });
		return [
			readExportedBundle(outputDirectory, "android"),
			readExportedBundle(outputDirectory, "ios"),
		];
	} finally {
		rmSync(outputDirectory, { recursive: true, force: true });
	}
}

runCommand(() => {
	const { data, include } = parseArgs({ options: CATALOG_OPTIONS }).values;
	const assetTexts = writeCatalogAsset({ dataDirectory: data, includeDirectories: include });
	const bundles = exportBundles();
	const format = HAS_HERMES_COMPILER ? "Hermes bytecode" : "JavaScript (no Hermes compiler here)";
	for (const { platform, byteCount } of bundles) {
		console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of ${format}`);
	}
	const problems = bundles.flatMap((bundle) => findBundleProblems(bundle, assetTexts));
	if (problems.length > 0) throw new Error(problems.join("\n"));
});
