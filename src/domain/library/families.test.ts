import { createTestCatalog } from "@test/catalogs";
import { listFamiliesByUnitCount } from "./families";

it("lists the largest family first and a family without units last", () => {
	const catalog = createTestCatalog({
		families: [{ id: "AS3.3" }],
		units: [
			{ serial: "0281010001", familyId: "EDC15C4" },
			{ serial: "0281010002", familyId: "EDC16U1" },
			{ serial: "0281010003", familyId: "EDC16U1" },
		],
	});
	expect(listFamiliesByUnitCount(catalog).map(({ id }) => id)).toEqual([
		"EDC16U1",
		"EDC15C4",
		"AS3.3",
	]);
});
