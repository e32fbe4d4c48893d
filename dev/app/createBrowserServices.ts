import { Asset } from "expo-asset";
import type { Language } from "@/i18n/languages";
import type { KeyValueStorage, Services } from "@/services/services";
import { createReplayCamera } from "../camera/createReplayCamera";
import { createFakeServices } from "../fakes/fakeServices";
import type { Scenarios } from "../scenarios/types";

const persistentStorage: KeyValueStorage = {
	getString: (key) => localStorage.getItem(key) ?? undefined,
	setString: (key, value) => localStorage.setItem(key, value),
	removeKey: (key) => localStorage.removeItem(key),
	eraseRemovedValues: () => {},
};

function createAssetReader(moduleId: number, failureCount = 0): () => Promise<string> {
	let readCount = 0;
	return async () => {
		readCount += 1;
		if (readCount <= failureCount) throw new Error(`The scenario fails asset read ${readCount}`);
		const { uri } = Asset.fromModule(moduleId);
		const response = await fetch(uri, { cache: "no-store" });
		if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
		return response.text();
	};
}

export function createBrowserServices({ label, device }: Scenarios, language: Language): Services {
	const { services } = createFakeServices({
		frameSource: createReplayCamera(label, device.cameraOptions),
		// A scenario's own storage is in memory, which leaves the developer's history untouched.
		storage: device.createStorage?.() ?? persistentStorage,
		readCatalogAsset: createAssetReader(
			require("../../assets/generated/catalog.jsondb"),
			device.catalogFailureCount,
		),
		readSearchIndexAsset: createAssetReader(
			require("../../assets/generated/catalog_search.jsondb"),
			device.searchIndexFailureCount,
		),
		languageTags: [language],
		onDeviceLogChange: (deviceLog) => window.parent.postMessage({ deviceLog }),
	});
	return services;
}
