import path from "node:path";
import { planNativeBuild } from "./planNativeBuild";
import { PROJECT_DIRECTORY } from "./subprocess";

const ANDROID_RELEASE = { platform: "android", isRelease: true };
const SIGNING_ENV = {
	BENCHTAG_KEYSTORE_FILE: path.relative(process.cwd(), __filename),
	BENCHTAG_KEYSTORE_PASSWORD: "password",
	BENCHTAG_KEY_ALIAS: "alias",
	BENCHTAG_KEY_PASSWORD: "password",
};

function planBuild(build, env = {}, platform = "darwin") {
	return planNativeBuild(build, { platform, env: { ...SIGNING_ENV, ...env } });
}

it.each([
	["android", false, "development"],
	["android", true, "production"],
	["ios", false, "development"],
	["ios", true, "production"],
])("regenerates %s with isRelease %s as the %s variant", (platform, isRelease, variant) => {
	const subprocesses = planBuild({ platform, isRelease });
	expect(subprocesses[0].args.slice(1)).toEqual(["prebuild", "--clean", "--platform", platform]);
	expect(subprocesses.map(({ variables }) => variables.APP_VARIANT)).toEqual([variant, variant]);
});

it.each([
	[{ platform: "android" }, "run:android"],
	[{ platform: "android", deviceName: "Pixel" }, "run:android --device Pixel"],
	[{ platform: "ios" }, "run:ios --device"],
	[{ platform: "ios", isRelease: true }, "run:ios --configuration Release --no-bundler --device"],
])("builds %j with expo %s", (build, expected) => {
	expect(planBuild(build)[1].args.slice(1).join(" ")).toBe(expected);
});

it.each([
	["linux", "./gradlew"],
	["win32", "cmd.exe"],
])("on %s, runs Gradle through %s with an absolute keystore path", (platform, executable) => {
	expect(planBuild(ANDROID_RELEASE, {}, platform)[1]).toMatchObject({
		executable,
		variables: { BENCHTAG_KEYSTORE_FILE: __filename },
	});
});

it("names each missing signing variable", () => {
	const env = { BENCHTAG_KEY_ALIAS: "", BENCHTAG_KEY_PASSWORD: undefined };
	expect(() => planBuild(ANDROID_RELEASE, env)).toThrow(
		"BENCHTAG_KEY_ALIAS, BENCHTAG_KEY_PASSWORD",
	);
});

it("rejects a keystore that does not exist", () => {
	const env = { BENCHTAG_KEYSTORE_FILE: "missing.jks" };
	expect(() => planBuild(ANDROID_RELEASE, env)).toThrow('missing.jks" does not exist');
});

it("refuses to delete a keystore inside android/, also in a development build", () => {
	const env = { BENCHTAG_KEYSTORE_FILE: path.join(PROJECT_DIRECTORY, "android/app/release.jks") };
	expect(() => planBuild({ platform: "android" }, env)).toThrow("each build deletes android/");
});

it("rejects --device for an Android release", () => {
	expect(() => planBuild({ ...ANDROID_RELEASE, deviceName: "Pixel" })).toThrow("does not apply");
});

it("rejects an iOS build outside macOS", () => {
	expect(() => planBuild({ platform: "ios" }, {}, "linux")).toThrow("needs macOS");
});
