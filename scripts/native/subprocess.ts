import { spawnSync } from "node:child_process";
import path from "node:path";
import type { AppVariant } from "../../app.config";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

export type Subprocess = {
	executable: string;
	args: string[];
	workingDirectory: string;
	/** Added to the environment of this process. */
	variables: Record<string, string>;
};

export function createExpoSubprocess(variant: AppVariant, args: string[]): Subprocess {
	return {
		executable: process.execPath,
		args: [require.resolve("expo/bin/cli"), ...args],
		workingDirectory: PROJECT_DIRECTORY,
		variables: { APP_VARIANT: variant, EXPO_NO_TELEMETRY: "1" },
	};
}

/** Runs in this terminal, and throws unless the exit code is 0. */
export function runSubprocess({ executable, args, workingDirectory, variables }: Subprocess): void {
	const { error, status, signal } = spawnSync(executable, args, {
		cwd: workingDirectory,
		env: { ...process.env, ...variables },
		stdio: "inherit",
	});
	if (error) throw error;
	if (status !== 0) {
		const cause = signal ?? `exit code ${status}`;
		throw new Error(`"${[executable, ...args].join(" ")}" ended with ${cause}`);
	}
}
