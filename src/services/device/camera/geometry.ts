import type { Frame, Point } from "react-native-vision-camera";
import type { Rect, Size } from "@/services/frameSource";

/** A part of the upright frame, in percent of the frame's width and height. */
export type FrameRegion = { left: number; top: number; width: number; height: number };

/** The size and rotation of a pixel buffer, which is in the sensor's orientation. */
export type FrameLayout = Pick<Frame, "width" | "height" | "orientation">;

/**
 * Returns the part of the frame that the preview shows inside `guideBox`, in whole percent. The
 * preview centers the frame and scales it to cover `previewSize`.
 */
export function convertGuideBoxToRegion(
	guideBox: Rect,
	previewSize: Size,
	frameAspectRatio: number,
): FrameRegion {
	const frameWidth = Math.max(previewSize.width, previewSize.height * frameAspectRatio);
	if (frameWidth === 0) return { left: 0, top: 0, width: 0, height: 0 };
	const frameHeight = frameWidth / frameAspectRatio;
	const left = convertToPercent(guideBox.x, previewSize.width, frameWidth);
	const right = convertToPercent(guideBox.x + guideBox.width, previewSize.width, frameWidth);
	const top = convertToPercent(guideBox.y, previewSize.height, frameHeight);
	const bottom = convertToPercent(guideBox.y + guideBox.height, previewSize.height, frameHeight);
	return { left, top, width: right - left, height: bottom - top };
}

function convertToPercent(coordinate: number, previewLength: number, frameLength: number): number {
	const croppedLength = (frameLength - previewLength) / 2;
	const percent = Math.round((100 * (coordinate + croppedLength)) / frameLength);
	return Math.min(Math.max(percent, 0), 100);
}

export function getUprightSize({ width, height, orientation }: FrameLayout): Size {
	"worklet";
	const isSideways = orientation === "left" || orientation === "right";
	return isSideways ? { width: height, height: width } : { width, height };
}

/** Converts a pixel position in the buffer to one in the upright frame. */
export function rotatePointUpright({ x, y }: Point, layout: FrameLayout): Point {
	"worklet";
	switch (layout.orientation) {
		case "up":
			return { x, y };
		// The usual orientation of a back camera. A clockwise quarter turn makes it upright.
		case "left":
			return { x: layout.height - y, y: x };
		case "down":
			return { x: layout.width - x, y: layout.height - y };
		case "right":
			return { x: y, y: layout.width - x };
	}
}

export function isPointInRegion(
	uprightPoint: Point,
	region: FrameRegion,
	layout: FrameLayout,
): boolean {
	"worklet";
	const size = getUprightSize(layout);
	const x = (100 * uprightPoint.x) / size.width - region.left;
	const y = (100 * uprightPoint.y) / size.height - region.top;
	return x >= 0 && x <= region.width && y >= 0 && y <= region.height;
}
