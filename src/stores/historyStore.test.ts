import { createFakeStorage } from "@dev/fakes/fakeStorage";
import { seedStorage } from "@dev/fakes/seedStorage";
import { createNumberedRecords, createRecord } from "@test/records";
import { MAX_RECORD_COUNT } from "@/domain/history/retention";
import { createHistoryStore } from "./historyStore";
import { HISTORY_PAGE_KEYS } from "./storage/storageFormat";

const records = createNumberedRecords(3);
const newRecord = createRecord({ serial: "0281017946", createdAt: "2027-01-08T09:41:00.000Z" });

function openStore(storedRecords = records, { isEnabled = true } = {}) {
	const storage = createFakeStorage();
	seedStorage(storage, { records: storedRecords });
	storage.writeCount = 0;
	const getString = jest.spyOn(storage, "getString");
	const options = { storage, onWriteError: jest.fn(), isEnabled: () => isEnabled };
	const { getState } = createHistoryStore(options);

	/** Checks the state, and that a restart reads the same. */
	function expectRecords(expectedRecords) {
		expect(getState().records).toEqual(expectedRecords);
		expect(createHistoryStore(options).getState().records).toEqual(expectedRecords);
	}

	return { ...options, getState, getString, expectRecords };
}

describe("saveRecord", () => {
	it("adds the record first and returns its id", () => {
		const { getState, expectRecords } = openStore();
		expect(getState().saveRecord(newRecord)).toBe(newRecord.id);
		expectRecords([newRecord, ...records]);
	});

	it("returns the earlier id for a duplicate, without a write", () => {
		const { getState, storage } = openStore();
		expect(getState().saveRecord({ ...records[0], id: "duplicate" })).toBe(records[0].id);
		expect(storage.writeCount).toBe(0);
	});

	it("gives the earlier record the better match of a duplicate, and keeps its note and label text", () => {
		const savedRecord = { ...records[0], matchKind: "suggested" };
		const { getState, expectRecords } = openStore([savedRecord]);
		getState().saveRecord({
			...savedRecord,
			id: "typed",
			matchKind: "manual",
			note: "",
			rawText: "",
		});
		expectRecords([{ ...savedRecord, matchKind: "manual" }]);
	});

	it("ignores the worse match of a duplicate", () => {
		const { getState, expectRecords } = openStore();
		getState().saveRecord({ ...records[0], id: "duplicate", matchKind: "suggested" });
		expectRecords(records);
	});

	it("returns null and writes nothing while the history is off", () => {
		const { getState, storage } = openStore(records, { isEnabled: false });
		expect(getState().saveRecord(newRecord)).toBeNull();
		expect(storage.writeCount).toBe(0);
	});

	it("adds the record first after the clock was set back", () => {
		const { getState, expectRecords } = openStore();
		const backdatedRecord = createRecord({ createdAt: "2001-01-01T00:00:00.000Z" });
		getState().saveRecord(backdatedRecord);
		expectRecords([backdatedRecord, ...records]);
	});
});

describe("at MAX_RECORD_COUNT", () => {
	const allRecords = createNumberedRecords(MAX_RECORD_COUNT);

	it("replaces the oldest record in a single write", () => {
		const { getState, storage, expectRecords } = openStore(allRecords);
		getState().saveRecord(newRecord);
		expect(storage.writeCount).toBe(1);
		expectRecords([newRecord, ...allRecords.slice(0, -1)]);
	});

	it("drops nothing when a deletion has made room", () => {
		const { getState, expectRecords } = openStore(allRecords);
		getState().deleteRecord(allRecords[2500].id);
		getState().saveRecord(newRecord);
		expectRecords([newRecord, ...allRecords.toSpliced(2500, 1)]);
	});
});

describe("editing", () => {
	it("updates a record at its index, also while the history is off", () => {
		const { getState, expectRecords } = openStore(records, { isEnabled: false });
		getState().updateRecord(records[1].id, { note: "Golf" });
		expectRecords(records.with(1, { ...records[1], note: "Golf" }));
	});

	it("ignores an unknown id", () => {
		const { getState, storage, onWriteError } = openStore();
		expect(getState().updateRecord("unknown", { note: "Golf" })).toBe(false);
		expect(getState().deleteRecord("unknown")).toBeNull();
		expect(storage.writeCount).toBe(0);
		expect(onWriteError).not.toHaveBeenCalled();
	});

	it("deletes a record", () => {
		const { getState, expectRecords } = openStore();
		getState().deleteRecord(records[1].id);
		expectRecords([records[0], records[2]]);
	});

	it.each([0, 1, 2])("restores the record deleted at index %i behind a later scan", (index) => {
		const { getState, expectRecords } = openStore();
		const deletedEntry = getState().deleteRecord(records[index].id);
		getState().saveRecord(newRecord);
		getState().restoreRecord(deletedEntry);
		expectRecords([newRecord, ...records]);
	});

	it("clears every page, corrupt ones included", () => {
		const { getState, storage } = openStore(createNumberedRecords(120));
		storage.setString(HISTORY_PAGE_KEYS.at(-1), '[{"note":"Mr. Meier');
		expect(getState().clearRecords()).toBe(true);
		expect(getState().records).toEqual([]);
		expect(storage.entries.size).toBe(0);
	});

	it("erases the removed values once no page is left", () => {
		const { getState, storage } = openStore();
		storage.eraseRemovedValues = jest.fn(() => storage.entries.size);
		getState().clearRecords();
		expect(storage.eraseRemovedValues).toHaveReturnedWith(0);
	});
});

describe("a failed write", () => {
	it.each([
		["saveRecord", [newRecord], null],
		["updateRecord", [records[0].id, { note: "Golf" }], false],
		["deleteRecord", [records[0].id], null],
		["clearRecords", [], false],
	])("of %s is reported and changes nothing", (actionName, actionArguments, expectedResult) => {
		const { getState, storage, onWriteError, expectRecords } = openStore();
		storage.failsOnWrite = true;
		expect(getState()[actionName](...actionArguments)).toBe(expectedResult);
		expect(onWriteError).toHaveBeenCalledTimes(1);
		expectRecords(records);
	});
});

describe("a failed read", () => {
	function openUnreadableStore() {
		const store = openStore();
		store.storage.failsOnRead = true;
		return { ...store, initialRecords: store.getState().records };
	}

	it("gives an empty history", () => {
		expect(openUnreadableStore().initialRecords).toEqual([]);
	});

	it("refuses a save while reads still fail", () => {
		const { getState, storage, onWriteError } = openUnreadableStore();
		expect(getState().saveRecord(newRecord)).toBeNull();
		expect(onWriteError).toHaveBeenCalledTimes(1);
		expect(storage.writeCount).toBe(0);
	});

	it("is repeated by the next save, which brings the records back", () => {
		const { getState, storage, expectRecords } = openUnreadableStore();
		storage.failsOnRead = false;
		getState().saveRecord(newRecord);
		expectRecords([newRecord, ...records]);
	});

	it("of one page sends the save to another page", () => {
		const { getState, getString, ...options } = openStore();
		getString.mockImplementation((key) => {
			if (key === HISTORY_PAGE_KEYS[0]) throw new Error(`Read of key "${key}" failed`);
		});
		getState().saveRecord(newRecord);
		getString.mockRestore();
		expect(createHistoryStore(options).getState().records).toEqual([newRecord, ...records]);
	});
});

describe("loading", () => {
	it("reads nothing when the store is created", () => {
		expect(openStore().getString).not.toHaveBeenCalled();
	});

	it("reads one page per preloadNextPage", () => {
		const { getState, getString } = openStore();
		expect(getState().preloadNextPage()).toBe(true);
		expect(getString).toHaveBeenCalledTimes(1);
	});

	it("reads only the remaining pages on the first access", () => {
		const storedRecords = createNumberedRecords(120);
		const { getState, getString } = openStore(storedRecords);
		getState().preloadNextPage();
		expect(getState().records).toEqual(storedRecords);
		expect(getState().preloadNextPage()).toBe(false);
		expect(getString).toHaveBeenCalledTimes(HISTORY_PAGE_KEYS.length);
	});
});
