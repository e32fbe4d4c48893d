import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { FIXTURE_CATALOG_DIRECTORY } from "@test/catalogs";
import { repeatText } from "@test/scanFrames";

const callerDirectory = mkdtempSync(path.join(tmpdir(), "benchtag-clips-"));
const clipLine = JSON.stringify({
	id: "first",
	condition: "worn",
	expectedSerial: "0281012345",
	frames: repeatText(9, "0 281 012 345"),
});

function runEvaluation(fileText, ...args) {
	writeFileSync(path.join(callerDirectory, "clips.jsonl"), fileText);
	const scriptArgs = [
		require.resolve("./evaluateScan.ts"),
		"--data",
		FIXTURE_CATALOG_DIRECTORY,
		...args,
	];
	return spawnSync(process.execPath, ["--import", "tsx", ...scriptArgs], {
		encoding: "utf8",
		env: { ...process.env, INIT_CWD: callerDirectory },
	});
}

afterAll(() => rmSync(callerDirectory, { recursive: true }));

it("prints a table by condition for a path relative to the caller's directory", () => {
	expect(runEvaluation(clipLine, "clips.jsonl").stdout).toMatch(
		/^worn +1 +100\.0% +100\.0% +0 +0 +0 +5$/m,
	);
});

it("prints only one JSON line per clip of each file with --outcomes", () => {
	const { stdout } = runEvaluation(
		`\uFEFF${clipLine}\r\n\r\n`,
		"--outcomes",
		"clips.jsonl",
		"clips.jsonl",
	);
	const outcome = {
		id: "first",
		outcome: "exact",
		frameCount: 5,
		serialRead: "0281012345",
		serials: ["0281012345"],
		familyId: "EDC16C2",
	};
	expect(stdout).toBe(`${JSON.stringify(outcome)}\n`.repeat(2));
});

it.each([
	["no file", "", [], /Usage/],
	["a missing file", "", ["missing.jsonl"], /missing\.jsonl does not exist/],
	["an empty file", "", ["clips.jsonl"], /has no clips/],
	["invalid JSON", `${clipLine}\n{`, ["clips.jsonl"], /clips\.jsonl line 2: Invalid JSON/],
	[
		"an invalid frame",
		'{"id":"a","frames":[{"texts":[1],"codes":[]}]}',
		["clips.jsonl"],
		/line 1, field frames\.0\.texts\.0/,
	],
])("fails with a message for %s", (_description, fileText, args, message) => {
	expect(runEvaluation(fileText, ...args)).toMatchObject({
		status: 1,
		stdout: "",
		stderr: expect.stringMatching(message),
	});
});
