import { loadFixtureCatalog } from "@test/catalogs";
import { listSupportedUnits } from "./supportedUnits";

const catalog = loadFixtureCatalog();

function listSerials(tool, mode) {
	return listSupportedUnits(catalog, tool, mode).units.map((unit) => unit.serial);
}

it("excludes unsupported and unknown units, and counts them separately", () => {
	expect(listSupportedUnits(catalog, "POWERGATE", "boot")).toMatchObject({
		units: [{ serial: "0261207952" }],
		unsupportedCount: 8,
		unknownCount: 5,
	});
});

it("includes units whose state is likely", () => {
	expect(listSerials("KESS3", "obd")).toContain("0281010314");
});

it("applies the row of a serial instead of the row of its family", () => {
	expect(listSerials("AUTOTUNER", "obd")).toContain("0281017946");
	expect(listSerials("AUTOTUNER", "obd")).not.toContain("0281018510");
});
