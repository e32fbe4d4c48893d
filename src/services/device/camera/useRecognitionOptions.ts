import { useMemo } from "react";
import { Platform } from "react-native";
import {
	type TargetBarcodeFormat,
	useBarcodeScanner,
} from "react-native-vision-camera-barcode-scanner";
import {
	type TextRecognitionOptions,
	useTextRecognition,
} from "react-native-vision-camera-ocr-plus";
import type { ScanMode } from "@/domain/scan/types";
import type { FrameRegion } from "./geometry";
import type { RecognitionOptions } from "./recognizeFrame";

const BARCODE_FORMATS: TargetBarcodeFormat[] = [
	"code-39",
	"code-128",
	"itf",
	"data-matrix",
	"qr-code",
	"pdf-417",
];

/**
 * Creates the native recognizers. The result keeps its identity until `mode` or a value of the
 * region changes. The memoization is explicit because both library hooks create a native object
 * whenever the identity of their argument changes.
 */
export function useRecognitionOptions(
	mode: ScanMode,
	{ left, top, width, height }: FrameRegion,
): RecognitionOptions {
	const region = useMemo(() => ({ left, top, width, height }), [left, top, width, height]);
	const textOptions = useMemo(() => createTextOptions(region), [region]);
	const textRecognizer = useTextRecognition(textOptions).recognizer;
	const barcodeScanner = useBarcodeScanner({ barcodeFormats: BARCODE_FORMATS });
	return useMemo(
		() => ({ mode, region, isIos: Platform.OS === "ios", textRecognizer, barcodeScanner }),
		[mode, region, textRecognizer, barcodeScanner],
	);
}

function createTextOptions({ left, top, width, height }: FrameRegion): TextRecognitionOptions {
	return {
		language: "latin",
		// The recognizer already skips frames while it is busy.
		frameSkipThreshold: 1,
		scanRegion: { left: `${left}%`, top: `${top}%`, width: `${width}%`, height: `${height}%` },
	};
}
