import { EventEmitter } from "node:events";
import type {
	CameraController,
	CameraDevice,
	CameraSessionConnection,
} from "react-native-vision-camera";

type Controls = Pick<CameraController, "zoom" | "torchMode" | "exposureBias">;
type FakeController = Pick<
	CameraController,
	"device" | "setZoom" | "setTorchMode" | "setExposureBias" | "dispose"
>;

const DEFAULT_CONTROLS: Controls = { zoom: 1, torchMode: "off", exposureBias: 0 };

/** Follows HybridCameraSession and HybridCameraController of VisionCamera. */
export class FakeCameraSession {
	readonly events = new EventEmitter();
	device?: CameraDevice;
	controls = DEFAULT_CONTROLS;
	isRunning = false;
	configureError?: Error;
	controlError?: Error;
	private isStartRequested = false;

	constructor(private readonly isAndroid: boolean) {}

	addOnStartedListener = this.createSubscriber("started");
	addOnErrorListener = this.createSubscriber("error");
	addOnInterruptionEndedListener = this.createSubscriber("interruptionEnded");

	async configure([connection]: CameraSessionConnection[]): Promise<FakeController[]> {
		if (connection === undefined) return [];
		if (this.configureError) throw this.configureError;
		this.device = connection.input as CameraDevice;
		this.controls = DEFAULT_CONTROLS;
		if (this.isAndroid) this.closeCamera();
		const controller: FakeController = {
			device: this.device,
			setZoom: (zoom) => this.setControls(controller, { zoom }),
			setTorchMode: (torchMode) => this.setControls(controller, { torchMode }),
			setExposureBias: (exposureBias) => this.setControls(controller, { exposureBias }),
			dispose: () => {},
		};
		return [controller];
	}

	async start(): Promise<void> {
		this.isStartRequested = true;
	}

	async stop(): Promise<void> {
		this.isStartRequested = false;
		this.closeCamera();
	}

	/** The hardware opens some time after `start`. */
	openCamera(): void {
		if (!this.isStartRequested || this.isRunning) return;
		this.isRunning = true;
		this.events.emit("started");
	}

	closeCamera(): void {
		this.isRunning = false;
		if (this.isAndroid) this.controls = DEFAULT_CONTROLS;
	}

	private async setControls(controller: FakeController, controls: Partial<Controls>) {
		if (this.controlError) throw this.controlError;
		if (this.isAndroid && !this.isRunning) throw new Error("Camera is not active.");
		if (controller.device === this.device) this.controls = { ...this.controls, ...controls };
	}

	private createSubscriber(eventName: string) {
		return (listener: () => void) => {
			this.events.on(eventName, listener);
			return { remove: () => this.events.off(eventName, listener) };
		};
	}
}
