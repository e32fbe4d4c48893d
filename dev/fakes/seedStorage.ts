import type { ScanRecord } from "@/domain/history/types";
import type { KeyValueStorage } from "@/services/services";
import { createHistoryStore } from "@/stores/historyStore";
import { createSettingsStore, type SettingsState } from "@/stores/settingsStore";

export type StorageSeed = {
	settings?: Partial<SettingsState["settings"]>;
	/** Newest first. */
	records?: ScanRecord[];
};

function onWriteError(): never {
	throw new Error("seedStorage could not write to storage");
}

/** Writes through the app's own stores, so that the data always has the current format. */
export function seedStorage(storage: KeyValueStorage, { settings, records }: StorageSeed): void {
	if (settings) createSettingsStore({ storage, onWriteError }).getState().updateSettings(settings);
	if (records) {
		const history = createHistoryStore({ storage, onWriteError, isEnabled: () => true });
		for (const record of records.toReversed()) history.getState().saveRecord(record);
	}
}
