import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import type { AssetTexts } from "../catalog/serializeAssets";

export const MAX_ANDROID_BUNDLE_BYTES = 6_000_000;

/** Prefixes of source paths, relative to the project directory. */
export const REQUIRED_SOURCES = [
	"src/services/device/camera/CameraPreview.tsx",
	"src/services/device/camera/createFrameWorklet.ts",
	"node_modules/react-native-vision-camera/",
	"node_modules/react-native-vision-camera-barcode-scanner/",
	"node_modules/react-native-vision-camera-ocr-plus/",
	"node_modules/react-native-vision-camera-worklets/",
];
const FORBIDDEN_SOURCES = ["dev/", "test/", "e2e/", "scripts/", "node_modules/react-native-web/"];

type Platform = "android" | "ios";

export type ExportedBundle = {
	platform: Platform;
	byteCount: number;
	sourcePaths: string[];
	catalogAssetTexts: string[];
};

type ExportMetadata = {
	fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
};

/** Reads the output of `expo export --source-maps`. */
export function readExportedBundle(outputDirectory: string, platform: Platform): ExportedBundle {
	const readText = (file: string) => readFileSync(path.join(outputDirectory, file), "utf8");
	const metadata: ExportMetadata = JSON.parse(readText("metadata.json"));
	const { bundle, assets } = metadata.fileMetadata[platform];
	const sourceMap: { sources: string[] } = JSON.parse(readText(`${bundle}.map`));
	return {
		platform,
		byteCount: statSync(path.join(outputDirectory, bundle)).size,
		sourcePaths: sourceMap.sources.map((source) => source.replaceAll("\\", "/").replace(/^\//, "")),
		catalogAssetTexts: assets
			.filter((asset) => asset.ext === "jsondb")
			.map((asset) => readText(asset.path)),
	};
}

export function findBundleProblems(bundle: ExportedBundle, assetTexts: AssetTexts): string[] {
	const { platform, byteCount, sourcePaths, catalogAssetTexts } = bundle;
	const findSources = (prefix: string) => sourcePaths.filter((source) => source.startsWith(prefix));
	const missingSources = REQUIRED_SOURCES.filter((prefix) => findSources(prefix).length === 0);
	const problems = [
		...missingSources.map((prefix) => `lacks ${prefix}`),
		...FORBIDDEN_SOURCES.flatMap(findSources).map((source) => `contains ${source}`),
	];
	for (const [assetName, assetText] of Object.entries(assetTexts)) {
		if (!catalogAssetTexts.includes(assetText))
			problems.push(`lacks the ${assetName} as a file asset`);
	}
	if (platform === "android" && byteCount >= MAX_ANDROID_BUNDLE_BYTES) {
		problems.push(`has ${byteCount} bytes, and must stay under ${MAX_ANDROID_BUNDLE_BYTES}`);
	}
	return problems.map((problem) => `The ${platform} bundle ${problem}`);
}
