import type { CameraDevice } from "react-native-vision-camera";

/** An iOS back camera, unless `overrides` says otherwise. */
export function createDevice(overrides: Partial<CameraDevice> = {}): CameraDevice {
	const device: Partial<CameraDevice> = {
		id: overrides.type ?? "wide-angle",
		type: "wide-angle",
		position: "back",
		minZoom: 1,
		hasTorch: true,
		supportsExposureBias: true,
		minExposureBias: -8,
		maxExposureBias: 8,
		physicalDevices: [],
		zoomLensSwitchFactors: [],
		...overrides,
	};
	return device as CameraDevice;
}

const ultraWide = createDevice({ type: "ultra-wide-angle" });
const wide = createDevice();
const tele = createDevice({ type: "telephoto" });

/** In both lists, the default back camera comes first. */
export const IOS_DEVICES = [
	wide,
	createDevice({ id: "front", position: "front" }),
	tele,
	ultraWide,
	createDevice({
		type: "dual-wide",
		physicalDevices: [ultraWide, wide],
		zoomLensSwitchFactors: [2],
	}),
	createDevice({
		type: "triple",
		physicalDevices: [ultraWide, wide, tele],
		zoomLensSwitchFactors: [2, 6],
	}),
];

export const ANDROID_DEVICES = [
	createDevice({
		type: "triple",
		minZoom: Math.fround(0.6),
		minExposureBias: -12,
		maxExposureBias: 12,
		physicalDevices: ["2", "3", "4"].map((id) => createDevice({ id, type: "unknown" })),
	}),
	createDevice({ id: "front", position: "front" }),
];
