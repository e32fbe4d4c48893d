import type { Serial } from "@/domain/serial/serial";
import {
	type Catalog,
	type ConnectionMode,
	type EcuUnit,
	type SupportState,
	TOOLS,
	type Tool,
	type ToolSupport,
} from "./types";

/** A unit, or a family when `serial` is absent. */
type SupportSubject = { familyId: string; serial?: Serial | null };

/** Returns the tools grid: one row per tool, in `TOOLS` order. */
export function resolveToolSupport(catalog: Catalog, subject: SupportSubject): ToolSupport[] {
	return TOOLS.map((tool) => findToolSupport(catalog, subject, tool) ?? createUnknownSupport(tool));
}

/** Returns one cell of the grid. It allocates nothing, because filters call it for every unit. */
export function getSupportState(
	catalog: Catalog,
	unit: EcuUnit,
	tool: Tool,
	mode: ConnectionMode,
): SupportState {
	return findToolSupport(catalog, unit, tool)?.states[mode] ?? "unknown";
}

/** A serial's row replaces its family's row as a whole, including the modes it leaves unknown. */
function findToolSupport(
	catalog: Catalog,
	{ familyId, serial }: SupportSubject,
	tool: Tool,
): ToolSupport | undefined {
	const { bySerial, byFamilyId } = catalog.supportByTool[tool];
	return (serial ? bySerial.get(serial) : undefined) ?? byFamilyId.get(familyId);
}

function createUnknownSupport(tool: Tool): ToolSupport {
	return {
		tool,
		states: { obd: "unknown", bench: "unknown", boot: "unknown" },
		evidenceType: null,
		sources: [],
	};
}
