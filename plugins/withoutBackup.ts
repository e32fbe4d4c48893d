import { CodeGenerator, type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

// Documents/mmkv is the default directory of react-native-mmkv. The flag covers its files.
const EXCLUDE_STORAGE_DIRECTORY = `    do {
      var storageDirectory = URL.documentsDirectory.appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: storageDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try storageDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Documents/mmkv from backups: %@", error.localizedDescription)
    }`;

const withoutAndroidBackup: ConfigPlugin = (config) => ({
	...config,
	android: { ...config.android, allowBackup: false },
});

/** iOS has no setting for this. The app flags the directory at launch, before anything is stored. */
const withoutIosBackup: ConfigPlugin = (config) =>
	withAppDelegate(config, (mod) => {
		mod.modResults.contents = CodeGenerator.mergeContents({
			src: mod.modResults.contents,
			newSrc: EXCLUDE_STORAGE_DIRECTORY,
			tag: "benchtag-backup-exclusion",
			anchor: /let delegate = ReactNativeDelegate\(\)/,
			offset: 0,
			comment: "//",
		}).contents;
		return mod;
	});

/** Keeps the history and the settings out of Google and iCloud backups. */
const withoutBackup: ConfigPlugin = (config) => withoutIosBackup(withoutAndroidBackup(config));

export default withoutBackup;
