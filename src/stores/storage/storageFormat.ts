import type { KeyValueStorage } from "@/services/services";

/**
 * Prefixes every key, so that this build neither reads nor overwrites the data of another format.
 * An incompatible schema change increments it and adds a migration here: see docs/storage.md.
 */
const FORMAT_VERSION = 1;

export const SETTINGS_KEY = `v${FORMAT_VERSION}.settings`;

export const HISTORY_PAGE_KEYS: readonly string[] = Array.from(
	{ length: 100 },
	(_, pageIndex) => `v${FORMAT_VERSION}.history.${pageIndex}`,
);

/** Returns undefined for a missing value or invalid JSON. Throws when the read itself fails. */
export function readJson(storage: KeyValueStorage, key: string): unknown {
	const text = storage.getString(key);
	if (text === undefined) return undefined;
	try {
		return JSON.parse(text);
	} catch {
		return undefined;
	}
}
