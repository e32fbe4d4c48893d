import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { FIXTURE_CATALOG_DIRECTORY } from "@test/catalogs";
import { createDirectory, createIncludeDirectory } from "@test/fixtures/catalog/tableDirectories";

/** Builds the fixture with one included directory per line of units.csv. */
function runBuild(...unitLines) {
	const outputFile = path.join(createDirectory(), "catalog.jsondb");
	const commandArguments = [
		require.resolve("tsx/cli"),
		path.join(__dirname, "buildCatalog.ts"),
		`--data=${FIXTURE_CATALOG_DIRECTORY}`,
		`--output=${outputFile}`,
		...unitLines.map((line) => `--include=${createIncludeDirectory({ "units.csv": line })}`),
	];
	const result = spawnSync(process.execPath, commandArguments, { encoding: "utf8" });
	return { ...result, hasOutputFile: existsSync(outputFile) };
}

it("writes the asset and prints the coverage of all directories", () => {
	const result = runBuild("0281039774,EDC17C46,,,", "0281039775,EDC16C39,,1269277,");
	expect(result).toMatchObject({ status: 0, hasOutputFile: true });
	expect(result.stdout).toContain("16 units");
	expect(result.stdout).toMatch(/With a vehicle model +75\.0%/);
	expect(result.stdout).toMatch(/With an OEM number +75\.0%/);
	expect(result.stdout).toMatch(/POWERGATE boot +6\.3% +0\.0% +56\.3% +37\.5%/);
});

it("prints the problems on stderr and exits with code 1", () => {
	const result = runBuild("281039774,EDC17C46,,,");
	expect(result).toMatchObject({ status: 1, stdout: "", hasOutputFile: false });
	expect(result.stderr).toMatch(
		/line 2, column serial.*\nThe catalog was not built: 1 problem\.\n$/,
	);
});
