import type { KeyValueStorage } from "@/services/services";

/** JSON that ends in mid-value, as after an interrupted write. */
const CORRUPT_VALUE = '{"version":1,"';

export type FakeStorage = KeyValueStorage & {
	/** The stored values by key. */
	entries: Map<string, string>;
	/** While true, `getString` throws. */
	failsOnRead: boolean;
	/** While true, `setString` and `removeKey` throw and change nothing. */
	failsOnWrite: boolean;
	/** The number of successful `setString` and `removeKey` calls. */
	writeCount: number;
	/** Replaces every stored value with invalid JSON. */
	corruptValues: () => void;
};

export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
	const entries = new Map(Object.entries(initialEntries));

	function countWrite(key: string): void {
		if (storage.failsOnWrite) throw new Error(`Write of key "${key}" failed: failsOnWrite is set`);
		storage.writeCount += 1;
	}

	const storage: FakeStorage = {
		entries,
		failsOnRead: false,
		failsOnWrite: false,
		writeCount: 0,
		getString: (key) => {
			if (storage.failsOnRead) throw new Error(`Read of key "${key}" failed: failsOnRead is set`);
			return entries.get(key);
		},
		setString: (key, value) => {
			countWrite(key);
			entries.set(key, value);
		},
		removeKey: (key) => {
			countWrite(key);
			entries.delete(key);
		},
		eraseRemovedValues: () => {},
		corruptValues: () => {
			for (const key of entries.keys()) entries.set(key, CORRUPT_VALUE);
		},
	};
	return storage;
}
