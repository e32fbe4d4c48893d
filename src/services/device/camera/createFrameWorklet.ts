import type { Frame } from "react-native-vision-camera";
import { scheduleOnRN } from "react-native-worklets";
import type { ScanFrame } from "@/domain/scan/types";
import { getUprightSize } from "./geometry";
import {
	createRecognitionSession,
	type RecognitionOptions,
	recognizeFrame,
} from "./recognizeFrame";

/** A frame whose recognition throws is skipped. This many in a row are a failure. */
export const MAX_CONSECUTIVE_ERROR_COUNT = 60;

export type FrameWorklet = (frame: Frame) => void;

/** Each listener is called on the JavaScript thread. */
type FrameListeners = {
	/** Called for the first frame, and for a frame whose aspect ratio differs from the one before. */
	onAspectRatio: (frameAspectRatio: number) => void;
	onScanFrame: (frame: ScanFrame) => void;
	onPersistentError: (message: string) => void;
};

export function discardFrame(frame: Frame): void {
	"worklet";
	frame.dispose();
}

/**
 * Returns the worklet of one recognition session. It skips frames without `expectedAspectRatio`,
 * for which `options.region` was computed.
 */
export function createFrameWorklet(
	options: RecognitionOptions,
	expectedAspectRatio: number,
	{ onAspectRatio, onScanFrame, onPersistentError }: FrameListeners,
): FrameWorklet {
	// The frame thread gets its own copy of these objects once, and updates it from frame to frame.
	const session = createRecognitionSession(options);
	const state = { aspectRatio: 0, consecutiveErrorCount: 0 };

	return (frame) => {
		"worklet";
		try {
			const { width, height } = getUprightSize(frame);
			if (width / height !== state.aspectRatio) {
				state.aspectRatio = width / height;
				scheduleOnRN(onAspectRatio, state.aspectRatio);
			}
			if (state.aspectRatio !== expectedAspectRatio) return;

			const scanFrame = recognizeFrame(session, frame);
			state.consecutiveErrorCount = 0;
			if (scanFrame !== null) scheduleOnRN(onScanFrame, scanFrame);
		} catch (error) {
			state.consecutiveErrorCount++;
			if (state.consecutiveErrorCount === MAX_CONSECUTIVE_ERROR_COUNT) {
				scheduleOnRN(onPersistentError, String(error));
			}
		} finally {
			// The camera has a small buffer pool, and stalls when a frame is not returned to it.
			frame.dispose();
		}
	};
}
