import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const SOURCE_DIRECTORY = path.resolve(__dirname, "../..");

function findSourceFiles(pattern) {
	return readdirSync(SOURCE_DIRECTORY, { recursive: true })
		.filter((file) => /(?<!\.test)\.tsx?$/.test(file))
		.filter((file) => pattern.test(readFileSync(path.join(SOURCE_DIRECTORY, file), "utf8")))
		.map((file) => path.basename(file));
}

it("uses no camera API that produces an image", () => {
	expect(findSourceFiles(/(Photo|Video)Output|takeSnapshot|nitro-image/)).toEqual([]);
});

it("uses the file system only for the catalog", () => {
	expect(findSourceFiles(/"expo-file-system/)).toEqual(["readAssets.ts"]);
});

it("uses no network API, nor the translator, which downloads models", () => {
	expect(findSourceFiles(/\bfetch\(|XMLHttpRequest|WebSocket|\buseTranslate\b/)).toEqual([]);
});
