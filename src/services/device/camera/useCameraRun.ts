import { useMemo, useReducer } from "react";
import type { LensSource } from "./lenses";

/** A period in which one lens runs without a pause. Each period is a new object. */
export type CameraRun = Pick<LensSource, "device" | "deviceZoom"> & { restartCount: number };

/** Returns the current run, null while inactive, and a function that begins a new one. */
export function useCameraRun(
	isActive: boolean,
	{ device, deviceZoom }: LensSource,
): { run: CameraRun | null; restartRun: () => void } {
	const [restartCount, restartRun] = useReducer((count: number) => count + 1, 0);
	const run = useMemo(
		() => (isActive ? { device, deviceZoom, restartCount } : null),
		[isActive, device, deviceZoom, restartCount],
	);
	return { run, restartRun };
}
