import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { applySourcePatch, IOS_SOURCE_PATCHES } from "./iosSourcePatches";
import { PROJECT_DIRECTORY } from "./subprocess";

const [podPatch, ...packagePatches] = IOS_SOURCE_PATCHES;

let projectDirectory;
beforeEach(() => {
	projectDirectory = mkdtempSync(path.join(tmpdir(), "benchtag-patches-"));
});
afterEach(() => rmSync(projectDirectory, { recursive: true, force: true }));

function writeReadOnlyUploader(source) {
	const file = path.join(projectDirectory, podPatch.directory, "GDTCCTUploader.m");
	mkdirSync(path.dirname(file), { recursive: true });
	writeFileSync(file, source, { mode: 0o444 });
	return file;
}

it.each([1, 2])("removes only the upload statement when applied %i times", (runCount) => {
	const file = writeReadOnlyUploader(
		"a;\n[self.uploadOperationQueue addOperation:uploadOperation];\nb;",
	);
	for (let index = 0; index < runCount; index++) applySourcePatch(projectDirectory, podPatch);
	expect(readFileSync(file, "utf8")).toBe("a;\n// Benchtag: uploadOperation is never started.\nb;");
});

it("fails when the pod no longer has the upload statement", () => {
	writeReadOnlyUploader("[uploadOperation start];");
	expect(() => applySourcePatch(projectDirectory, podPatch)).toThrow("No *GDTCCTUploader.m in");
});

it.each(packagePatches)("matches the installed $directory", (patch) => {
	const copyDirectory = path.join(projectDirectory, patch.directory);
	cpSync(path.join(PROJECT_DIRECTORY, patch.directory), copyDirectory, { recursive: true });
	expect(() => applySourcePatch(projectDirectory, patch)).not.toThrow();
});
