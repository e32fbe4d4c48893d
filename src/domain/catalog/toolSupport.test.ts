import { loadFixtureCatalog } from "@test/catalogs";
import { getSupportState, resolveToolSupport } from "./toolSupport";

const catalog = loadFixtureCatalog();

function resolveRow(tool, subject) {
	return resolveToolSupport(catalog, subject).find((row) => row.tool === tool);
}

describe("resolveToolSupport", () => {
	it("returns one row per tool in grid order", () => {
		const rows = resolveToolSupport(catalog, { familyId: "EDC15C4" });
		expect(rows.map((row) => row.tool)).toEqual(["KESS3", "POWERGATE", "AUTOTUNER"]);
	});

	it("uses the family row, with its evidence, for a unit without a row of its own", () => {
		expect(resolveRow("AUTOTUNER", { familyId: "EDC17C46", serial: "0281017946" })).toMatchObject({
			states: { obd: "yes", bench: "yes", boot: "yes" },
			evidenceType: "maker_list",
			sources: [{ title: "Fixture tool maker list" }],
		});
	});

	it("lets a serial row replace the family row, unknown modes included", () => {
		const row = resolveRow("AUTOTUNER", { familyId: "EDC17C46", serial: "0281018510" });
		expect(row.states).toEqual({ obd: "unknown", bench: "yes", boot: "yes" });
	});

	it("keeps the family rows of the tools that a serial row does not name", () => {
		const row = resolveRow("POWERGATE", { familyId: "EDC17C46", serial: "0281018510" });
		expect(row.states).toEqual({ obd: "yes", bench: "no", boot: "no" });
	});

	it("reports a missing row as unknown, without evidence", () => {
		expect(resolveRow("KESS3", { familyId: "MD1CS004" })).toEqual({
			tool: "KESS3",
			states: { obd: "unknown", bench: "unknown", boot: "unknown" },
			evidenceType: null,
			sources: [],
		});
	});

	it.each([
		["predecessor_tool", "KESS3", { obd: "likely", bench: "unknown", boot: "likely" }],
		["vehicle_list", "POWERGATE", { obd: "likely", bench: "no", boot: "no" }],
	])("reports a yes from %s as likely", (evidenceType, tool, states) => {
		expect(resolveRow(tool, { familyId: "EDC16C34" })).toMatchObject({ evidenceType, states });
	});
});

describe("getSupportState", () => {
	it("agrees with the grid in every cell of every unit", () => {
		for (const unit of catalog.units) {
			for (const { tool, states } of resolveToolSupport(catalog, unit)) {
				for (const [mode, state] of Object.entries(states)) {
					expect(getSupportState(catalog, unit, tool, mode)).toBe(state);
				}
			}
		}
	});
});
