import { createStore } from "zustand/vanilla";
import type { KeyValueStorage } from "@/services/services";
import {
	DEFAULT_SETTINGS,
	readSettings,
	type Settings,
	writeSettings,
} from "./storage/settingsStorage";

export type SettingsState = {
	settings: Settings;
	/** A failed write leaves `settings` unchanged. */
	updateSettings: (changes: Partial<Settings>) => void;
};

type SettingsStoreOptions = { storage: KeyValueStorage; onWriteError: () => void };

export function createSettingsStore({ storage, onWriteError }: SettingsStoreOptions) {
	return createStore<SettingsState>()((set) => ({
		settings: readInitialSettings(storage),
		updateSettings: (changes) => {
			try {
				set({ settings: writeSettings(storage, changes) });
			} catch {
				onWriteError();
			}
		},
	}));
}

function readInitialSettings(storage: KeyValueStorage): Settings {
	try {
		return readSettings(storage);
	} catch {
		return DEFAULT_SETTINGS;
	}
}
