import { loadFixtureCatalog } from "@test/catalogs";
import { resolveRecord } from "./resolveRecord";

const catalog = loadFixtureCatalog();

it("takes a unit's family from the catalog instead of the record", () => {
	const target = resolveRecord(catalog, { matchedSerial: "0281012345", familyId: "EDC17C46" });
	expect(target).toMatchObject({ kind: "unit", family: { id: "EDC16C2" } });
});

it("resolves a record without a unit to its family", () => {
	const target = resolveRecord(catalog, { matchedSerial: null, familyId: "EDC17C46" });
	expect(target).toMatchObject({ kind: "family", family: { id: "EDC17C46" } });
});

it("reports a removed unit even when its family remains", () => {
	expect(resolveRecord(catalog, { matchedSerial: "0281039774", familyId: "EDC16C2" })).toEqual({
		kind: "removed",
	});
});

it("reports a removed family", () => {
	expect(resolveRecord(catalog, { matchedSerial: null, familyId: "EDC99" })).toEqual({
		kind: "removed",
	});
});

it("resolves a record without identifiers to not found", () => {
	expect(resolveRecord(catalog, { matchedSerial: null, familyId: null })).toEqual({
		kind: "notFound",
	});
});
