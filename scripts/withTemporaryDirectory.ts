import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Calls the synchronous `operation` with a new directory, which is then removed. */
export function withTemporaryDirectory<Result>(operation: (directory: string) => Result): Result {
	const directory = mkdtempSync(path.join(tmpdir(), "benchtag-"));
	try {
		return operation(directory);
	} finally {
		rmSync(directory, { recursive: true, force: true });
	}
}
