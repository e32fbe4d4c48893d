import type { Frame } from "react-native-vision-camera";
import type { BarcodeScanner } from "react-native-vision-camera-barcode-scanner";
import type { TextRecognizer } from "react-native-vision-camera-ocr-plus";
import type { DetectedCode, ScanFrame, ScanMode } from "@/domain/scan/types";
import { selectCodesInRegion } from "./codes";
import type { FrameLayout, FrameRegion } from "./geometry";
import { isLowLight, measureMeanLuma } from "./lowLight";
import { createOcrResultState, type OcrResultState, takeNewLines } from "./ocrResults";
import {
	advanceOrientationSearch,
	createOrientationSearch,
	getOrientationHint,
	type OrientationSearch,
} from "./orientationSearch";

/** A code scan blocks the frame thread. These are the delays from its end to the next scan. */
const AUTO_MODE_CODE_SCAN_DELAY_MS = 300;
const CODE_MODE_CODE_SCAN_DELAY_MS = 100;
const LIGHT_SAMPLE_INTERVAL_MS = 500;

export type RecognitionOptions = {
	mode: ScanMode;
	region: FrameRegion;
	isIos: boolean;
	textRecognizer: TextRecognizer;
	barcodeScanner: BarcodeScanner;
};

/** The state of recognition over consecutive frames with the same options. */
type RecognitionSession = RecognitionOptions & {
	ocrResultState: OcrResultState;
	orientationSearch: OrientationSearch;
	nextCodeScanAtMs: number;
	nextLightSampleAtMs: number;
	lowLight: boolean;
};

export function createRecognitionSession(options: RecognitionOptions): RecognitionSession {
	return {
		...options,
		ocrResultState: createOcrResultState(),
		orientationSearch: createOrientationSearch(),
		nextCodeScanAtMs: 0,
		nextLightSampleAtMs: 0,
		lowLight: false,
	};
}

// Worklet declarations are not hoisted: each one has to precede its callers.

/** Each property read on a Frame is a native call, so loops work on this copy. */
function readLayout({ width, height, orientation }: Frame): FrameLayout {
	"worklet";
	return { width, height, orientation };
}

function updateLowLight(session: RecognitionSession, frame: Frame): void {
	"worklet";
	if (performance.now() < session.nextLightSampleAtMs) return;
	session.nextLightSampleAtMs = performance.now() + LIGHT_SAMPLE_INTERVAL_MS;
	const framePlane = frame.getPlanes()[0];
	if (framePlane === undefined) return;
	const plane = {
		bytes: new Uint8Array(framePlane.getPixelBuffer()),
		bytesPerRow: framePlane.bytesPerRow,
		isRgba: !frame.isPlanar,
	};
	const meanLuma = measureMeanLuma(plane, session.region, readLayout(frame));
	session.lowLight = isLowLight(meanLuma, session.lowLight);
}

function scanCodes(session: RecognitionSession, frame: Frame): DetectedCode[] | null {
	"worklet";
	if (performance.now() < session.nextCodeScanAtMs) return null;
	const barcodes = session.barcodeScanner.scanCodes(frame);
	const delayMs =
		session.mode === "code" ? CODE_MODE_CODE_SCAN_DELAY_MS : AUTO_MODE_CODE_SCAN_DELAY_MS;
	session.nextCodeScanAtMs = performance.now() + delayMs;
	return selectCodesInRegion(barcodes, session.region, readLayout(frame), session.isIos);
}

function scanText(session: RecognitionSession, frame: Frame): string[] | null {
	"worklet";
	const { isIos, orientationSearch } = session;
	// Android rotates the buffer by this argument. ML Kit there reads text at any angle.
	const orientation = isIos ? getOrientationHint(orientationSearch) : frame.orientation;
	const buffer = frame.getNativeBuffer();
	try {
		const result = session.textRecognizer.scanFrame(buffer.pointer, orientation);
		const lines = takeNewLines(session.ocrResultState, result, performance.now());
		return isIos ? advanceOrientationSearch(orientationSearch, lines, performance.now()) : lines;
	} finally {
		// `scanFrame` has copied the pixels by the time it returns.
		buffer.release();
	}
}

/** Updates `session`. Returns null when the frame gave no new text, code scan or light level. */
export function recognizeFrame(session: RecognitionSession, frame: Frame): ScanFrame | null {
	"worklet";
	const wasLowLight = session.lowLight;
	updateLowLight(session, frame);
	// Text goes first: its job then runs in the background during the code scan.
	const texts = session.mode === "code" ? null : scanText(session, frame);
	const codes = session.mode === "text" ? null : scanCodes(session, frame);
	if (texts === null && codes === null && session.lowLight === wasLowLight) return null;
	return { texts, codes, lowLight: session.lowLight };
}
