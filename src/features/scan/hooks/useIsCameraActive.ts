import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(onChange: () => void) {
	const subscription = AppState.addEventListener("change", onChange);
	return () => subscription.remove();
}

function isAppInForeground(): boolean {
	return AppState.currentState !== "background";
}

/** Returns false under Result and sheets, on other tabs and in the background. */
export function useIsCameraActive(): boolean {
	const isFocused = useIsFocused();
	const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
	return isFocused && isInForeground;
}
