import path from "node:path";
import { type ConfigPlugin, withDangerousMod, XML } from "expo/config-plugins";

/** Debug builds need these for Metro and the developer overlay. */
const DEBUG_ONLY_PERMISSIONS = [
	"android.permission.INTERNET",
	"android.permission.SYSTEM_ALERT_WINDOW",
];

const RELEASE_MANIFEST = {
	manifest: {
		$: {
			"xmlns:android": "http://schemas.android.com/apk/res/android",
			"xmlns:tools": "http://schemas.android.com/tools",
		},
		"uses-permission": DEBUG_ONLY_PERMISSIONS.map((permission) => ({
			$: { "android:name": permission, "tools:node": "remove" },
		})),
	},
};

/**
 * Removes network access from Android release builds. A build type's manifest takes priority over
 * the main manifest and those of all libraries. `blockedPermissions` would apply to debug too.
 */
const withoutReleaseNetwork: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		"android",
		async (mod) => {
			await XML.writeXMLAsync({
				path: path.join(mod.modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml"),
				xml: RELEASE_MANIFEST,
			});
			return mod;
		},
	]);

export default withoutReleaseNetwork;
