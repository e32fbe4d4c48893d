import { createMMKV, type MMKV } from "react-native-mmkv";
import type { KeyValueStorage } from "@/services/services";

/** Stores in MMKV's default directory, which plugins/withoutBackup.ts excludes from backups. */
export function createStorage(): KeyValueStorage {
	let instance: MMKV | undefined;

	// Opened on first use, so that an error reaches the stores, which handle it, not the entry point.
	function getInstance(): MMKV {
		// Without a recoveryStrategy, one checksum error discards the whole file.
		instance ??= createMMKV({ id: "benchtag", recoveryStrategy: "recover-on-error" });
		return instance;
	}

	return {
		getString: (key) => getInstance().getString(key),
		setString: (key, value) => getInstance().set(key, value),
		removeKey: (key) => {
			getInstance().remove(key);
		},
	};
}
