import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

type SourcePatch = {
	/** Relative to the project directory. */
	directory: string;
	fileSuffix: string;
	original: string;
	replacement: string;
};

/**
 * ML Kit has no setting that turns its usage metrics off. It hands them to the open-source
 * GoogleDataTransport pod, in which this statement starts every upload.
 */
const METRICS_UPLOAD_PATCH: SourcePatch = {
	directory: "ios/Pods/GoogleDataTransport/GoogleDataTransport/GDTCCTLibrary",
	fileSuffix: "GDTCCTUploader.m",
	original: "[self.uploadOperationQueue addOperation:uploadOperation];",
	replacement: "// Benchtag: uploadOperation is never started.",
};

/**
 * The OCR plugin rotates a frame by the direction of gravity before it crops it, so turning the
 * phone would move the region away from the guide box. The app is always in portrait, for which the
 * plugin's own value is `.right`.
 */
const OCR_ORIENTATION_PATCH: SourcePatch = {
	directory: "node_modules/react-native-vision-camera-ocr-plus/ios",
	fileSuffix: "HybridTextRecognizer.swift",
	original: "let uiOrient = deviceOrientation()",
	replacement: "let uiOrient = UIImage.Orientation.right",
};

/** Some Xcode 26 releases reject this generated expression (margelo/nitro, pull request 1585). */
const NITRO_BRIDGE_PATCHES: SourcePatch[] = [
	"react-native-mmkv",
	"react-native-nitro-image",
	"react-native-vision-camera",
	"react-native-vision-camera-barcode-scanner",
	"react-native-vision-camera-ocr-plus",
].map((packageName) => ({
	directory: `node_modules/${packageName}/nitrogen/generated/ios/swift`,
	fileSuffix: "_cxx.swift",
	original: "Bool(fromCxx: cachedCxxPart)",
	replacement: "cachedCxxPart.use_count() > 0",
}));

export const IOS_SOURCE_PATCHES = [
	METRICS_UPLOAD_PATCH,
	OCR_ORIENTATION_PATCH,
	...NITRO_BRIDGE_PATCHES,
];

/** Can be repeated. Throws when a library has changed so that `patch` matches nothing. */
export function applySourcePatch(projectDirectory: string, patch: SourcePatch): void {
	const directory = path.join(projectDirectory, patch.directory);
	const files = readdirSync(directory)
		.filter((name) => name.endsWith(patch.fileSuffix))
		.map((name) => path.join(directory, name));
	const patchedSources = files.map((file) => patchFile(file, patch));
	if (!patchedSources.some((source) => source.includes(patch.replacement))) {
		throw new Error(`No *${patch.fileSuffix} in ${patch.directory} contains "${patch.original}"`);
	}
}

function patchFile(file: string, { original, replacement }: SourcePatch): string {
	const source = readFileSync(file, "utf8");
	const patchedSource = source.replaceAll(original, replacement);
	if (patchedSource !== source) {
		// CocoaPods makes its sources read-only, so the file is replaced.
		rmSync(file);
		writeFileSync(file, patchedSource);
	}
	return patchedSource;
}
