import { useEffect, useEffectEvent, useState } from "react";
import type { CameraPreviewProps, FrameSource } from "@/services/frameSource";
import { createFakeCamera, type FakeCamera, type FakeCameraOptions } from "../fakes/fakeCamera";
import type { LabelScenario } from "../scenarios/types";
import { CameraScene } from "./CameraScene";
import { FIRST_FRAME_MARK, FRAME_INTERVAL_MS, getReplayFrame } from "./replay";

/** A fake camera that draws the scenario's labels and replays its frames. */
export function createReplayCamera(
	scenario: LabelScenario,
	options?: FakeCameraOptions,
): FrameSource {
	const camera = createFakeCamera(options);
	return {
		...camera.frameSource,
		Preview: (props) => <ReplayPreview camera={camera} scenario={scenario} {...props} />,
	};
}

type ReplayPreviewProps = CameraPreviewProps & { camera: FakeCamera; scenario: LabelScenario };

function ReplayPreview({ camera, scenario, ...previewProps }: ReplayPreviewProps) {
	const { Preview } = camera.frameSource;
	const { isActive, isTorchOn, onStarted } = previewProps;
	const [hasStarted, setHasStarted] = useState(false);
	const emitFrame = useEffectEvent((frameIndex: number) => {
		camera.emitFrame(getReplayFrame(scenario, frameIndex, isTorchOn));
	});

	useEffect(() => {
		if (!isActive) return;
		let frameIndex = 0;
		emitFrame(frameIndex);
		performance.mark(FIRST_FRAME_MARK);
		const intervalId = setInterval(() => {
			frameIndex += 1;
			emitFrame(frameIndex);
		}, FRAME_INTERVAL_MS);
		return () => clearInterval(intervalId);
	}, [isActive]);

	function handleStarted() {
		setHasStarted(true);
		onStarted();
	}

	return (
		<>
			<Preview {...previewProps} onStarted={handleStarted} />
			{hasStarted && <CameraScene labels={scenario.labels} {...previewProps} />}
		</>
	);
}
