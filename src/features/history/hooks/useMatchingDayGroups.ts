import { useEffect, useMemo } from "react";
import { type DayGroup, groupRecordsByDay } from "@/domain/history/groupRecordsByDay";
import { createRecordSearch } from "@/domain/history/recordSearch";
import { useCatalog } from "@/stores/CatalogContext";
import { runInSlices } from "@/stores/runInSlices";
import { useHistoryStore } from "@/stores/StoresContext";

const INDEX_SLICE_RECORD_COUNT = 100;

export function useMatchingDayGroups(query: string): readonly DayGroup[] {
	const catalog = useCatalog();
	const records = useHistoryStore((state) => state.records);
	const search = useMemo(() => createRecordSearch(catalog), [catalog]);
	const dayGroups = useMemo(() => groupRecordsByDay(records), [records]);

	// Indexes in the background, so that the first keystroke does not pay for it.
	useEffect(() => {
		const pendingRecords = [...records];
		return runInSlices(() => {
			pendingRecords.splice(-INDEX_SLICE_RECORD_COUNT).forEach(search.indexRecord);
			return pendingRecords.length > 0;
		});
	}, [search, records]);

	return useMemo(() => search.filterGroups(dayGroups, query), [search, dayGroups, query]);
}
