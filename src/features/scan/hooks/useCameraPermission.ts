import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "@/services/ServicesContext";

export function useCameraPermission() {
	const { frameSource } = useServices();
	const [permission, setPermission] = useState(frameSource.getPermission);

	// The user can change the permission in the system settings while the app is in the background.
	useEffect(() => {
		const subscription = AppState.addEventListener("change", (appState) => {
			if (appState === "active") setPermission(frameSource.getPermission());
		});
		return () => subscription.remove();
	}, [frameSource]);

	async function requestPermission() {
		setPermission(await frameSource.requestPermission());
	}

	return { permission, requestPermission };
}
