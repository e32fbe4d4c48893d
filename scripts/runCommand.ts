/**
 * Runs a script's entry function in the caller's directory, to which path arguments are relative.
 * An error becomes its message on stderr and exit code 1.
 */
export async function runCommand(main: () => unknown): Promise<void> {
	process.stdout.on("error", ignoreClosedPipe);
	try {
		// npm starts a script in the project directory, and passes the caller's in INIT_CWD.
		if (process.env.INIT_CWD) process.chdir(process.env.INIT_CWD);
		await main();
	} catch (error) {
		console.error(error instanceof Error ? error.message : error);
		process.exitCode = 1;
	}
}

/** A reader such as `head` closes the pipe once it has enough output. */
function ignoreClosedPipe(error: NodeJS.ErrnoException): void {
	if (error.code !== "EPIPE") throw error;
}
