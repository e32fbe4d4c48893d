/** Runs a script's entry function. An error becomes its message on stderr and exit code 1. */
export async function runCommand(main: () => unknown): Promise<void> {
	try {
		await main();
	} catch (error) {
		console.error(error instanceof Error ? error.message : error);
		process.exitCode = 1;
	}
}
