import path from "node:path";
import { createExpoSubprocess, type Subprocess } from "@scripts/native/subprocess";

/** Describes an Expo CLI command for the development entry, which is its own Expo project. */
export function createDevEntrySubprocess(args: string[]): Subprocess {
	const subprocess = createExpoSubprocess("development", args);
	return {
		...subprocess,
		workingDirectory: path.resolve(__dirname, ".."),
		variables: {
			...subprocess.variables,
			// The --offline flag cannot be combined with --localhost.
			EXPO_OFFLINE: "1",
			// Disables the React Native DevTools download and the network discovery.
			EXPO_UNSTABLE_HEADLESS: "1",
		},
	};
}

export function createDevServerSubprocess(port: number | string): Subprocess {
	return createDevEntrySubprocess(["start", "--web", "--localhost", "--port", String(port)]);
}
