import { useEffect, useEffectEvent, useState } from "react";

export const CAMERA_START_TIMEOUT_MS = 8000;

/** Calls `onTimeout` when an activated camera does not start. Some failures report no error. */
export function useCameraStart(isActive: boolean, onTimeout: () => void) {
	const [hasStarted, setHasStarted] = useState(false);
	const reportTimeout = useEffectEvent(onTimeout);
	if (!isActive && hasStarted) setHasStarted(false);
	const isStarting = isActive && !hasStarted;

	useEffect(() => {
		if (!isStarting) return;
		const timeoutId = setTimeout(() => reportTimeout(), CAMERA_START_TIMEOUT_MS);
		return () => clearTimeout(timeoutId);
	}, [isStarting]);

	return { isStarting, reportStarted: () => setHasStarted(true) };
}
