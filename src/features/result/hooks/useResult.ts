import type { EcuUnit } from "@/domain/catalog/types";
import { findConflictingFamilyId } from "@/domain/history/correction";
import { type RecordTarget, resolveRecord } from "@/domain/history/resolveRecord";
import { getRecordSerial } from "@/domain/history/retention";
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
	/** Absent for a unit that was opened from the Library. */
	record?: ScanRecord;
	/** The history's copy of `record`, which holds the note. Absent when it was not saved. */
	savedRecord?: ScanRecord;
	/**
	 * The unit that has `serial` although the record did not match it: the user rejected it in
	 * Suggestions, or a catalog update added it.
	 */
	unmatchedUnit?: EcuUnit;
	/** The family on the scanned label, if the unit that the user typed or selected has another. */
	conflictingFamilyId?: string;
};

/** Resolves the route parameters against the current catalog and history. */
export function useResult(params: ResultParams): Result {
	const catalog = useCatalog();
	const lookupRecord = useLookupStore((state) => state.record);
	const historyRecords = useHistoryStore((state) => state.records);

	if (params.source === "library") {
		const { serial } = params;
		return { target: resolveRecord(catalog, { matchedSerial: serial, familyId: null }), serial };
	}
	const recordId = params.source === "lookup" ? lookupRecord?.id : params.recordId;
	const savedRecord = historyRecords.find(({ id }) => id === recordId);
	const record = params.source === "lookup" ? lookupRecord : savedRecord;
	if (!record) throw new Error(`No scan record for params=${JSON.stringify(params)}`);

	const target = resolveRecord(catalog, record);
	const serial = getRecordSerial(record);
	const unmatchedUnit =
		serial !== null && target.kind !== "unit" ? catalog.unitsBySerial.get(serial) : undefined;
	// For an Exact match the scanner has compared the family over many frames. `rawText` is only one.
	const conflictingFamilyId =
		target.kind === "unit" && record.matchKind !== "exact"
			? findConflictingFamilyId(catalog, target.unit, record.rawText)
			: undefined;
	return { target, serial, record, savedRecord, unmatchedUnit, conflictingFamilyId };
}
