import type { Serial } from "@/domain/serial/serial";
import type { CatalogMeta, EcuFamily, EcuUnit, Source, ToolSupport, Vehicle } from "./types";

/** Change the number with every change to `CatalogAsset`, so that a stale asset is rejected. */
export const CATALOG_ASSET_FORMAT = "benchtag-catalog/3";

/** A table as one array per property, all of one length. */
export type Columns<Row> = { [Key in keyof Row]: Row[Key][] };

/** `oemNumber` is normalized, because normalizing at start-up would dominate the indexing time. */
export type OemIndexEntry = { oemNumber: string; unitIndex: number };

/** One distinct grid row, with the families and units to which it applies. */
export type ToolSupportGroup = {
	support: ToolSupport;
	familyIds: string[];
	serials: Serial[];
};

/**
 * The JSON file that the catalog build writes and `parseCatalog` reads.
 * The large tables are columns, which take half the size and parse time of row objects.
 */
export type CatalogAsset = {
	format: typeof CATALOG_ASSET_FORMAT;
	meta: CatalogMeta;
	sources: Source[];
	families: EcuFamily[];
	vehicles: Columns<Vehicle>;
	units: Columns<EcuUnit>;
	oemIndex: Columns<OemIndexEntry>;
	toolSupportGroups: ToolSupportGroup[];
};
