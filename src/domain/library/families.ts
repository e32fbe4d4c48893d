import type { Catalog, EcuFamily } from "@/domain/catalog/types";

export function countFamilyUnits(catalog: Catalog, family: EcuFamily): number {
	return catalog.unitsByFamilyId.get(family.id)?.length ?? 0;
}

/** Returns every family, the largest first. Families of equal size stay sorted by id. */
export function listFamiliesByUnitCount(catalog: Catalog): EcuFamily[] {
	return [...catalog.families].sort(
		(left, right) => countFamilyUnits(catalog, right) - countFamilyUnits(catalog, left),
	);
}
