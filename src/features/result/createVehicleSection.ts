import type { TFunction } from "i18next";
import { createSection } from "@/components/ui/createSection";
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
	if (unitVehicles.length > 0) return createSection(t, t("result.vehicles"), unitVehicles);
	const familyVehicles = "family" in target ? listFamilyVehicles(catalog, target.family.id) : [];
	return createSection(t, t("result.familyVehicles"), familyVehicles);
}
