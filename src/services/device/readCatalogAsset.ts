import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/**
 * In a release build `downloadAsync` uses no network. iOS returns the file in the app bundle.
 * Android copies the APK resource to a cache file named after its content hash, and copies it
 * again when that file is missing or its checksum differs.
 */
export async function readCatalogAsset(): Promise<string> {
	// An Asset remembers its download, so each call creates a new one.
	const asset = Asset.fromModule(require("../../../assets/generated/catalog.jsondb"));
	const { localUri } = await asset.downloadAsync();
	if (localUri === null) throw new Error(`Catalog asset "${asset.uri}" has no localUri`);
	return new File(localUri).text();
}
