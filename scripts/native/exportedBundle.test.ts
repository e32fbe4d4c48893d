import { findBundleProblems, MAX_ANDROID_BUNDLE_BYTES, REQUIRED_SOURCES } from "./exportedBundle";

const CATALOG_TEXT = '{"version":"2"}';
const VALID_BUNDLE = {
	platform: "android",
	byteCount: MAX_ANDROID_BUNDLE_BYTES - 1,
	sourcePaths: [...REQUIRED_SOURCES, "node_modules/library/dev/index.js"],
	catalogAssetTexts: [CATALOG_TEXT],
};

it("accepts a bundle with the adapter and the catalog", () => {
	expect(findBundleProblems(VALID_BUNDLE, { catalog: CATALOG_TEXT })).toEqual([]);
});

it.each([
	[`lacks ${REQUIRED_SOURCES[0]}`, { sourcePaths: REQUIRED_SOURCES.slice(1) }],
	["contains dev/index.tsx", { sourcePaths: [...REQUIRED_SOURCES, "dev/index.tsx"] }],
	["lacks the catalog as a file asset", { catalogAssetTexts: ['{"version":"1"}'] }],
	["has 6000000 bytes, and must stay under 6000000", { byteCount: MAX_ANDROID_BUNDLE_BYTES }],
])("reports a bundle that %s", (problem, overrides) => {
	const problems = findBundleProblems({ ...VALID_BUNDLE, ...overrides }, { catalog: CATALOG_TEXT });
	expect(problems).toEqual([`The android bundle ${problem}`]);
});
