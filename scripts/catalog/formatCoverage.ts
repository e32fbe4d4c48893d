import { getSupportState } from "@/domain/catalog/toolSupport";
import {
	type Catalog,
	CONNECTION_MODES,
	type EcuUnit,
	SUPPORT_STATES,
	TOOLS,
} from "@/domain/catalog/types";

const LABEL_WIDTH = 22;
const CELL_WIDTH = 9;

/** Returns the unit count and the share of units for which each fact is known. */
export function formatCoverage(catalog: Catalog): string {
	const { meta, units, families, vehicles } = catalog;
	const formatShare = (predicate: (unit: EcuUnit) => boolean) =>
		`${((100 * units.filter(predicate).length) / units.length).toFixed(1)}%`;
	const hasVehicleModel = (unit: EcuUnit) =>
		unit.vehicleIndexes.some((index) => vehicles[index]?.model);
	const toolLines = TOOLS.flatMap((tool) =>
		CONNECTION_MODES.map((mode) => {
			const shares = SUPPORT_STATES.map((state) =>
				formatShare((unit) => getSupportState(catalog, unit, tool, mode) === state),
			);
			return formatLine(`${tool} ${mode}`, shares);
		}),
	);
	return [
		`Catalog ${meta.version} (${meta.builtAt}): ${units.length} units, ${families.length} families`,
		formatLine("With a vehicle model", [formatShare(hasVehicleModel)]),
		formatLine("With an OEM number", [formatShare((unit) => unit.oemNumbers.length > 0)]),
		formatLine("Tool mode", SUPPORT_STATES),
		...toolLines,
	].join("\n");
}

function formatLine(label: string, cells: readonly string[]): string {
	return label.padEnd(LABEL_WIDTH) + cells.map((cell) => cell.padStart(CELL_WIDTH)).join("");
}
