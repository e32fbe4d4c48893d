import * as v from "valibot";
import { MATCH_KINDS, type ScanRecord } from "@/domain/history/types";
import { LENSES } from "@/domain/scan/camera";
import { SCAN_SOURCES } from "@/domain/scan/types";
import type { KeyValueStorage } from "@/services/services";
import { readJson } from "./storageFormat";

/** `sortKey` increases with each save, also when the clock is set back. */
export type HistoryEntry = { sortKey: number; record: ScanRecord };

const entrySchema: v.GenericSchema<HistoryEntry> = v.object({
	sortKey: v.number(),
	record: v.object({
		id: v.string(),
		createdAt: v.pipe(
			v.string(),
			v.check((text) => !Number.isNaN(Date.parse(text))),
		),
		rawText: v.string(),
		serialRead: v.nullable(v.string()),
		matchedSerial: v.nullable(v.string()),
		familyId: v.nullable(v.string()),
		matchKind: v.picklist(MATCH_KINDS),
		isOemMatch: v.boolean(),
		isFamilyMatch: v.boolean(),
		source: v.picklist(SCAN_SOURCES),
		confidence: v.number(),
		lens: v.picklist(LENSES),
		exposureEv: v.number(),
		note: v.string(),
	}),
});

/** Returns the valid entries of a page, or null when the read fails. A corrupt page is empty. */
export function readHistoryPage(storage: KeyValueStorage, pageKey: string): HistoryEntry[] | null {
	try {
		const page = readJson(storage, pageKey);
		return Array.isArray(page) ? page.filter((entry) => v.is(entrySchema, entry)) : [];
	} catch {
		return null;
	}
}
