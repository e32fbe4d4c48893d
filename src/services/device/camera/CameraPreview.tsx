import { useKeepAwake } from "expo-keep-awake";
import { StyleSheet } from "react-native";
import { Camera, useCameraDevice, useCameraDevices } from "react-native-vision-camera";
import type { CameraPreviewProps } from "@/services/frameSource";
import { CameraErrorBoundary } from "./CameraErrorBoundary";
import { findLensSources, type LensSource } from "./lenses";
import { useCameraRun } from "./useCameraRun";
import { useNativeControls } from "./useNativeControls";
import { useRecognitionOutput } from "./useRecognitionOutput";

export function CameraPreview(props: CameraPreviewProps) {
	function reportFailure(error: Error) {
		// The screen shows no cause, so the system log is the only record of it.
		console.warn("Camera failure:", error);
		props.onFailure(error);
	}

	return (
		<CameraErrorBoundary onError={reportFailure}>
			<SelectedLensPreview {...props} onFailure={reportFailure} />
		</CameraErrorBoundary>
	);
}

function SelectedLensPreview(props: CameraPreviewProps) {
	const wideDevice = useCameraDevice("back");
	const devices = useCameraDevices();
	const source = findLensSources(wideDevice, devices).find(({ lens }) => lens === props.lens);
	// Devices that are still loading look like absent ones. The caller's start timeout covers both.
	return source === undefined ? null : <LensPreview {...props} source={source} />;
}

function LensPreview(props: CameraPreviewProps & { source: LensSource }) {
	const { source, isActive, isTorchOn, exposureEv, onFailure } = props;
	const { run, restartRun } = useCameraRun(isActive, source);
	const cameraRef = useNativeControls(run, isTorchOn, exposureEv);
	const frameOutput = useRecognitionOutput(run, props);

	function handleError(error: Error) {
		// The system may take the camera from an inactive app. The next activation opens it again.
		if (isActive) onFailure(error);
	}

	return (
		<>
			<Camera
				ref={cameraRef}
				style={StyleSheet.absoluteFill}
				device={source.device}
				isActive={isActive}
				outputs={[frameOutput]}
				// Without this, iOS prefers a format at least as large as the screen.
				constraints={[{ resolutionBias: frameOutput }]}
				// Frames stay aligned with the guide box when the phone is turned.
				orientationSource="interface"
				resizeMode="cover"
				// Android's default SurfaceView is not clipped by rounded corners.
				implementationMode="compatible"
				enableNativeTapToFocusGesture
				enableNativeZoomGesture
				// iOS changes the device of a running session without another `onStarted`.
				onConfigured={restartRun}
				onStarted={restartRun}
				onInterruptionEnded={restartRun}
				onError={handleError}
			/>
			{isActive && <KeepAwake />}
		</>
	);
}

function KeepAwake() {
	// Android rejects the release when its activity has been destroyed.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	return null;
}
