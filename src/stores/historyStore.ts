import { createStore } from "zustand/vanilla";
import {
	findDuplicateRecord,
	hasBetterMatch,
	mergeDuplicateRecords,
} from "@/domain/history/retention";
import type { ScanRecord } from "@/domain/history/types";
import type { KeyValueStorage } from "@/services/services";
import type { HistoryEntry } from "./storage/historyPage";
import { createHistoryStorage } from "./storage/historyStorage";

export type HistoryState = {
	/** Newest first. The first access reads whatever `preloadNextPage` has not read yet. */
	readonly records: readonly ScanRecord[];
	/** Notes whose write failed, by record id. Kept in memory for another attempt. */
	unsavedNotes: Record<string, string | undefined>;
	/** Reads one stored page. Returns false when none was left. */
	preloadNextPage: () => boolean;
	/**
	 * Returns the id under which the scan is in the history: its own, or that of the record which
	 * it duplicates. A duplicate updates that record only if it has a better match.
	 * Returns null when the history is off or a new record's write failed.
	 */
	saveRecord: (record: ScanRecord) => string | null;
	/** Returns false for an unknown id or a failed write. */
	updateRecord: (id: string, changes: Partial<Omit<ScanRecord, "id">>) => boolean;
	/** As `updateRecord`, and keeps the note in `unsavedNotes` when it returns false. */
	saveNote: (id: string, note: string) => boolean;
	/** Returns the argument for `restoreRecord`, or null for an unknown id or a failed write. */
	deleteRecord: (id: string) => HistoryEntry | null;
	restoreRecord: (deletedEntry: HistoryEntry) => void;
	/** Returns false when a write failed. */
	clearRecords: () => boolean;
};

type HistoryStoreOptions = {
	storage: KeyValueStorage;
	onWriteError: () => void;
	/** Applies to new scans only. Existing records can always be edited and deleted. */
	isEnabled: () => boolean;
};

export function createHistoryStore({ storage, onWriteError, isEnabled }: HistoryStoreOptions) {
	const historyStorage = createHistoryStorage(storage);
	let initialRecords: ScanRecord[] | undefined;

	return createStore<HistoryState>()((set, get) => {
		/** Returns whether `write` succeeded. Either way, `records` then equals what is stored. */
		function commitWrite(write: () => void): boolean {
			try {
				write();
				return true;
			} catch {
				onWriteError();
				return false;
			} finally {
				set({ records: historyStorage.listRecords() });
			}
		}

		return {
			// A getter, so that start-up reads no record. The first `set` replaces it with a value.
			get records() {
				initialRecords ??= historyStorage.listRecords();
				return initialRecords;
			},
			unsavedNotes: {},
			preloadNextPage: historyStorage.loadNextPage,
			saveRecord: (record) => {
				if (!isEnabled()) return null;
				const duplicateRecord = findDuplicateRecord(get().records, record);
				if (!duplicateRecord)
					return commitWrite(() => historyStorage.appendRecord(record)) ? record.id : null;
				if (hasBetterMatch(record, duplicateRecord)) {
					get().updateRecord(duplicateRecord.id, mergeDuplicateRecords(duplicateRecord, record));
				}
				return duplicateRecord.id;
			},
			updateRecord: (id, changes) => {
				const entry = historyStorage.findEntry(id);
				if (!entry) return false;
				return commitWrite(() =>
					historyStorage.replaceRecord(entry, { ...entry.record, ...changes }),
				);
			},
			saveNote: (id, note) => {
				const isUnchanged = historyStorage.findEntry(id)?.record.note === note;
				const isSaved = isUnchanged || get().updateRecord(id, { note });
				set({ unsavedNotes: { ...get().unsavedNotes, [id]: isSaved ? undefined : note } });
				return isSaved;
			},
			deleteRecord: (id) => {
				const entry = historyStorage.findEntry(id);
				return entry && commitWrite(() => historyStorage.removeEntry(entry)) ? entry : null;
			},
			restoreRecord: (deletedEntry) => {
				commitWrite(() => historyStorage.insertEntry(deletedEntry));
			},
			clearRecords: () => commitWrite(historyStorage.removeAllPages),
		};
	});
}
