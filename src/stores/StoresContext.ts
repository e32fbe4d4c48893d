import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Stores } from "./createStores";
import type { HistoryState } from "./historyStore";
import type { LookupState } from "./lookupStore";
import type { ScanSessionState } from "./scanSessionStore";
import type { SearchIndexState } from "./searchIndexStore";
import type { SettingsState } from "./settingsStore";
import type { ToastState } from "./toastStore";

export const StoresContext = createContext<Stores | null>(null);

function useStores(): Stores {
	const stores = use(StoresContext);
	if (stores === null) throw new Error("A store hook was called outside StoresContext");
	return stores;
}

export function useSettingsStore<Value>(select: (state: SettingsState) => Value): Value {
	return useStore(useStores().settings, select);
}

export function useHistoryStore<Value>(select: (state: HistoryState) => Value): Value {
	return useStore(useStores().history, select);
}

export function useScanSessionStore<Value>(select: (state: ScanSessionState) => Value): Value {
	return useStore(useStores().scanSession, select);
}

export function useLookupStore<Value>(select: (state: LookupState) => Value): Value {
	return useStore(useStores().lookup, select);
}

export function useSearchIndexStore<Value>(select: (state: SearchIndexState) => Value): Value {
	return useStore(useStores().searchIndex, select);
}

export function useToastStore<Value>(select: (state: ToastState) => Value): Value {
	return useStore(useStores().toast, select);
}
