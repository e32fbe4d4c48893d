import type { ParseKeys } from "i18next";
import { createStore } from "zustand/vanilla";

/** Holds translation keys, so that code outside React can show a toast. */
export type Toast = {
	messageKey: ParseKeys;
	isError?: boolean;
	action?: { labelKey: ParseKeys; onPress: () => void };
};

export type ToastState = {
	toast: Toast | null;
	/** Replaces the current toast. */
	showToast: (toast: Toast) => void;
	hideToast: () => void;
};

export function createToastStore() {
	return createStore<ToastState>()((set) => ({
		toast: null,
		showToast: (toast) => set({ toast }),
		hideToast: () => set({ toast: null }),
	}));
}
