import type { TFunction } from "i18next";
import { describeEvidence } from "@/components/catalog/describeEvidence";
import { formatVehicleDetails, formatVehicleName } from "@/components/catalog/describeVehicle";
import { joinDetails } from "@/components/ui/joinDetails";
import { resolveToolSupport } from "@/domain/catalog/toolSupport";
import { type Catalog, CONNECTION_MODES, type ToolSupport } from "@/domain/catalog/types";
import type { RecordTarget } from "@/domain/history/resolveRecord";
import { formatSerial } from "@/domain/serial/serial";
import { createVehicleSection } from "./createVehicleSection";
import { getMatchCaution } from "./describeMatch";
import type { Result } from "./hooks/useResult";
import { listFacts } from "./listFacts";

const MAX_SHARED_VEHICLE_COUNT = 10;

/** Returns the result as plain text, with every caution. The user's note is private and omitted. */
export function formatShareText(t: TFunction, catalog: Catalog, result: Result): string {
	const { target, serial, record } = result;
	const paragraphs = [
		[
			joinDetails([
				serial && formatSerial(serial),
				record && t(`catalog.matchKinds.${record.matchKind}`),
			]),
			target.kind === "removed" ? t("catalog.removedUnit") : null,
			...listFacts(t, target).map(({ label, value }) => `${label}: ${value}`),
		],
		[getMatchCaution(t, result)],
		listToolLines(t, catalog, target),
		listVehicleLines(t, catalog, target),
		[t("result.shareFooter", { version: catalog.meta.version })],
	];
	return joinDetails(
		paragraphs.map((lines) => joinDetails(lines, "\n")),
		"\n\n",
	);
}

function listToolLines(t: TFunction, catalog: Catalog, target: RecordTarget): string[] {
	if (!("family" in target)) return [];
	const { id: familyId, caution } = target.family;
	const serial = target.kind === "unit" ? target.unit.serial : undefined;
	const lines = resolveToolSupport(catalog, { familyId, serial }).map((support) =>
		formatToolSupport(t, support),
	);
	return caution === null ? lines : [...lines, t(`catalog.cautions.${caution}`)];
}

function formatToolSupport(t: TFunction, support: ToolSupport): string {
	const modes = CONNECTION_MODES.map(
		(mode) =>
			`${t(`catalog.modes.${mode}`)} ${t(`catalog.supportStates.${support.states[mode]}`).toLowerCase()}`,
	);
	return `${t(`catalog.tools.${support.tool}`)}: ${modes.join(", ")} (${describeEvidence(t, support)})`;
}

function listVehicleLines(t: TFunction, catalog: Catalog, target: RecordTarget): string[] {
	const { title, items: vehicles } = createVehicleSection(t, catalog, target);
	if (vehicles.length === 0) return [];
	const lines = vehicles
		.slice(0, MAX_SHARED_VEHICLE_COUNT)
		.map((vehicle) => joinDetails([formatVehicleName(vehicle), formatVehicleDetails(vehicle)]));
	const omittedCount = vehicles.length - lines.length;
	if (omittedCount > 0) lines.push(t("result.moreVehicles", { omittedCount }));
	return [`${title}:`, ...lines];
}
