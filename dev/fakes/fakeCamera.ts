import { useEffect, useEffectEvent } from "react";
import type { ScanFrame } from "@/domain/scan/types";
import type {
	CameraPermission,
	CameraPreviewProps,
	FrameSource,
	LensCapabilities,
} from "@/services/frameSource";

const TRIPLE_CAMERA_LENSES: LensCapabilities[] = [
	{ lens: "ultraWide", zoomFactor: 0.5, hasTorch: true, supportsExposure: true },
	{ lens: "wide", zoomFactor: 1, hasTorch: true, supportsExposure: true },
	{ lens: "tele", zoomFactor: 3, hasTorch: true, supportsExposure: true },
];

/** "fails" calls `onFailure`. "throws" raises an exception, which reaches the error boundary. */
type CameraStartBehavior = "starts" | "fails" | "neverStarts" | "throws";

export type FakeCameraOptions = {
	permission?: CameraPermission;
	/** The permission after the system dialog. */
	permissionAnswer?: CameraPermission;
	lenses?: LensCapabilities[];
	startBehavior?: CameraStartBehavior;
	/** The behavior of every start after the first. Defaults to `startBehavior`. */
	restartBehavior?: CameraStartBehavior;
};

export type FakeCamera = ReturnType<typeof createFakeCamera>;

/** A FrameSource whose Preview draws nothing, and the functions that control it. */
export function createFakeCamera({
	permission = "granted",
	permissionAnswer = "granted",
	lenses = TRIPLE_CAMERA_LENSES,
	startBehavior = "starts",
	restartBehavior = startBehavior,
}: FakeCameraOptions = {}) {
	let currentPermission = permission;
	let nextStartBehavior = startBehavior;
	let previewProps: CameraPreviewProps | null = null;
	let isRunning = false;

	function startCamera({ onStarted, onFailure }: CameraPreviewProps): void {
		const behavior = nextStartBehavior;
		nextStartBehavior = restartBehavior;
		const error = new Error(`The fake camera's start behavior is "${behavior}"`);
		if (behavior === "throws") throw error;
		if (behavior === "fails") onFailure(error);
		isRunning = behavior === "starts";
		if (isRunning) onStarted();
	}

	function Preview(props: CameraPreviewProps) {
		const handleActivation = useEffectEvent(() => startCamera(props));
		// As on a phone, a lens change restarts the camera.
		const activeLens = props.isActive ? props.lens : null;

		useEffect(() => {
			previewProps = props;
			return () => {
				previewProps = null;
			};
		}, [props]);

		useEffect(() => {
			if (activeLens === null) return;
			handleActivation();
			return () => {
				isRunning = false;
			};
		}, [activeLens]);

		return null;
	}

	const frameSource: FrameSource = {
		getPermission: () => currentPermission,
		requestPermission: async () => {
			const canShowDialog = currentPermission === "undetermined" || currentPermission === "denied";
			if (canShowDialog) currentPermission = permissionAnswer;
			return currentPermission;
		},
		listLenses: async () => lenses,
		Preview,
	};

	return {
		frameSource,
		/** Returns null while no Preview is mounted. */
		getPreviewProps: () => previewProps,
		/** Drops the frame unless the camera runs, and omits the part that the mode does not scan. */
		emitFrame: ({ texts, codes, lowLight }: ScanFrame): void => {
			if (!isRunning || previewProps === null) return;
			const { mode, onFrame } = previewProps;
			onFrame({
				texts: mode === "code" ? null : texts,
				codes: mode === "text" ? null : codes,
				lowLight,
			});
		},
		failCamera: (): void => {
			isRunning = false;
			previewProps?.onFailure(new Error("failCamera was called on the fake camera"));
		},
		setPermission: (nextPermission: CameraPermission): void => {
			currentPermission = nextPermission;
		},
	};
}
