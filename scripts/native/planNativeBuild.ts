import { existsSync } from "node:fs";
import path from "node:path";
import { createExpoSubprocess, PROJECT_DIRECTORY, type Subprocess } from "./subprocess";

const ANDROID_DIRECTORY = path.join(PROJECT_DIRECTORY, "android");

/** Read by the Gradle code of plugins/withReleaseSigning.ts. */
export const SIGNING_VARIABLES = [
	"BENCHTAG_KEYSTORE_FILE",
	"BENCHTAG_KEYSTORE_PASSWORD",
	"BENCHTAG_KEY_ALIAS",
	"BENCHTAG_KEY_PASSWORD",
];

type NativeBuild = { platform: "android" | "ios"; isRelease: boolean; deviceName?: string };
type Host = Pick<NodeJS.Process, "platform" | "env">;

/** Returns the subprocesses of `build` in order. Throws when `host` cannot make it. */
export function planNativeBuild(build: NativeBuild, host: Host): Subprocess[] {
	const { platform, isRelease } = build;
	if (platform === "ios" && host.platform !== "darwin") {
		throw new Error(`An iOS build needs macOS, and this platform is "${host.platform}"`);
	}
	if (platform === "android") assertKeystoreSurvivesPrebuild(host);

	const variant = isRelease ? "production" : "development";
	return [
		// `expo run` would reuse an existing native project, even one of the other variant.
		createExpoSubprocess(variant, ["prebuild", "--clean", "--platform", platform]),
		platform === "android" && isRelease
			? planAndroidRelease(build, host)
			: createExpoSubprocess(variant, getRunArguments(build)),
	];
}

function getRunArguments({ platform, isRelease, deviceName }: NativeBuild): string[] {
	const args = [`run:${platform}`];
	if (isRelease) args.push("--configuration", "Release", "--no-bundler");
	if (deviceName !== undefined) return [...args, "--device", deviceName];
	// Without a name, Expo lists the phones. Its default is the simulator, which has no camera.
	return platform === "ios" ? [...args, "--device"] : args;
}

function planAndroidRelease({ deviceName }: NativeBuild, host: Host): Subprocess {
	if (deviceName !== undefined) {
		throw new Error(`--device "${deviceName}" does not apply: an Android release writes files`);
	}
	const missingVariables = SIGNING_VARIABLES.filter((name) => !host.env[name]);
	if (missingVariables.length > 0) {
		throw new Error(`Set ${missingVariables.join(", ")} to sign a release. See docs/building.md`);
	}
	const keystoreFile = getKeystoreFile(host);
	if (!existsSync(keystoreFile)) {
		throw new Error(`BENCHTAG_KEYSTORE_FILE "${keystoreFile}" does not exist`);
	}
	const tasks = ["app:assembleRelease", "app:bundleRelease"];
	return {
		...(host.platform === "win32"
			? { executable: "cmd.exe", args: ["/c", "gradlew.bat", ...tasks] }
			: { executable: "./gradlew", args: tasks }),
		workingDirectory: ANDROID_DIRECTORY,
		variables: {
			APP_VARIANT: "production",
			NODE_ENV: "production",
			EXPO_NO_TELEMETRY: "1",
			BENCHTAG_KEYSTORE_FILE: keystoreFile,
		},
	};
}

function assertKeystoreSurvivesPrebuild(host: Host): void {
	const keystoreFile = getKeystoreFile(host);
	if (keystoreFile.startsWith(ANDROID_DIRECTORY + path.sep)) {
		throw new Error(`Move BENCHTAG_KEYSTORE_FILE "${keystoreFile}": each build deletes android/`);
	}
}

/** Absolute, because Gradle would resolve a relative path against android/app. */
function getKeystoreFile(host: Host): string {
	return path.resolve(host.env.BENCHTAG_KEYSTORE_FILE ?? "");
}
