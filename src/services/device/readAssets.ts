import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export function readCatalogAsset(): Promise<string> {
	return readAssetText(require("../../../assets/generated/catalog.jsondb"));
}

export function readSearchIndexAsset(): Promise<string> {
	return readAssetText(require("../../../assets/generated/catalog_search.jsondb"));
}

/**
 * In a release build `downloadAsync` uses no network. iOS returns the file in the app bundle.
 * Android copies the APK resource to a cache file named after its content hash, and copies it
 * again when that file is missing or its checksum differs.
 */
async function readAssetText(moduleId: number): Promise<string> {
	// An Asset remembers its download, so each call creates a new one.
	const asset = Asset.fromModule(moduleId);
	const { localUri } = await asset.downloadAsync();
	if (localUri === null) throw new Error(`Asset "${asset.uri}" has no localUri`);
	return new File(localUri).text();
}
