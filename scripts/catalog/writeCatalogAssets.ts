import { mkdirSync, renameSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { type CatalogDirectories, DEFAULT_ASSET_FILE, getSearchIndexFile } from "./catalogOptions";
import { readCatalogTables } from "./readCatalogTables";
import { type AssetTexts, serializeAssets } from "./serializeAssets";

/**
 * Validates the tables, writes the catalog and its search index, and returns their texts.
 * Throws one Error that lists every problem, and then leaves both files unchanged.
 */
export function writeCatalogAssets({
	outputFile = DEFAULT_ASSET_FILE,
	...directories
}: CatalogDirectories & { outputFile?: string } = {}): AssetTexts {
	assertValidOutputFile(outputFile);
	const assetTexts = serializeAssets(readCatalogTables(directories));
	mkdirSync(path.dirname(outputFile), { recursive: true });
	replaceFiles([
		{ file: outputFile, text: assetTexts.catalog },
		{ file: getSearchIndexFile(outputFile), text: assetTexts.searchIndex },
	]);
	return assetTexts;
}

function assertValidOutputFile(outputFile: string): void {
	if (/[/\\]$/.test(outputFile) || statSync(outputFile, { throwIfNoEntry: false })?.isDirectory()) {
		throw new Error(`--output "${outputFile}" is a directory, expected a file`);
	}
	if (path.extname(outputFile).toLowerCase() === ".csv") {
		throw new Error(`--output "${outputFile}" is named like a source table, but the asset is JSON`);
	}
}

/** Renames only after every write, so that a full disk cannot pair a catalog with an old index. */
function replaceFiles(outputs: readonly { file: string; text: string }[]): void {
	const getTemporaryFile = (file: string) => `${file}.${process.pid}.tmp`;
	try {
		for (const { file, text } of outputs) writeFileSync(getTemporaryFile(file), text);
		for (const { file } of outputs) renameSync(getTemporaryFile(file), file);
	} finally {
		for (const { file } of outputs) rmSync(getTemporaryFile(file), { force: true });
	}
}
