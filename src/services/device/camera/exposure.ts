import type { CameraDevice } from "react-native-vision-camera";
import { MAX_EXPOSURE_EV } from "@/domain/scan/camera";

type BiasRange = Pick<CameraDevice, "minExposureBias" | "maxExposureBias">;

/** iOS takes the bias in EV, and rejects a value outside the device's range. */
export function convertEvToIosBias(exposureEv: number, range: BiasRange): number {
	return Math.min(Math.max(exposureEv, range.minExposureBias), range.maxExposureBias);
}

/**
 * Android takes an integer compensation index. VisionCamera does not expose the EV of one step, so
 * the ends of the slider map to the ends of the device's range.
 */
export function convertEvToAndroidBias(exposureEv: number, range: BiasRange): number {
	const endIndex = exposureEv < 0 ? range.minExposureBias : range.maxExposureBias;
	return Math.round(endIndex * Math.min(Math.abs(exposureEv) / MAX_EXPOSURE_EV, 1));
}
