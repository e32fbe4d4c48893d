import type { ComponentType } from "react";
import type { Lens } from "@/domain/scan/camera";
import type { ScanFrame, ScanMode } from "@/domain/scan/types";

export type CameraPermission =
	/** The system dialog has not been answered yet. */
	| "undetermined"
	| "granted"
	/** Denied, and the system dialog can be shown again (Android's first denial). */
	| "denied"
	/** Denied, and only the system settings can change it. */
	| "blocked"
	/** Forbidden by parental controls or device management. */
	| "restricted";

export type LensCapabilities = {
	lens: Lens;
	/** Magnification relative to the wide lens, such as 0.5. null when the device reports none. */
	zoomFactor: number | null;
	hasTorch: boolean;
	supportsExposure: boolean;
};

export type Size = { width: number; height: number };
export type Rect = Size & { x: number; y: number };

export type CameraPreviewProps = {
	/** false stops the camera and the torch, and lets the screen sleep. */
	isActive: boolean;
	mode: ScanMode;
	/** One of the lenses that `listLenses` returned. */
	lens: Lens;
	isTorchOn: boolean;
	exposureEv: number;
	/** The size of the preview, in points. */
	previewSize: Size;
	/** The region to recognize, in points from the preview's top left corner. */
	guideBox: Rect;
	onFrame: (frame: ScanFrame) => void;
	/** Called each time the camera starts running. */
	onStarted: () => void;
	/** Called when the camera cannot run. A rejected torch or exposure call is not a failure. */
	onFailure: (error: Error) => void;
};

/** The camera service. */
export type FrameSource = {
	getPermission: () => CameraPermission;
	/** Shows the system dialog and resolves with the resulting permission. */
	requestPermission: () => Promise<CameraPermission>;
	/** Resolves with the back lenses present, in LENSES order. Empty without a back camera. */
	listLenses: () => Promise<LensCapabilities[]>;
	/** Fills its parent, and handles tap to focus and pinch to zoom. */
	Preview: ComponentType<CameraPreviewProps>;
};
