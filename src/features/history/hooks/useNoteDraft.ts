import { useEffect, useEffectEvent, useState } from "react";
import { subscribeToAppState } from "@/services/subscribeToAppState";
import { useHistoryStore } from "@/stores/StoresContext";

/** Holds the typed note, and saves it on unmount and when the app leaves the foreground. */
export function useNoteDraft(recordId: string) {
	const savedNote = useHistoryStore(
		(state) => state.records.find(({ id }) => id === recordId)?.note,
	);
	const unsavedNote = useHistoryStore((state) => state.unsavedNotes[recordId]);
	const saveNote = useHistoryStore((state) => state.saveNote);
	const [draft, setDraft] = useState(unsavedNote ?? savedNote ?? "");

	/** Returns false when the write failed. */
	function saveDraft(): boolean {
		return saveNote(recordId, draft.trim());
	}

	const saveLatestDraft = useEffectEvent(saveDraft);
	useEffect(() => {
		const unsubscribe = subscribeToAppState(() => saveLatestDraft());
		return () => {
			unsubscribe();
			saveLatestDraft();
		};
	}, []);

	return { draft, setDraft, saveDraft, hasSaveFailed: unsavedNote !== undefined };
}
