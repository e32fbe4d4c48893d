import type { ScanFrame } from "@/domain/scan/types";
import { createFrame } from "../fakes/frames";
import type { LabelScenario } from "../scenarios/types";

/** About the rate of text recognition on a phone. */
export const FRAME_INTERVAL_MS = 150;

/** The User Timing mark that is set once the app has handled the first frame of a camera run. */
export const FIRST_FRAME_MARK = "first-camera-frame";

export function getReplayFrame(
	{ frames, torchFrames = frames }: LabelScenario,
	frameIndex: number,
	isTorchOn: boolean,
): ScanFrame {
	const sequence = isTorchOn ? torchFrames : frames;
	return createFrame(sequence[frameIndex % sequence.length]);
}
