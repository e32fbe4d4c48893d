import type { TFunction } from "i18next";
import type { ListSection } from "@/components/ui/flattenSections";
import type { Catalog, Vehicle } from "@/domain/catalog/types";
import { listFamilyVehicles, listUnitVehicles } from "@/domain/catalog/vehicles";
import type { RecordTarget } from "@/domain/history/resolveRecord";

/** Returns the unit's own vehicles, else those of its family under a title that says so. */
export function createVehicleSection(
	t: TFunction,
	catalog: Catalog,
	target: RecordTarget,
): ListSection<Vehicle> {
	const unitVehicles = target.kind === "unit" ? listUnitVehicles(catalog, target.unit) : [];
	if (unitVehicles.length > 0) return createSection(t("result.vehicles"), unitVehicles);
	const familyVehicles = "family" in target ? listFamilyVehicles(catalog, target.family.id) : [];
	return createSection(t("result.familyVehicles"), familyVehicles);
}

function createSection(title: string, vehicles: Vehicle[]): ListSection<Vehicle> {
	return { key: "vehicles", title, detail: String(vehicles.length), items: vehicles };
}
