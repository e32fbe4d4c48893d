import type { i18n as I18n } from "i18next";
import type { ListSection } from "@/components/ui/flattenSections";
import type { DayGroup } from "@/domain/history/groupRecordsByDay";
import type { ScanRecord } from "@/domain/history/types";
import { formatDay } from "@/i18n/dates";

export function createDaySections(
	i18n: I18n,
	dayGroups: readonly DayGroup[],
	currentDayStartMs: number,
): ListSection<ScanRecord>[] {
	return dayGroups.map(({ dayStartMs, records }) => ({
		key: String(dayStartMs),
		// A getter, because a history can span years and the list reads only the first titles.
		get title() {
			return formatDay(i18n, new Date(dayStartMs), new Date(currentDayStartMs));
		},
		items: records,
	}));
}
