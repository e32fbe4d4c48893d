import path from "node:path";

export const DEFAULT_DATA_DIRECTORY = path.join(__dirname, "../../data");
/** Metro would inline a ".json" file into the bundle. It ships ".jsondb" as a file asset. */
export const DEFAULT_ASSET_FILE = path.join(__dirname, "../../assets/generated/catalog.jsondb");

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

/** `values` is the result of `parseArgs` with `CATALOG_OPTIONS`. */
export function getCatalogDirectories(values: {
	data?: string;
	include?: string[];
}): CatalogDirectories {
	return { dataDirectory: values.data, includeDirectories: values.include };
}
