import type { Catalog } from "@/domain/catalog/types";
import { normalizeSearchText, splitSearchTerms } from "@/domain/search/searchText";
import { hasEcuPrefix } from "@/domain/serial/serial";
import { parseTypedSerial } from "@/domain/serial/typedSerial";
import type { DayGroup } from "./groupRecordsByDay";
import type { ScanRecord } from "./types";

/** Searches the serials, model, family, note and raw text. Normalizes each record only once. */
export function createRecordSearch(catalog: Catalog) {
	// Records are immutable: an edit creates another object, and so another key.
	const searchTextsByRecord = new WeakMap<ScanRecord, string>();

	function indexRecord(record: ScanRecord): string {
		let searchText = searchTextsByRecord.get(record);
		if (searchText === undefined) {
			searchText = createSearchText(catalog, record);
			searchTextsByRecord.set(record, searchText);
		}
		return searchText;
	}

	/** Keeps the records that contain every term of `query`, and the groups that have any. */
	function filterGroups(groups: readonly DayGroup[], query: string): readonly DayGroup[] {
		const terms = listQueryTerms(query);
		if (terms.length === 0) return groups;
		const isMatch = (record: ScanRecord) => {
			const searchText = indexRecord(record);
			return terms.every((term) => searchText.includes(term));
		};
		return groups
			.map(({ dayStartMs, records }) => ({ dayStartMs, records: records.filter(isMatch) }))
			.filter((group) => group.records.length > 0);
	}

	return { indexRecord, filterGroups };
}

/** No term contains a space, so none matches across two fields. */
function createSearchText(catalog: Catalog, record: ScanRecord): string {
	const { matchedSerial, serialRead, familyId, note, rawText } = record;
	const unit = matchedSerial === null ? undefined : catalog.unitsBySerial.get(matchedSerial);
	return [matchedSerial, serialRead, unit?.model, unit?.familyId ?? familyId, note, rawText]
		.map((field) => normalizeSearchText(field ?? ""))
		.join(" ");
}

/** A complete serial is one term, so that "0 281 012 013" does not find 0281013012. */
function listQueryTerms(query: string): readonly string[] {
	const typedSerial = parseTypedSerial(query);
	return typedSerial.kind === "valid" && hasEcuPrefix(typedSerial.serial)
		? [normalizeSearchText(typedSerial.serial)]
		: splitSearchTerms(query);
}
