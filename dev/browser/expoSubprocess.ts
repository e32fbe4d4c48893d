import { type ChildProcess, type StdioOptions, spawn } from "node:child_process";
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

export function spawnDevServer(port: string, stdio: StdioOptions): ChildProcess {
	const { executable, args, workingDirectory, variables } = createDevEntrySubprocess([
		"start",
		"--web",
		"--localhost",
		"--port",
		port,
	]);
	// Under Jest, the inherited NODE_ENV is "test".
	const env = { ...process.env, ...variables, NODE_ENV: "development" } as const;
	return spawn(executable, args, { cwd: workingDirectory, env, stdio });
}
