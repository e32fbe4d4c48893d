import { useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { type CameraFrameOutput, useFrameOutput } from "react-native-vision-camera";
import type { CameraPreviewProps } from "@/services/frameSource";
import { createFrameWorklet, discardFrame, type FrameWorklet } from "./createFrameWorklet";
import { convertGuideBoxToRegion } from "./geometry";
import type { CameraRun } from "./useCameraRun";
import { useRecognitionOptions } from "./useRecognitionOptions";

/**
 * 4:3 is the default of Android's preview stream, so both streams have the same field of view.
 * The size is a compromise: narrow bars need pixels, and Android copies each frame for OCR.
 */
const TARGET_RESOLUTION = { width: 1200, height: 1600 };

/**
 * Returns the camera output that recognizes frames during `run` and reports them to `props`. A new
 * run, mode or region starts a new recognition session, which emits nothing of the previous one.
 */
export function useRecognitionOutput(
	run: CameraRun | null,
	props: CameraPreviewProps,
): CameraFrameOutput {
	const [aspectRatio, setAspectRatio] = useState(
		TARGET_RESOLUTION.width / TARGET_RESOLUTION.height,
	);
	const [worklet, setWorklet] = useState<FrameWorklet>(() => discardFrame);
	const startedRunRef = useRef<CameraRun | null>(null);
	const region = convertGuideBoxToRegion(props.guideBox, props.previewSize, aspectRatio);
	const options = useRecognitionOptions(props.mode, region);
	const emitFrame = useEffectEvent(props.onFrame);
	const emitStarted = useEffectEvent(props.onStarted);
	const emitFailure = useEffectEvent(props.onFailure);

	// A layout effect ends a session in the same commit as the change of props.
	useLayoutEffect(() => {
		// Given an empty region, the recognizer would read the whole frame.
		if (run === null || options.region.width === 0 || options.region.height === 0) return;
		// Calls from the frame thread may still be queued when the session ends.
		let isCurrentSession = true;
		const sessionWorklet = createFrameWorklet(options, aspectRatio, {
			onAspectRatio: (frameAspectRatio) => {
				if (!isCurrentSession) return;
				setAspectRatio(frameAspectRatio);
				// A frame proves the start. The native event also fires for a camera that delivers none.
				if (startedRunRef.current !== run) emitStarted();
				startedRunRef.current = run;
			},
			onScanFrame: (frame) => {
				if (isCurrentSession) emitFrame(frame);
			},
			onPersistentError: (message) => {
				if (isCurrentSession) emitFailure(new Error(`Frame recognition keeps failing: ${message}`));
			},
		});
		setWorklet(() => sessionWorklet);
		return () => {
			isCurrentSession = false;
			setWorklet(() => discardFrame);
		};
	}, [run, options, aspectRatio]);

	return useFrameOutput({
		targetResolution: TARGET_RESOLUTION,
		// The OCR plugin copies an Android buffer as RGBA. iOS has planes to sample only in YUV.
		pixelFormat: options.isIos ? "yuv" : "rgb",
		onFrame: worklet,
		// Frames are dropped during each code scan. Without a listener, each one logs a warning.
		onFrameDropped: () => {},
	});
}
