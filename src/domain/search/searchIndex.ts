import type { Catalog } from "@/domain/catalog/types";
import type { Make, VehicleModel } from "@/domain/library/makes";
import type { NameIndex } from "./nameIndex";
import type { NumberIndex } from "./numberIndex";

/** The JSON file that the catalog build writes beside the catalog. */
export type SearchIndexAsset = {
	unitCount: number;
	/** One row per family. */
	familyNames: NameIndex;
	/** As `familyNames`, with the makes that use the family. */
	familyAndMakeNames: NameIndex;
	makes: readonly Make[];
	makeNames: NameIndex;
	modelNames: NameIndex;
	/**
	 * A row holds the names of a unit's family and of one of its vehicles, so that the terms of a
	 * query cannot match different vehicles. Row N is unit N with its first vehicle, and the rows
	 * for all further vehicles follow.
	 */
	unitNames: NameIndex;
	/** The unit of each row of `unitNames` that follows the first `catalog.units.length` rows. */
	extraRowUnitIndexes: readonly number[];
	serials: NumberIndex;
	oemNumbers: NumberIndex;
	/** The Bosch type of each unit that has a hardware revision. */
	revisions: NumberIndex;
};

export type SearchIndex = SearchIndexAsset & {
	catalog: Catalog;
	/** The rows of `modelNames`. */
	models: readonly VehicleModel[];
};

export function parseSearchIndex(catalog: Catalog, assetText: string): SearchIndex {
	const asset: SearchIndexAsset = JSON.parse(assetText);
	if (asset.unitCount !== catalog.units.length) {
		throw new Error(
			`Search index has unitCount ${asset.unitCount}, expected ${catalog.units.length}`,
		);
	}
	return { ...asset, catalog, models: asset.makes.flatMap((make) => make.models) };
}
