import { mkdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { type CatalogDirectories, DEFAULT_ASSET_FILE } from "./catalogOptions";
import { readCatalogTables } from "./readCatalogTables";
import { serializeCatalog } from "./serializeCatalog";

/**
 * Validates the tables, writes the asset and returns its text.
 * Throws one Error that lists every problem, and then leaves `outputFile` unchanged.
 */
export function writeCatalogAsset({
	outputFile = DEFAULT_ASSET_FILE,
	...directories
}: CatalogDirectories & { outputFile?: string } = {}): string {
	if (path.extname(outputFile).toLowerCase() === ".csv") {
		throw new Error(
			`Output file ${outputFile} is named like a source table, but the asset is JSON`,
		);
	}
	const assetText = serializeCatalog(readCatalogTables(directories));
	writeFileAtomically(outputFile, assetText);
	return assetText;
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
