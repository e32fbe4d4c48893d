import { createFakeStorage } from "@dev/fakes/fakeStorage";
import format1 from "@test/fixtures/storage/format1.json";
import { createRecord } from "@test/records";
import fc from "fast-check";
import { createStores } from "../createStores";

function openStores(valuesByKey) {
	const entries = Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);
	const storage = createFakeStorage(Object.fromEntries(entries));
	return { storage, ...createStores({ storage }) };
}

const [exactEntry, manualEntry] = format1["v1.history.0"];

describe("format 1", () => {
	it("reads every setting", () => {
		expect(openStores(format1).settings.getState().settings).toEqual(format1["v1.settings"]);
	});

	it("reads every record, newest first across the pages", () => {
		const [suggestedEntry, familyEntry] = format1["v1.history.1"];
		const [notFoundEntry] = format1["v1.history.99"];
		const expectedEntries = [manualEntry, notFoundEntry, familyEntry, suggestedEntry, exactEntry];
		expect(openStores(format1).history.getState().records).toEqual(
			expectedEntries.map((entry) => entry.record),
		);
	});
});

describe("a newer format", () => {
	it("is not overwritten", () => {
		const { storage, history, settings } = openStores({ "v2.settings": 1, "v2.history.0": 2 });
		history.getState().saveRecord(createRecord());
		settings.getState().updateSettings({ haptics: false });
		expect(Object.fromEntries(storage.entries)).toMatchObject({
			"v2.settings": "1",
			"v2.history.0": "2",
		});
	});
});

describe("invalid history data", () => {
	it.each([
		{ id: 7 },
		{ createdAt: "yesterday" },
		{ matchKind: "best" },
		{ serialRead: 281012345 },
		{ note: undefined },
	])("drops only the record with %p", (invalidFields) => {
		const invalidEntry = { ...exactEntry, record: { ...exactEntry.record, ...invalidFields } };
		const { history } = openStores({ "v1.history.0": [invalidEntry, manualEntry] });
		expect(history.getState().records).toEqual([manualEntry.record]);
	});

	it("keeps a valid record beside any JSON value, as an entry or as a page", () => {
		const property = fc.property(fc.jsonValue(), (value) => {
			const { history } = openStores({
				"v1.history.0": [value, exactEntry],
				"v1.history.1": value,
			});
			expect(history.getState().records).toEqual([exactEntry.record]);
		});
		fc.assert(property, { seed: 1 });
	});

	it("keeps the other pages when one is not JSON", () => {
		const { storage, history } = openStores(format1);
		storage.setString("v1.history.1", '[{"sortKey":');
		expect(history.getState().records.map(({ id }) => id)).toEqual(["manual", "none", "exact"]);
	});

	it("saves again after every value was corrupted", () => {
		const { storage } = openStores(format1);
		storage.corruptValues();
		const record = createRecord();
		createStores({ storage }).history.getState().saveRecord(record);
		expect(createStores({ storage }).history.getState().records).toEqual([record]);
	});
});
