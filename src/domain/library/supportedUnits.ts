import { getSupportState } from "@/domain/catalog/toolSupport";
import type { Catalog, ConnectionMode, EcuUnit, Tool } from "@/domain/catalog/types";

export type SupportedUnits = {
	/** The units whose state is "yes" or "likely", sorted by serial. */
	units: readonly EcuUnit[];
	/** One value per item of `Catalog.units`: 1 if it is in `units`, else 0. */
	mask: Uint8Array;
	/** The number of units whose state is "unknown". */
	unknownCount: number;
	/** The number of units whose state is "no". */
	unsupportedCount: number;
};

export function listSupportedUnits(
	catalog: Catalog,
	tool: Tool,
	mode: ConnectionMode,
): SupportedUnits {
	const units: EcuUnit[] = [];
	const mask = new Uint8Array(catalog.units.length);
	let unknownCount = 0;
	catalog.units.forEach((unit, unitIndex) => {
		const state = getSupportState(catalog, unit, tool, mode);
		if (state === "unknown") unknownCount++;
		if (state !== "yes" && state !== "likely") return;
		units.push(unit);
		mask[unitIndex] = 1;
	});
	const unsupportedCount = catalog.units.length - units.length - unknownCount;
	return { units, mask, unknownCount, unsupportedCount };
}
