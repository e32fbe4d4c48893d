import { useEffect, useState } from "react";
import { useServices } from "@/services/ServicesContext";
import { subscribeToAppState } from "@/services/subscribeToAppState";

export function useCameraPermission() {
	const { frameSource } = useServices();
	const [permission, setPermission] = useState(frameSource.getPermission);

	// The user can change the permission in the system settings while the app is in the background.
	useEffect(
		() => subscribeToAppState(() => setPermission(frameSource.getPermission())),
		[frameSource],
	);

	async function requestPermission() {
		// Android rejects the request while it has no activity.
		setPermission(await frameSource.requestPermission().catch(frameSource.getPermission));
	}

	return { permission, requestPermission };
}
