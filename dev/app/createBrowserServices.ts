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

function createCatalogReader(failureCount: number): Services["readCatalogAsset"] {
	let readCount = 0;
	return async () => {
		readCount += 1;
		if (readCount <= failureCount) throw new Error(`The scenario fails catalog read ${readCount}`);
		const { uri } = Asset.fromModule(require("../../assets/generated/catalog.jsondb"));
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
		readCatalogAsset: createCatalogReader(device.catalogFailureCount ?? 0),
		languageTags: [language],
		onDeviceLogChange: (deviceLog) => window.parent.postMessage({ deviceLog }),
	});
	return services;
}
