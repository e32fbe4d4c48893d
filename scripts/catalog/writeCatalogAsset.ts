import { mkdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { type CatalogDirectories, DEFAULT_ASSET_FILE, getSearchIndexFile } from "./catalogOptions";
import { readCatalogTables } from "./readCatalogTables";
import { type AssetTexts, serializeAssets } from "./serializeAssets";

/**
 * Validates the tables, writes the asset with its search index beside it, and returns their texts.
 * Throws one Error that lists every problem, and then leaves both files unchanged.
 */
export function writeCatalogAsset({
	outputFile = DEFAULT_ASSET_FILE,
	...directories
}: CatalogDirectories & { outputFile?: string } = {}): AssetTexts {
	if (path.extname(outputFile).toLowerCase() === ".csv") {
		throw new Error(
			`Output file ${outputFile} is named like a source table, but the asset is JSON`,
		);
	}
	const assetTexts = serializeAssets(readCatalogTables(directories));
	writeFileAtomically(outputFile, assetTexts.catalog);
	writeFileAtomically(getSearchIndexFile(outputFile), assetTexts.searchIndex);
	return assetTexts;
}

function writeFileAtomically(file: string, text: string): void {
	mkdirSync(path.dirname(file), { recursive: true });
	const temporaryFile = `${file}.${process.pid}.tmp`;
	try {
		writeFileSync(temporaryFile, text);
		renameSync(temporaryFile, file);
	} finally {
		rmSync(temporaryFile, { force: true });
	}
}
