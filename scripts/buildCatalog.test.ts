import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";
import { FIXTURE_CATALOG_DIRECTORY } from "@test/catalogs";
import { createDirectory, createIncludeDirectory } from "@test/fixtures/catalog/tableDirectories";

const NODE_ARGUMENTS = [
	"--import=tsx",
	path.join(__dirname, "buildCatalog.ts"),
	`--data=${FIXTURE_CATALOG_DIRECTORY}`,
	"--output=catalog.jsondb",
];

/** Returns the environment that npm gives a script when it is called in `callerDirectory`. */
function createNpmEnvironment(callerDirectory) {
	return { ...process.env, INIT_CWD: callerDirectory };
}

function runBuild(includeDirectories, callerDirectory = createDirectory()) {
	const includeArguments = includeDirectories.map((directory) => `--include=${directory}`);
	const result = spawnSync(process.execPath, [...NODE_ARGUMENTS, ...includeArguments], {
		encoding: "utf8",
		env: createNpmEnvironment(callerDirectory),
	});
	return { ...result, hasOutputFile: existsSync(path.join(callerDirectory, "catalog.jsondb")) };
}

function createUnitsDirectory(line) {
	return createIncludeDirectory({ "units.csv": line });
}

it("writes the asset and prints the coverage of all directories", () => {
	const result = runBuild([
		createUnitsDirectory("0281039774,EDC17C46,,,"),
		createUnitsDirectory("0281039775,EDC16C39,,1269277,"),
	]);
	expect(result).toMatchObject({ status: 0, hasOutputFile: true });
	expect(result.stdout).toContain("16 units");
	expect(result.stdout).toMatch(/With a vehicle model +75\.0%/);
	expect(result.stdout).toMatch(/With an OEM number +75\.0%/);
	expect(result.stdout).toMatch(/POWERGATE boot +6\.3% +0\.0% +56\.3% +37\.5%/);
});

it("prints the problems on stderr and exits with code 1", () => {
	const result = runBuild([createUnitsDirectory("281039774,EDC17C46,,,")]);
	expect(result).toMatchObject({ status: 1, stdout: "", hasOutputFile: false });
	expect(result.stderr).toMatch(
		/line 2, column serial.*\nThe catalog was not built: 1 problem\.\n$/,
	);
});

it("resolves relative paths against the caller's directory", () => {
	const result = runBuild(["."], createUnitsDirectory("0281039774,EDC17C46,,,"));
	expect(result).toMatchObject({
		stdout: expect.stringContaining("15 units"),
		hasOutputFile: true,
	});
});

it("succeeds when the reader of stdout closes the pipe", async () => {
	const child = spawn(process.execPath, NODE_ARGUMENTS, {
		env: createNpmEnvironment(createDirectory()),
	});
	child.stdout.destroy();
	const [exitCode] = await once(child, "exit");
	expect(exitCode).toBe(0);
});
