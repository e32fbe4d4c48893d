import type { CameraOrientation, Frame, NativeBuffer } from "react-native-vision-camera";
import type { Barcode } from "react-native-vision-camera-barcode-scanner";
import type {
	RecognizedText,
	TextRecognitionConfig,
	TextRecognizer,
} from "react-native-vision-camera-ocr-plus";

/** What the camera sees. `textOffset` shifts the recognized text, in pixels. */
export type Scene = {
	lines?: string[];
	textOffset?: number;
	/** When set, any other `orientation` argument reads nothing, as on iOS. */
	legibleOrientation?: string;
	barcodes?: Pick<Barcode, "format" | "rawValue" | "boundingBox">[];
	luma?: number;
	frameHeight?: number;
};

const framesByPointer = new Map<bigint, FakeFrame>();
let lastPointer = 0n;

export class FakeFrame implements Pick<Frame, "width" | "height" | "getNativeBuffer" | "dispose"> {
	readonly width = 160;
	readonly height: number;
	readonly orientation: CameraOrientation = "left";
	disposeCount = 0;
	retainedBufferCount = 0;

	constructor(
		readonly scene: Scene,
		readonly isPlanar: boolean,
	) {
		this.height = scene.frameHeight ?? 120;
	}

	getPlanes() {
		const bytesPerRow = this.width * (this.isPlanar ? 1 : 4);
		const bytes = new Uint8Array(bytesPerRow * this.height).fill(this.scene.luma ?? 128);
		return [{ bytesPerRow, getPixelBuffer: () => bytes.buffer }];
	}

	getNativeBuffer(): NativeBuffer {
		const pointer = ++lastPointer;
		framesByPointer.set(pointer, this);
		this.retainedBufferCount++;
		const release = () => {
			framesByPointer.delete(pointer);
			this.retainedBufferCount--;
		};
		return { pointer, release };
	}

	dispose(): void {
		this.disposeCount++;
	}
}

/** Follows HybridTextRecognizer.kt and .swift: one job at a time, and a cache that is never cleared. */
export class FakeTextRecognizer implements Pick<TextRecognizer, "configure" | "scanFrame"> {
	config?: TextRecognitionConfig;
	readonly orientationArguments: string[] = [];
	private runningScene?: Scene;
	private lastResult?: RecognizedText;

	configure(config: TextRecognitionConfig): void {
		this.config = config;
	}

	scanFrame(pointer: bigint, orientation: string): RecognizedText | undefined {
		const frame = framesByPointer.get(pointer);
		if (frame === undefined) throw new Error(`pointer ${pointer} has been released`);
		this.orientationArguments.push(orientation);
		const { legibleOrientation = orientation } = frame.scene;
		this.runningScene ??= orientation === legibleOrientation ? frame.scene : {};
		return this.lastResult;
	}

	finishJob(): void {
		if (this.runningScene) this.lastResult = createRecognizedText(this.runningScene);
		this.runningScene = undefined;
	}
}

export class FakeBarcodeScanner {
	scanCount = 0;
	error?: Error;

	scanCodes(frame: FakeFrame) {
		if (this.error) throw this.error;
		this.scanCount++;
		return frame.scene.barcodes ?? [];
	}
}

export function createRecognizedText({ lines = [], textOffset: x = 0 }: Scene): RecognizedText {
	const frame = { boundingCenterX: x + 40, boundingCenterY: 5, width: 80, height: 10, x, y: 0 };
	const corners = [{ x, y: 0 }];
	const blocks = lines.map((text) => ({
		blockText: text,
		blockFrame: frame,
		blockCornerPoints: corners,
		lines: [
			{
				lineText: text,
				lineFrame: frame,
				lineCornerPoints: corners,
				lineLanguages: [],
				elements: [],
			},
		],
	}));
	return { resultText: lines.join("\n"), blocks };
}
