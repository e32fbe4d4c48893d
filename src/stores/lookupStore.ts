import { createStore, type StoreApi } from "zustand/vanilla";
import type { Catalog } from "@/domain/catalog/types";
import { getCorrectedFields } from "@/domain/history/correction";
import { createRecordMatch, type FinalOutcome } from "@/domain/history/recordMatch";
import type { ScanRecord } from "@/domain/history/types";
import type { SuggestionsOutcome } from "@/domain/scan/types";
import type { Services } from "@/services/services";
import type { HistoryState } from "./historyStore";

type CameraSettings = Pick<ScanRecord, "lens" | "exposureEv">;

/** How a lookup started. A correction replaces its record, and the others add one. */
export type LookupOrigin =
	| { kind: "camera"; cameraSettings: CameraSettings }
	| { kind: "keyboard" }
	| { kind: "correction"; record: ScanRecord };

const KEYBOARD_CAMERA_SETTINGS: CameraSettings = { lens: "wide", exposureEv: 0 };

/** The latest scanned or typed lookup, which Suggestions and Result show. */
export type LookupState = {
	suggestions: { outcome: SuggestionsOutcome; origin: LookupOrigin } | null;
	/** Held here as well as in the history, because the history may be off. */
	record: ScanRecord | null;
	/** The text of the serial forms, by draft key. It outlives a form that closes before a result. */
	serialDrafts: Record<string, string | undefined>;
	setSerialDraft: (draftKey: string, text: string) => void;
	setSuggestions: (outcome: SuggestionsOutcome, origin: LookupOrigin) => void;
	/** Sets `record`, saves it to the history and discards `serialDrafts`. */
	recordOutcome: (catalog: Catalog, outcome: FinalOutcome, origin: LookupOrigin) => void;
};

type LookupStoreOptions = Pick<Services, "createId" | "getCurrentTime"> & {
	history: StoreApi<HistoryState>;
};

export function createLookupStore({ history, createId, getCurrentTime }: LookupStoreOptions) {
	return createStore<LookupState>()((set) => ({
		suggestions: null,
		record: null,
		serialDrafts: {},
		setSerialDraft: (draftKey, text) =>
			set((state) => ({ serialDrafts: { ...state.serialDrafts, [draftKey]: text } })),
		setSuggestions: (outcome, origin) => set({ suggestions: { outcome, origin } }),
		recordOutcome: (catalog, outcome, origin) => {
			const match = createRecordMatch(catalog, outcome);
			if (origin.kind === "correction") {
				const changes = getCorrectedFields(origin.record, match);
				if (changes) history.getState().updateRecord(origin.record.id, changes);
				set({ record: { ...origin.record, ...changes }, serialDrafts: {} });
				return;
			}
			const record = {
				...match,
				...(origin.kind === "camera" ? origin.cameraSettings : KEYBOARD_CAMERA_SETTINGS),
				id: createId(),
				createdAt: getCurrentTime().toISOString(),
				note: "",
			};
			// A duplicate adds no record. It takes the earlier record's id, so that a note goes there.
			const savedRecordId = history.getState().saveRecord(record);
			set({ record: { ...record, id: savedRecordId ?? record.id }, serialDrafts: {} });
		},
	}));
}
