import { loadFixtureCatalog } from "@test/catalogs";
import { createRecord } from "@test/records";
import { createRecordSearch } from "./recordSearch";

const records = [
	createRecord({ id: "octavia", serial: "0281014061", note: "Škoda Octavia 1,9 TDI, Müller" }),
	createRecord({ id: "passat", serial: "0281017946", rawText: "VW AG\n03L 906 018 JL" }),
	createRecord({ id: "petrol", serial: "0261S04390", rawText: "" }),
	createRecord({ id: "misread", serialRead: "0281012845", rawText: "" }),
	createRecord({ id: "removed", serial: "0281013012", familyId: "EDC99", rawText: "" }),
];
const groups = [{ dayStartMs: 0, records }];
const search = createRecordSearch(loadFixtureCatalog());

const findIds = (query, searchedGroups = groups) =>
	search.filterGroups(searchedGroups, query).flatMap((group) => group.records.map(({ id }) => id));

describe("createRecordSearch", () => {
	it.each([
		["a grouped serial", "0 281 012 345", "misread"],
		["a serial fragment", "012 345", "misread"],
		["the serial as read", "0281012845", "misread"],
		["a serial typed with 5 for S", "0261504390", "petrol"],
		["the model in the current catalog", "edc17c46-3.3", "passat"],
		["a spaced family", "edc17 c46", "passat"],
		["the stored family of a removed unit", "edc99", "removed"],
		["the raw text without its separators", "03l906018", "passat"],
		["a note without accents, in another word order", "MULLER 1.9 skoda", "octavia"],
		["terms from different fields", "octavia edc16", "octavia"],
	])("finds %s", (_description, query, expectedId) => {
		expect(findIds(query)).toEqual([expectedId]);
	});

	it("requires every term, and drops a day without matches", () => {
		expect(search.filterGroups(groups, "octavia edc17")).toEqual([]);
	});

	it("does not reorder the groups of a complete serial", () => {
		expect(findIds("0 281 012 013")).toEqual([]);
	});

	it("does not match a term across two fields", () => {
		expect(findIds("3450281")).toEqual([]);
	});

	it("returns everything for a query without letters or digits", () => {
		expect(search.filterGroups(groups, " .*( ")).toBe(groups);
	});

	it("finds an edited note", () => {
		search.indexRecord(records[0]);
		const editedGroups = [{ dayStartMs: 0, records: [{ ...records[0], note: "Fabia" }] }];
		expect(findIds("fabia", editedGroups)).toEqual(["octavia"]);
	});
});
