import path from "node:path";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

export const DEFAULT_DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, "data");
/** Metro would inline a ".json" file into the bundle. It ships ".jsondb" as a file asset. */
export const DEFAULT_ASSET_FILE = path.join(PROJECT_DIRECTORY, "assets/generated/catalog.jsondb");

/** Returns "catalog_search.jsondb" for "catalog.jsondb", in the same directory. */
export function getSearchIndexFile(assetFile: string): string {
	const { dir, name, ext } = path.parse(assetFile);
	return path.join(dir, `${name}_search${ext}`);
}

/** The `parseArgs` options of every command that builds the catalog. */
export const CATALOG_OPTIONS = {
	data: { type: "string" },
	include: { type: "string", multiple: true },
} as const;

export type CatalogDirectories = {
	/** Holds every table. */
	dataDirectory?: string;
	/** Each holds a subset of the tables. A later directory takes precedence. */
	includeDirectories?: readonly string[];
};
