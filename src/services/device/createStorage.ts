import { createMMKV, type MMKV } from "react-native-mmkv";
import type { KeyValueStorage } from "@/services/services";

const FILLER_KEY = "filler";
/** The largest memory page of iOS and Android, and so the largest minimum size of an MMKV file. */
const MEMORY_PAGE_BYTES = 16_384;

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
		eraseRemovedValues: () => overwriteUnusedBytes(getInstance()),
	};
}

/**
 * `trim` moves the current values to the start of the file, but keeps old bytes after them: up to
 * `byteSize` of them, or to the end of the first page. A temporary value overwrites those.
 */
function overwriteUnusedBytes(instance: MMKV): void {
	instance.trim();
	instance.set(FILLER_KEY, " ".repeat(instance.byteSize + MEMORY_PAGE_BYTES));
	instance.remove(FILLER_KEY);
	instance.trim();
}
