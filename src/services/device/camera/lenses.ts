import type { CameraDevice, DeviceType } from "react-native-vision-camera";
import type { Lens } from "@/domain/scan/camera";
import type { LensCapabilities } from "@/services/frameSource";

/** The camera device, and the zoom on it, that give one lens. */
export type LensSource = Pick<LensCapabilities, "lens" | "zoomFactor"> & {
	device: CameraDevice;
	deviceZoom: number;
};

/** Returns the back lenses in LENSES order. `wideDevice` is the default back camera. */
export function findLensSources(
	wideDevice: CameraDevice | undefined,
	devices: CameraDevice[],
): LensSource[] {
	if (wideDevice === undefined) return [];
	const otherDevices = devices.filter(
		(device) => device.position === "back" && device.id !== wideDevice.id,
	);
	const sources: (LensSource | null)[] = [
		findZoomedOutSource(wideDevice) ??
			findSeparateSource("ultraWide", "ultra-wide-angle", otherDevices),
		{ lens: "wide", device: wideDevice, deviceZoom: 1, zoomFactor: 1 },
		findSeparateSource("tele", "telephoto", otherDevices),
	];
	return sources.filter((source) => source !== null);
}

export function getLensCapabilities({ lens, zoomFactor, device }: LensSource): LensCapabilities {
	return {
		lens,
		zoomFactor,
		hasTorch: device.hasTorch,
		supportsExposure: device.supportsExposureBias,
	};
}

/**
 * An Android logical camera switches to its ultra-wide lens below zoom 1. It does not report the
 * zoom of a tele lens. `minZoom` is 0 when unknown.
 */
function findZoomedOutSource(device: CameraDevice): LensSource | null {
	const zoomFactor = roundZoomFactor(device.minZoom);
	if (zoomFactor <= 0 || zoomFactor >= 1) return null;
	return { lens: "ultraWide", device, deviceZoom: device.minZoom, zoomFactor };
}

function findSeparateSource(
	lens: Lens,
	type: DeviceType,
	devices: CameraDevice[],
): LensSource | null {
	const device = devices.find((candidate) => candidate.type === type);
	if (device === undefined) return null;
	return { lens, device, deviceZoom: 1, zoomFactor: findZoomFactor(type, devices) };
}

/** An iOS virtual device lists its lenses from the widest, and the zoom at which each next starts. */
function findZoomFactor(type: DeviceType, devices: CameraDevice[]): number | null {
	for (const device of devices) {
		if (device.zoomLensSwitchFactors.length === 0) continue;
		const types = device.physicalDevices.map((physicalDevice) => physicalDevice.type);
		const zooms = [1, ...device.zoomLensSwitchFactors];
		const lensZoom = zooms[types.indexOf(type)];
		const wideZoom = zooms[types.indexOf("wide-angle")];
		if (lensZoom && wideZoom) return roundZoomFactor(lensZoom / wideZoom);
	}
	return null;
}

function roundZoomFactor(zoomFactor: number): number {
	return Math.round(zoomFactor * 10) / 10;
}
