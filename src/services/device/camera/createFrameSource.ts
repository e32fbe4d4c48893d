import { VisionCamera } from "react-native-vision-camera";
import type { CameraPermission, FrameSource } from "@/services/frameSource";
import { CameraPreview } from "./CameraPreview";
import { findLensSources, getLensCapabilities } from "./lenses";

export function createFrameSource(): FrameSource {
	let wasRequestDenied = false;

	function getPermission(): CameraPermission {
		switch (VisionCamera.cameraPermissionStatus) {
			case "authorized":
				return "granted";
			case "denied":
				return "blocked";
			case "restricted":
				return "restricted";
			case "not-determined":
				// Android keeps this status after a denial for as long as it can ask again.
				return wasRequestDenied ? "denied" : "undetermined";
		}
	}

	return {
		getPermission,
		requestPermission: async () => {
			wasRequestDenied = !(await VisionCamera.requestCameraPermission());
			return getPermission();
		},
		// Neither platform needs the camera permission to list devices.
		listLenses: async () => {
			const factory = await VisionCamera.createDeviceFactory();
			const sources = findLensSources(factory.getDefaultCamera("back"), factory.cameraDevices);
			return sources.map(getLensCapabilities);
		},
		Preview: CameraPreview,
	};
}
