import type { TFunction } from "i18next";
import type { ToolSupport } from "@/domain/catalog/types";

/** Returns the evidence type with the year of its latest source, such as "Maker’s list 2026". */
export function describeEvidence(t: TFunction, { evidenceType, sources }: ToolSupport): string {
	const evidenceName = t(`catalog.evidenceTypes.${evidenceType ?? "none"}`);
	const years = sources.flatMap(({ date }) => (date === null ? [] : Number.parseInt(date, 10)));
	return years.length === 0 ? evidenceName : `${evidenceName} ${Math.max(...years)}`;
}
