import { type RecordTarget, resolveRecord } from "@/domain/history/resolveRecord";
import type { ScanRecord } from "@/domain/history/types";
import type { Serial } from "@/domain/serial/serial";
import { useCatalog } from "@/stores/CatalogContext";
import { useHistoryStore, useLookupStore } from "@/stores/StoresContext";

export type ResultParams =
	/** The latest scanned or typed lookup. */
	| { source: "lookup" }
	| { source: "history"; recordId: string }
	| { source: "library"; serial: Serial };

export type Result = {
	target: RecordTarget;
	/** The matched serial, else the serial as read. null when none was read. */
	serial: Serial | null;
	/** null for a unit that was opened from the Library. */
	record: ScanRecord | null;
};

/** Resolves the route parameters against the current catalog and history. */
export function useResult(params: ResultParams): Result {
	const catalog = useCatalog();
	const lookupRecord = useLookupStore((state) => state.record);
	const historyRecords = useHistoryStore((state) => state.records);

	if (params.source === "library") {
		const target = resolveRecord(catalog, { matchedSerial: params.serial, familyId: null });
		return { target, serial: params.serial, record: null };
	}
	const record =
		params.source === "lookup"
			? lookupRecord
			: historyRecords.find(({ id }) => id === params.recordId);
	if (!record) throw new Error(`No scan record for params=${JSON.stringify(params)}`);
	return {
		target: resolveRecord(catalog, record),
		serial: record.matchedSerial ?? record.serialRead,
		record,
	};
}
