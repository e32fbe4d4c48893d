import { useEffect } from "react";
import { Platform } from "react-native";
import type { FrameOutputOptions, PermissionStatus } from "react-native-vision-camera";
import { ANDROID_DEVICES, IOS_DEVICES } from "./cameraDevices";
import { FakeCameraSession } from "./nativeCamera";
import { FakeBarcodeScanner, type FakeFrame, FakeTextRecognizer } from "./nativeRecognition";
import { WorkletRuntime } from "./workletRuntime";

// Importing this module before the adapter replaces the native objects under it. The JavaScript of
// the camera, OCR and barcode libraries runs unchanged.

type FrameCallback = (frame: FakeFrame) => void;

function createNativeState(platform: "android" | "ios") {
	return {
		devices: platform === "android" ? ANDROID_DEVICES : IOS_DEVICES,
		permissionStatus: "not-determined" as PermissionStatus,
		statusAfterRequest: "authorized" as PermissionStatus,
		session: new FakeCameraSession(platform === "android"),
		barcodeScanner: new FakeBarcodeScanner(),
		textRecognizers: [] as FakeTextRecognizer[],
		frameOutputs: [] as FrameOutputOptions[],
		recognizerError: undefined as Error | undefined,
		keepAwakeCount: 0,
		runtime: new WorkletRuntime(),
		onFrame: undefined as FrameCallback | undefined,
	};
}

export const native = createNativeState("ios");

export function resetNativeState(platform: "android" | "ios"): void {
	Platform.OS = platform;
	Object.assign(native, createNativeState(platform));
}

/** The native factory returns new objects on each call. */
function copyDevices() {
	return native.devices.map((device) => ({ ...device }));
}

const deviceFactory = {
	get cameraDevices() {
		return copyDevices();
	},
	getDefaultCamera: (position: string) =>
		copyDevices().find((device) => device.position === position),
	addOnCameraDevicesChangedListener: () => ({ remove: () => {} }),
};

const cameraFactory = {
	get cameraPermissionStatus() {
		return native.permissionStatus;
	},
	requestCameraPermission: async () => {
		native.permissionStatus = native.statusAfterRequest;
		return native.permissionStatus === "authorized";
	},
	createDeviceFactory: async () => deviceFactory,
	createCameraSession: async () => native.session,
	createPreviewOutput: () => ({}),
	createFrameOutput: (options: FrameOutputOptions) => {
		native.frameOutputs.push(options);
		return { thread: {}, setOnFrameDroppedCallback: () => {} };
	},
	createOrientationManager: () => ({
		currentOrientation: "up",
		startOrientationUpdates: () => {},
		stopOrientationUpdates: () => {},
	}),
	createTapToFocusGestureController: () => ({ name: "tapToFocus" }),
	createZoomGestureController: () => ({ name: "zoom" }),
};

function createHybridObject(name: string): unknown {
	switch (name) {
		case "CameraFactory":
			return cameraFactory;
		case "FrameConverter":
			return {};
		case "BarcodeScannerFactory":
			return { createBarcodeScanner: () => native.barcodeScanner };
		case "TextRecognizer":
			if (native.recognizerError) throw native.recognizerError;
			native.textRecognizers.push(new FakeTextRecognizer());
			return native.textRecognizers.at(-1);
		default:
			throw new Error(`The app must not create the native object "${name}"`);
	}
}

jest.doMock("react-native-nitro-modules", () => ({
	NitroModules: { createHybridObject },
	getHostComponent: (name: string) => name,
	callback: (listener: unknown) => ({ f: listener }),
}));

jest.doMock("react-native-vision-camera-worklets", () => ({
	provider: {
		createAsyncRunner: undefined,
		createRuntimeForThread: () => ({
			setOnFrameCallback: (_output: unknown, onFrame: FrameCallback) => {
				native.onFrame = native.runtime.copyValue(onFrame);
			},
		}),
	},
}));

// The package's CommonJS build has a syntax error. Metro bundles this source file.
jest.doMock("react-native-vision-camera-ocr-plus", () =>
	jest.requireActual("react-native-vision-camera-ocr-plus/src/Camera.tsx"),
);

jest.doMock("expo-keep-awake", () => ({
	useKeepAwake: () =>
		useEffect(() => {
			native.keepAwakeCount++;
			return () => {
				native.keepAwakeCount--;
			};
		}, []),
}));
