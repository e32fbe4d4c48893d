import { MAX_RECORD_COUNT } from "@/domain/history/retention";
import type { ScanRecord } from "@/domain/history/types";
import type { KeyValueStorage } from "@/services/services";
import { type HistoryEntry, readHistoryPage } from "./historyPage";
import { HISTORY_PAGE_KEYS } from "./storageFormat";

const MAX_PAGE_ENTRY_COUNT = Math.ceil(MAX_RECORD_COUNT / HISTORY_PAGE_KEYS.length);

/**
 * Keeps the records in unordered pages. A change to a record is one write of one page, so a killed
 * app leaves no partial change. A failed write throws before the copy in memory is updated.
 */
export function createHistoryStorage(storage: KeyValueStorage) {
	/** The pages that were read successfully. No other page is ever overwritten. */
	const pagesByKey = new Map<string, HistoryEntry[]>();
	const pendingPageKeys = [...HISTORY_PAGE_KEYS];
	/** The entries of all pages, newest first. null after a page was read or removed. */
	let sortedEntries: HistoryEntry[] | null = null;
	let maxSortKey = 0;

	function loadPage(pageKey: string) {
		const page = readHistoryPage(storage, pageKey);
		if (page === null) return;
		pagesByKey.set(pageKey, page);
		maxSortKey = Math.max(maxSortKey, ...page.map((entry) => entry.sortKey));
		sortedEntries = null;
	}

	/** Returns false when no page was left to read. */
	function loadNextPage(): boolean {
		const pageKey = pendingPageKeys.shift();
		if (pageKey !== undefined) loadPage(pageKey);
		return pageKey !== undefined;
	}

	/** Reads the pending pages, and again those whose read failed. */
	function loadMissingPages() {
		pendingPageKeys.length = 0;
		HISTORY_PAGE_KEYS.filter((pageKey) => !pagesByKey.has(pageKey)).forEach(loadPage);
	}

	function getEntries(): HistoryEntry[] {
		if (pendingPageKeys.length > 0) loadMissingPages();
		sortedEntries ??= [...pagesByKey.values()]
			.flat()
			.sort((left, right) => right.sortKey - left.sortKey);
		return sortedEntries;
	}

	/** Writes the page of `oldEntry`, or without `oldEntry` the first page that is not full. */
	function writeChange({
		oldEntry,
		newEntry,
	}: {
		oldEntry?: HistoryEntry;
		newEntry?: HistoryEntry;
	}) {
		const entries = getEntries();
		const target = [...pagesByKey].find(([, page]) =>
			oldEntry ? page.includes(oldEntry) : page.length < MAX_PAGE_ENTRY_COUNT,
		);
		if (!target) throw new Error(`All ${pagesByKey.size} readable history pages are full`);
		const [pageKey, page] = target;
		const nextPage = page.filter((entry) => entry !== oldEntry).concat(newEntry ?? []);
		storage.setString(pageKey, JSON.stringify(nextPage));
		pagesByKey.set(pageKey, nextPage);
		if (oldEntry) entries.splice(entries.indexOf(oldEntry), 1);
		if (newEntry) insertSorted(entries, newEntry);
	}

	/** In a full history, `newEntry` replaces the oldest entry. */
	function insertEntry(newEntry: HistoryEntry) {
		const entries = getEntries();
		const oldEntry = entries.length >= MAX_RECORD_COUNT ? entries.at(-1) : undefined;
		writeChange({ oldEntry, newEntry });
	}

	function appendRecord(record: ScanRecord) {
		loadMissingPages();
		// The timestamp orders the record after those of a page that is still unreadable.
		maxSortKey = Math.max(maxSortKey + 1, Date.parse(record.createdAt));
		insertEntry({ sortKey: maxSortKey, record });
	}

	function removeAllPages() {
		loadMissingPages();
		for (const pageKey of HISTORY_PAGE_KEYS) {
			storage.removeKey(pageKey);
			pagesByKey.set(pageKey, []);
			sortedEntries = null;
		}
		storage.eraseRemovedValues();
	}

	return {
		loadNextPage,
		listRecords: () => getEntries().map((entry) => entry.record),
		findEntry: (recordId: string) => getEntries().find((entry) => entry.record.id === recordId),
		appendRecord,
		insertEntry,
		replaceRecord: (oldEntry: HistoryEntry, record: ScanRecord) =>
			writeChange({ oldEntry, newEntry: { ...oldEntry, record } }),
		removeEntry: (oldEntry: HistoryEntry) => writeChange({ oldEntry }),
		removeAllPages,
	};
}

function insertSorted(entries: HistoryEntry[], newEntry: HistoryEntry) {
	const olderIndex = entries.findIndex((entry) => entry.sortKey < newEntry.sortKey);
	entries.splice(olderIndex === -1 ? entries.length : olderIndex, 0, newEntry);
}
