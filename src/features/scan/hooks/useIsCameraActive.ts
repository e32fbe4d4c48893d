import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { subscribeToAppState } from "@/services/subscribeToAppState";

function isAppInForeground(): boolean {
	return AppState.currentState !== "background";
}

/** Returns false under Result and sheets, on other tabs and in the background. */
export function useIsCameraActive(): boolean {
	const isFocused = useIsFocused();
	const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
	return isFocused && isInForeground;
}
