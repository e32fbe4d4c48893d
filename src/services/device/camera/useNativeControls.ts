import { type RefObject, useEffect, useRef } from "react";
import { Platform } from "react-native";
import type { CameraRef } from "react-native-vision-camera";
import { convertEvToAndroidBias, convertEvToIosBias } from "./exposure";
import type { CameraRun } from "./useCameraRun";

/**
 * Applies zoom, torch and exposure to the Camera that gets the returned ref, again for each run,
 * because Android resets them when the camera closes. The Camera's own props for them would send
 * a rejection to `onError`, where it cannot be told from a failure.
 */
export function useNativeControls(
	run: CameraRun | null,
	isTorchOn: boolean,
	exposureEv: number,
): RefObject<CameraRef | null> {
	const cameraRef = useRef<CameraRef>(null);

	useEffect(() => {
		if (run === null) return;
		cameraRef.current?.controller?.setZoom(run.deviceZoom).catch(ignoreRejection);
	}, [run]);

	useEffect(() => {
		const controller = cameraRef.current?.controller;
		if (!controller?.device.hasTorch) return;
		controller.setTorchMode(run !== null && isTorchOn ? "on" : "off").catch(ignoreRejection);
	}, [run, isTorchOn]);

	useEffect(() => {
		const controller = cameraRef.current?.controller;
		if (run === null || !controller?.device.supportsExposureBias) return;
		const convertEv = Platform.OS === "ios" ? convertEvToIosBias : convertEvToAndroidBias;
		controller.setExposureBias(convertEv(exposureEv, controller.device)).catch(ignoreRejection);
	}, [run, exposureEv]);

	return cameraRef;
}

/** Android rejects a call made before the camera is open, and one that a newer call supersedes. */
function ignoreRejection(): void {}
