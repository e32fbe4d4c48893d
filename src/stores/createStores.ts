import type { Services } from "@/services/services";
import { createHistoryStore } from "./historyStore";
import { createLookupStore } from "./lookupStore";
import { createScanSessionStore } from "./scanSessionStore";
import { createSearchIndexStore } from "./searchIndexStore";
import { createSettingsStore } from "./settingsStore";
import { createToastStore } from "./toastStore";

export function createStores({
	storage,
	createId,
	getCurrentTime,
	readSearchIndexAsset,
}: Services) {
	const toast = createToastStore();
	const onWriteError = () =>
		toast.getState().showToast({ messageKey: "common.writeFailed", isError: true });
	const settings = createSettingsStore({ storage, onWriteError });
	const history = createHistoryStore({
		storage,
		onWriteError,
		isEnabled: () => settings.getState().settings.keepHistory,
	});
	const lookup = createLookupStore({ history, createId, getCurrentTime });
	return {
		toast,
		settings,
		history,
		lookup,
		scanSession: createScanSessionStore(),
		searchIndex: createSearchIndexStore(readSearchIndexAsset),
	};
}

export type Stores = ReturnType<typeof createStores>;
