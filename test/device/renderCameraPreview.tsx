import { act, render } from "@testing-library/react-native";
import { CameraPreview } from "@/services/device/camera/CameraPreview";
import type { CameraPreviewProps } from "@/services/frameSource";
import { native } from "./nativeModules";
import { FakeFrame, type Scene } from "./nativeRecognition";

export const FRAME_INTERVAL_MS = 50;

/** A 3:4 frame covers this preview at 600 × 800, so the region is x 20% to 80%, y 25% to 50%. */
const DEFAULT_PROPS = {
	isActive: true,
	mode: "auto",
	lens: "wide",
	isTorchOn: false,
	exposureEv: 0,
	previewSize: { width: 400, height: 800 },
	guideBox: { x: 20, y: 200, width: 360, height: 200 },
} as const;

/** Runs the worklet on one frame. Its calls to the JavaScript thread and its OCR job stay pending. */
export function processFrame(scene: Scene): FakeFrame {
	native.runtime.nowMs += FRAME_INTERVAL_MS;
	const isPlanar = native.frameOutputs.at(-1)?.pixelFormat === "yuv";
	// By default the text moves between frames, as under a handheld phone.
	const frame = new FakeFrame({ textOffset: native.runtime.nowMs, ...scene }, isPlanar);
	native.onFrame?.(frame);
	return frame;
}

export async function flushQueuedCalls(): Promise<void> {
	await act(async () => native.runtime.flushQueuedCalls());
}

/** Delivers frames of `scene`. Each OCR job finishes before the next frame. */
export async function deliverFrames(scene: Scene, frameCount: number): Promise<FakeFrame[]> {
	const frames: FakeFrame[] = [];
	while (frames.length < frameCount) {
		frames.push(processFrame(scene));
		native.textRecognizers.at(-1)?.finishJob();
		await flushQueuedCalls();
	}
	return frames;
}

async function waitUntilCameraOpens(): Promise<void> {
	await act(async () => {});
	await act(async () => native.session.openCamera());
}

export async function renderCameraPreview(overrides: Partial<CameraPreviewProps> = {}) {
	const listeners = { onFrame: jest.fn(), onStarted: jest.fn(), onFailure: jest.fn() };
	let props = { ...DEFAULT_PROPS, ...listeners, ...overrides };
	const { rerender } = render(<CameraPreview {...props} />);
	await waitUntilCameraOpens();

	return {
		...listeners,
		/** Returns the non-null values of one field of the emitted frames. */
		getEmitted: (field: "texts" | "codes" | "lowLight") =>
			listeners.onFrame.mock.calls.map(([frame]) => frame[field]).filter((value) => value !== null),
		updateProps: async (changes: Partial<CameraPreviewProps>) => {
			props = { ...props, ...changes };
			rerender(<CameraPreview {...props} />);
			await waitUntilCameraOpens();
		},
	};
}
