import { createFakeStorage } from "@dev/fakes/fakeStorage";
import { createSettingsStore } from "./settingsStore";
import { DEFAULT_SETTINGS } from "./storage/settingsStorage";
import { SETTINGS_KEY } from "./storage/storageFormat";

function openStore(storage = createFakeStorage()) {
	const onWriteError = jest.fn();
	const { getState } = createSettingsStore({ storage, onWriteError });
	return { storage, onWriteError, getState };
}

const createStorageWith = (settings) =>
	createFakeStorage({ [SETTINGS_KEY]: JSON.stringify(settings) });

describe("createSettingsStore", () => {
	it("starts with the defaults and writes nothing", () => {
		const { getState, storage } = openStore();
		expect(getState().settings).toEqual({
			defaultMode: "auto",
			defaultLens: "wide",
			haptics: true,
			keepHistory: true,
			appearance: "system",
			language: "system",
		});
		expect(storage.writeCount).toBe(0);
	});

	it("keeps successive changes across a restart", () => {
		const { getState, storage } = openStore();
		getState().updateSettings({ language: "fr" });
		getState().updateSettings({ haptics: false });
		expect(openStore(storage).getState().settings).toEqual({
			...DEFAULT_SETTINGS,
			language: "fr",
			haptics: false,
		});
	});

	it.each(['{"haptics":fal', "", "null", "[]", "7"])(
		"uses the defaults for the value %p",
		(text) => {
			const { getState } = openStore(createFakeStorage({ [SETTINGS_KEY]: text }));
			expect(getState().settings).toEqual(DEFAULT_SETTINGS);
		},
	);

	it("resets only the invalid setting", () => {
		const { getState } = openStore(
			createStorageWith({ defaultLens: "fisheye", keepHistory: false }),
		);
		expect(getState().settings).toEqual({ ...DEFAULT_SETTINGS, keepHistory: false });
	});

	it("reports a failed write and keeps the previous value", () => {
		const { getState, storage, onWriteError } = openStore();
		storage.failsOnWrite = true;
		getState().updateSettings({ keepHistory: false });
		expect(onWriteError).toHaveBeenCalledTimes(1);
		expect(getState().settings.keepHistory).toBe(true);
	});
});

describe("after a failed read", () => {
	function openUnreadableStore() {
		const storage = createStorageWith({ language: "it" });
		storage.failsOnRead = true;
		return openStore(storage);
	}

	it("uses the defaults", () => {
		expect(openUnreadableStore().getState().settings).toEqual(DEFAULT_SETTINGS);
	});

	it("refuses to write while reads still fail", () => {
		const { getState, storage, onWriteError } = openUnreadableStore();
		getState().updateSettings({ haptics: false });
		expect(storage.writeCount).toBe(0);
		expect(onWriteError).toHaveBeenCalledTimes(1);
	});

	it("merges a change into the stored settings once reads succeed", () => {
		const { getState, storage } = openUnreadableStore();
		storage.failsOnRead = false;
		getState().updateSettings({ haptics: false });
		expect(getState().settings).toMatchObject({ language: "it", haptics: false });
	});
});
