import { getSupportState } from "@/domain/catalog/toolSupport";
import type { Catalog, ConnectionMode, EcuUnit, Tool } from "@/domain/catalog/types";

export type SupportedUnits = {
	/** The units whose state is "yes" or "likely", sorted by serial. */
	units: readonly EcuUnit[];
	/** The index into `Catalog.units` of each item of `units`. */
	unitIndexes: readonly number[];
	/** The number of units for which no source says either way. */
	unknownCount: number;
	/** The number of units for which a source rules the mode out. */
	unsupportedCount: number;
};

export function listSupportedUnits(
	catalog: Catalog,
	tool: Tool,
	mode: ConnectionMode,
): SupportedUnits {
	const units: EcuUnit[] = [];
	const unitIndexes: number[] = [];
	let unknownCount = 0;
	catalog.units.forEach((unit, unitIndex) => {
		const state = getSupportState(catalog, unit, tool, mode);
		if (state === "unknown") unknownCount++;
		if (state !== "yes" && state !== "likely") return;
		units.push(unit);
		unitIndexes.push(unitIndex);
	});
	const unsupportedCount = catalog.units.length - units.length - unknownCount;
	return { units, unitIndexes, unknownCount, unsupportedCount };
}
