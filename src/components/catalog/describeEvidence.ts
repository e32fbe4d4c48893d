import type { TFunction } from "i18next";
import { joinDetails } from "@/components/ui/joinDetails";
import type { ToolSupport } from "@/domain/catalog/types";
import { formatYearRange } from "./formatYearRange";

/** Returns the evidence type with the years of its sources, such as "Maker's list 2026". */
export function describeEvidence(t: TFunction, { evidenceType, sources }: ToolSupport): string {
	if (evidenceType === null) return t("catalog.evidenceTypes.none");
	const years = sources
		.flatMap(({ date }) => (date === null ? [] : Number.parseInt(date, 10)))
		.sort();
	const yearRange = formatYearRange(years[0] ?? null, years.at(-1) ?? null);
	return joinDetails([t(`catalog.evidenceTypes.${evidenceType}`), yearRange], " ");
}
