import { joinDetails } from "@/components/ui/joinDetails";
import type { Vehicle } from "@/domain/catalog/types";
import { formatYearRange } from "./formatYearRange";

/** Returns, for example, "BMW 3 Series E46". */
export function formatVehicleName({ make, model, generation }: Vehicle): string {
	return joinDetails([make, model, generation], " ");
}

/** Returns, for example, "320d · 1998–2001". */
export function formatVehicleDetails({ engine, yearFrom, yearTo }: Vehicle): string {
	return joinDetails([engine, formatYearRange(yearFrom, yearTo)]);
}
