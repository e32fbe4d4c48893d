import type { KeyValueStorage } from "@/services/services";
import { createHistoryStorage } from "@/stores/storage/historyStorage";

/** Returns the persisted records, newest first. */
export function readStoredRecords(storage: KeyValueStorage) {
	return createHistoryStorage(storage).listRecords();
}
