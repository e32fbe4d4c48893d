import type { Barcode } from "react-native-vision-camera-barcode-scanner";
import type { DetectedCode } from "@/domain/scan/types";
import {
	type FrameLayout,
	type FrameRegion,
	isPointInRegion,
	rotatePointUpright,
} from "./geometry";

/** The scanner reads the whole frame. Returns the text codes whose center is inside `region`. */
export function selectCodesInRegion(
	barcodes: Barcode[],
	region: FrameRegion,
	layout: FrameLayout,
	isIos: boolean,
): DetectedCode[] {
	"worklet";
	return barcodes.flatMap(({ format, rawValue, boundingBox: box }) => {
		const center = { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
		// ML Kit's coordinates are upright on Android, and in the buffer's orientation on iOS.
		const uprightCenter = isIos ? rotatePointUpright(center, layout) : center;
		const isSelected = rawValue && isPointInRegion(uprightCenter, region, layout);
		return isSelected ? [{ format, value: rawValue }] : [];
	});
}
