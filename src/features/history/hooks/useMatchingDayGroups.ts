import { useMemo } from "react";
import { type DayGroup, groupRecordsByDay } from "@/domain/history/groupRecordsByDay";
import { createRecordSearch } from "@/domain/history/recordSearch";
import { useCatalog } from "@/stores/CatalogContext";
import { useHistoryStore } from "@/stores/StoresContext";

export function useMatchingDayGroups(query: string): readonly DayGroup[] {
	const catalog = useCatalog();
	const records = useHistoryStore((state) => state.records);
	const search = useMemo(() => createRecordSearch(catalog), [catalog]);
	const dayGroups = useMemo(() => groupRecordsByDay(records), [records]);
	return useMemo(() => search.filterGroups(dayGroups, query), [search, dayGroups, query]);
}
