import { loadBundledCatalog } from "@test/catalogs";
import { createCodeFrame, observeFrames, repeatText } from "@test/scanFrames";
import { collectEvidence, selectObservationsSince } from "./collectEvidence";

const catalog = loadBundledCatalog();
const readEvidence = (...frames) => collectEvidence(catalog, observeFrames(catalog, ...frames));

describe("collectEvidence", () => {
	it("ignores a family and an OEM number that OCR returned once", () => {
		expect(readEvidence(repeatText(1, "EDC17C46", "03C 906 016"))).toEqual({
			oemUnits: [],
			familyId: null,
		});
	});

	it("accepts an OEM number from one decoded code", () => {
		expect(readEvidence(createCodeFrame("03C906016AA 4")).oemUnits).toMatchObject([
			{ serial: "0261S05589" },
		]);
	});

	it("ignores an OEM number that is a truncated form of another", () => {
		const { oemUnits } = readEvidence(
			repeatText(9, "03C 906 016"),
			repeatText(2, "03C 906 016 AA"),
		);
		expect(oemUnits).toMatchObject([{ serial: "0261S05589" }]);
	});

	it.each([
		["EDC15P", "EDC15P+"],
		["MED17.5.2", "MED17.5.25"],
	])("treats a frequent %s as a truncated %s", (truncatedName, familyId) => {
		expect(readEvidence(repeatText(9, truncatedName), repeatText(2, familyId)).familyId).toBe(
			familyId,
		);
	});

	it("names no family when the frames disagree", () => {
		expect(readEvidence(repeatText(8, "EDC17C18"), repeatText(3, "EDC17C10")).familyId).toBeNull();
	});
});

it("selects the observations since a serial appeared, with a code scan just before it", () => {
	const observations = observeFrames(
		catalog,
		repeatText(2, "EDC17C46"),
		createCodeFrame("03C906016"),
		repeatText(1, "0 281 012 345"),
	);
	expect(selectObservationsSince(observations, "0281012345")).toEqual(observations.slice(2));
});
