import { useHistoryStore, useToastStore } from "@/stores/StoresContext";

/** Returns a function that deletes the record, offers Undo, and returns whether it succeeded. */
export function useDeleteRecord(recordId: string): () => boolean {
	const deleteRecord = useHistoryStore((state) => state.deleteRecord);
	const restoreRecord = useHistoryStore((state) => state.restoreRecord);
	const showToast = useToastStore((state) => state.showToast);

	return () => {
		const deletedEntry = deleteRecord(recordId);
		if (deletedEntry === null) return false;
		showToast({
			messageKey: "history.deleted",
			action: { labelKey: "history.undo", onPress: () => restoreRecord(deletedEntry) },
		});
		return true;
	};
}
