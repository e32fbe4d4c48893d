import * as v from "valibot";
import { LENSES } from "@/domain/scan/camera";
import { SCAN_MODES } from "@/domain/scan/types";
import { LANGUAGES } from "@/i18n/languages";
import type { KeyValueStorage } from "@/services/services";
import { readJson, SETTINGS_KEY } from "./storageFormat";

export const APPEARANCE_SETTINGS = ["system", "light", "dark"] as const;
export const LANGUAGE_SETTINGS = ["system", ...LANGUAGES] as const;

/** Each fallback is the setting's default, and replaces only that missing or invalid value. */
const settingsSchema = v.object({
	defaultMode: v.fallback(v.picklist(SCAN_MODES), "auto"),
	defaultLens: v.fallback(v.picklist(LENSES), "wide"),
	haptics: v.fallback(v.boolean(), true),
	keepHistory: v.fallback(v.boolean(), true),
	appearance: v.fallback(v.picklist(APPEARANCE_SETTINGS), "system"),
	language: v.fallback(v.picklist(LANGUAGE_SETTINGS), "system"),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(settingsSchema);

/** Throws when the read fails. */
export function readSettings(storage: KeyValueStorage): Settings {
	return v.parse(v.fallback(settingsSchema, DEFAULT_SETTINGS), readJson(storage, SETTINGS_KEY));
}

/**
 * Merges `changes` into the stored settings and returns the result. It reads them again, so that
 * the defaults that stood in for a failed read never overwrite them.
 */
export function writeSettings(storage: KeyValueStorage, changes: Partial<Settings>): Settings {
	const settings = { ...readSettings(storage), ...changes };
	storage.setString(SETTINGS_KEY, JSON.stringify(settings));
	return settings;
}
