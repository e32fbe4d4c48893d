import type { CatalogMeta, EcuFamily, EcuUnit, Source, ToolSupport, Vehicle } from "./types";

/** Change the number with every change to `CatalogAsset`, so that a stale asset is rejected. */
export const CATALOG_ASSET_FORMAT = "benchtag-catalog/1";

/** One distinct grid row, with the families and units to which it applies. */
export type ToolSupportGroup = {
	support: ToolSupport;
	familyIds: string[];
	serials: string[];
};

/** The JSON file that the catalog build writes and `parseCatalog` reads. */
export type CatalogAsset = {
	format: typeof CATALOG_ASSET_FORMAT;
	meta: CatalogMeta;
	sources: Source[];
	families: EcuFamily[];
	vehicles: Vehicle[];
	units: EcuUnit[];
	toolSupportGroups: ToolSupportGroup[];
};
