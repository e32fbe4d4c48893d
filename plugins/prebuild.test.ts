import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { SIGNING_VARIABLES } from "@scripts/native/planNativeBuild";
import { createExpoSubprocess, PROJECT_DIRECTORY } from "@scripts/native/subprocess";
import { LANGUAGES } from "@/i18n/languages";

const PREBUILD_INPUTS = [
	"app.config.ts",
	"app.json",
	"assets/images",
	"locales",
	"package.json",
	"plugins",
];

/** Expo does not generate an iOS project on Windows. */
const describeIos = process.platform === "win32" ? describe.skip : describe;

/** Generates the native projects for the enclosing suite, and returns a reader of their files. */
function setUpPrebuild(variant) {
	let directory;
	beforeAll(() => {
		directory = mkdtempSync(path.join(tmpdir(), "benchtag-prebuild-"));
		for (const input of PREBUILD_INPUTS) {
			cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
		}
		const modulesDirectory = path.join(PROJECT_DIRECTORY, "node_modules");
		symlinkSync(modulesDirectory, path.join(directory, "node_modules"), "junction");
		const expo = createExpoSubprocess(variant, ["prebuild", "--no-install"]);
		const env = { ...process.env, ...expo.variables, EXPO_OFFLINE: "1" };
		execFileSync(expo.executable, expo.args, { cwd: directory, env, stdio: "pipe" });
	});
	afterAll(() => rmSync(directory, { recursive: true, force: true }));
	return (file) => readFileSync(path.join(directory, file), "utf8");
}

/** Applies manifests from the lowest priority to the highest, as Gradle's manifest merger does. */
function mergePermissions(...manifests) {
	const permissions = new Set();
	for (const [element] of manifests.join().matchAll(/<uses-permission[^>]*>/g)) {
		const [, name] = element.match(/android:name="(?:android\.permission\.)?([^"]+)"/);
		if (element.includes('tools:node="remove"')) permissions.delete(name);
		else permissions.add(name);
	}
	return [...permissions].sort();
}

describe("production", () => {
	const readFile = setUpPrebuild("production");
	const readManifest = (sourceSet) => readFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);

	describe("Android", () => {
		it("leaves a release build only CAMERA and VIBRATE", () => {
			const library = readFile(
				"node_modules/expo-file-system/android/src/main/AndroidManifest.xml",
			);
			const permissions = mergePermissions(library, readManifest("main"), readManifest("release"));
			expect(permissions).toEqual(["CAMERA", "VIBRATE"]);
		});

		it("keeps INTERNET in a debug build, for Metro", () => {
			expect(mergePermissions(readManifest("main"), readManifest("debug"))).toContain("INTERNET");
		});

		it("disables backups", () => {
			expect(readManifest("main")).toContain('android:allowBackup="false"');
		});

		it("requires API level 28, for native frame buffers", () => {
			expect(readFile("android/gradle.properties")).toMatch(/^android\.minSdkVersion=28$/m);
		});

		it("raises Gradle's memory limits", () => {
			expect(readFile("android/gradle.properties")).toMatch(/^org\.gradle\.jvmargs=-Xmx4096m/m);
		});

		it("signs a release with the keystore in the environment", () => {
			const buildScript = readFile("android/app/build.gradle");
			expect(buildScript.match(/(?<=signingConfigs\.)\w+/g)).toEqual(["debug", "release"]);
			expect(buildScript.match(/BENCHTAG_\w+/g)).toEqual(SIGNING_VARIABLES);
		});

		it("has the plain identifier and no development scheme", () => {
			expect(readFile("android/app/build.gradle")).toContain("applicationId 'com.benchtag.app'");
			expect(readManifest("main")).not.toContain("exp+benchtag");
		});

		it("has a themed icon", () => {
			const icon = readFile("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml");
			expect(icon).toContain("<monochrome");
		});
	});

	describeIos("iOS", () => {
		const readXcodeProject = () => readFile("ios/Benchtag.xcodeproj/project.pbxproj");

		it("requires iOS 16.4", () => {
			const targets = readXcodeProject().match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g);
			expect(new Set(targets)).toEqual(new Set(["16.4"]));
		});

		it("asks for the camera, and for the local network only in a debug build", () => {
			const keys = readFile("ios/Benchtag/Info.plist").match(/NS\w+UsageDescription/g);
			expect(keys).toEqual(["NSCameraUsageDescription", "NSLocalNetworkUsageDescription"]);
			expect(readXcodeProject()).toContain("Strip Local Network Keys for Release");
		});

		it("has a different camera permission text for each language of the app", () => {
			const texts = LANGUAGES.map((language) =>
				readFile(`ios/Benchtag/Supporting/${language}.lproj/InfoPlist.strings`),
			);
			for (const text of texts) expect(text).toMatch(/^NSCameraUsageDescription = "[^"]+";$/);
			expect(new Set(texts).size).toBe(LANGUAGES.length);
		});

		it("bundles a privacy manifest without tracking or collected data", () => {
			const manifest = readFile("ios/Benchtag/PrivacyInfo.xcprivacy");
			expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
			expect(manifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
			expect(readXcodeProject()).toContain("PrivacyInfo.xcprivacy in Resources");
		});

		it("excludes the storage directory from backups at launch", () => {
			expect(readFile("ios/Benchtag/AppDelegate.swift")).toMatch(
				/didFinishLaunchingWithOptions.*"mmkv".*isExcludedFromBackup = true/s,
			);
		});

		it("disables the metrics upload when pods are installed", () => {
			expect(readFile("ios/Podfile")).toMatch(
				/post_install do.*scripts\/patchIosSources\.ts.*:exception => true/s,
			);
		});
	});
});

describe("development", () => {
	const readFile = setUpPrebuild("development");

	it("has its own Android identifier and name, and the development scheme", () => {
		expect(readFile("android/app/build.gradle")).toContain("applicationId 'com.benchtag.app.dev'");
		expect(readFile("android/app/src/main/res/values/strings.xml")).toContain(">Benchtag Dev<");
		expect(readFile("android/app/src/main/AndroidManifest.xml")).toContain("exp+benchtag");
	});

	describeIos("iOS", () => {
		it("has its own bundle identifier", () => {
			const xcodeProject = readFile("ios/BenchtagDev.xcodeproj/project.pbxproj");
			expect(xcodeProject).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?com\.benchtag\.app\.dev/);
		});
	});
});
