import {
	type FrameLayout,
	type FrameRegion,
	isPointInRegion,
	rotatePointUpright,
} from "./geometry";

const SAMPLES_PER_AXIS = 24;
/** Mean luma, 0 to 255. Two thresholds keep the hint from flickering. */
const LOW_LIGHT_START_LUMA = 50;
const LOW_LIGHT_END_LUMA = 65;

/** The Y plane of a YUV frame, or the only plane of an RGBA frame. */
type PixelPlane = { bytes: Uint8Array; bytesPerRow: number; isRgba: boolean };

function readLuma({ bytes, bytesPerRow, isRgba }: PixelPlane, x: number, y: number): number {
	"worklet";
	// The green channel, the second of four bytes, approximates luma.
	return bytes[y * bytesPerRow + (isRgba ? x * 4 + 1 : x)] ?? 0;
}

/** Returns the mean luma of a grid of pixels inside `region`, or null when it contains none. */
export function measureMeanLuma(
	plane: PixelPlane,
	region: FrameRegion,
	layout: FrameLayout,
): number | null {
	"worklet";
	let lumaSum = 0;
	let sampleCount = 0;
	for (let row = 0; row < SAMPLES_PER_AXIS; row++) {
		for (let column = 0; column < SAMPLES_PER_AXIS; column++) {
			const x = Math.floor(((column + 0.5) * layout.width) / SAMPLES_PER_AXIS);
			const y = Math.floor(((row + 0.5) * layout.height) / SAMPLES_PER_AXIS);
			if (!isPointInRegion(rotatePointUpright({ x, y }, layout), region, layout)) continue;
			lumaSum += readLuma(plane, x, y);
			sampleCount++;
		}
	}
	return sampleCount === 0 ? null : lumaSum / sampleCount;
}

export function isLowLight(meanLuma: number | null, wasLowLight: boolean): boolean {
	"worklet";
	return meanLuma !== null && meanLuma < (wasLowLight ? LOW_LIGHT_END_LUMA : LOW_LIGHT_START_LUMA);
}
