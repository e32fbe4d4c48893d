import { createTestCatalog } from "@test/catalogs";
import { rankCandidates } from "./rankCandidates";

/** Ranks the units "0281012" + ending against the reading 0281012845, and returns their endings. */
function rankEndings(
	endings,
	{ uncertainIndexes = [], oemEnding = "none", familyIds = {}, familyId = null } = {},
) {
	const { units } = createTestCatalog({
		units: endings.map((ending) => ({
			serial: `0281012${ending}`,
			familyId: familyIds[ending] ?? "EDC15P+",
		})),
	});
	const oemUnits = units.filter((unit) => unit.serial.endsWith(oemEnding));
	const reading = { serial: "0281012845", uncertainIndexes };
	return rankCandidates(units, reading, { oemUnits, familyId }).map(({ serial }) =>
		serial.slice(-3),
	);
}

it("ranks one edit before two", () => {
	expect(rankEndings(["811", "945"], { uncertainIndexes: [8, 9] })).toEqual(["945", "811"]);
});

it("ranks an edit at an uncertain position before an OEM match", () => {
	expect(rankEndings(["345", "847"], { uncertainIndexes: [9], oemEnding: "345" })).toEqual([
		"847",
		"345",
	]);
});

it("breaks ties by OEM number, then family, then the likelier misreading", () => {
	const options = { oemEnding: "945", familyIds: { 745: "EDC15P" }, familyId: "EDC15P" };
	expect(rankEndings(["145", "345", "745", "945"], options)).toEqual(["945", "745", "345", "145"]);
});

it("drops a unit that the label's family rules out", () => {
	expect(
		rankEndings(["345", "745"], { familyIds: { 345: "EDC16C2" }, familyId: "EDC15P+" }),
	).toEqual(["745"]);
});

it("keeps a distant OEM match among five candidates", () => {
	const endings = ["045", "145", "245", "345", "445", "545", "999"];
	expect(rankEndings(endings, { oemEnding: "999" })).toEqual(["045", "345", "145", "245", "999"]);
});
