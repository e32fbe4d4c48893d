import { createFakeStorage } from "@dev/fakes/fakeStorage";
import { renderApp } from "@test/renderApp";
import { HISTORY_PAGE_KEYS } from "./storage/storageFormat";

async function listPageKeysReadAfterStart(options) {
	const storage = createFakeStorage();
	const getString = jest.spyOn(storage, "getString");
	const app = await renderApp({ storage, ...options });
	await app.advanceTime(1000);
	return getString.mock.calls.flat().filter((key) => HISTORY_PAGE_KEYS.includes(key));
}

describe("usePreloadHistory", () => {
	it("reads no page while the catalog is loading", async () => {
		const catalogAsset = () => new Promise(() => {});
		expect(await listPageKeysReadAfterStart({ catalogAsset })).toEqual([]);
	});

	it("reads each page once after start-up, without a visit to History", async () => {
		expect(await listPageKeysReadAfterStart({})).toEqual(HISTORY_PAGE_KEYS);
	});
});
