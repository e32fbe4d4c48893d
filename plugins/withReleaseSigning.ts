import { CodeGenerator, type ConfigPlugin, withAppBuildGradle } from "expo/config-plugins";

// Gradle reads the variables when it runs, so no password is written to android/.
const RELEASE_SIGNING_CONFIG = `        release {
            def keystorePath = System.getenv('BENCHTAG_KEYSTORE_FILE')
            if (keystorePath) {
                storeFile file(keystorePath)
                storePassword System.getenv('BENCHTAG_KEYSTORE_PASSWORD')
                keyAlias System.getenv('BENCHTAG_KEY_ALIAS')
                keyPassword System.getenv('BENCHTAG_KEY_PASSWORD')
            }
        }`;

const RELEASE_BUILD_TYPE_SIGNING = /(buildTypes \{.*?release \{[^}]*?signingConfigs\.)\w+/s;

/** The template signs releases with its public debug key. This requires a keystore instead. */
const withReleaseSigning: ConfigPlugin = (config) =>
	withAppBuildGradle(config, (mod) => {
		const { contents, path } = mod.modResults;
		if (!RELEASE_BUILD_TYPE_SIGNING.test(contents)) {
			throw new Error(`${path} has no signingConfig in its release build type`);
		}
		mod.modResults.contents = CodeGenerator.mergeContents({
			src: contents.replace(RELEASE_BUILD_TYPE_SIGNING, "$1release"),
			newSrc: RELEASE_SIGNING_CONFIG,
			tag: "benchtag-release-signing",
			anchor: /signingConfigs \{/,
			offset: 1,
			comment: "//",
		}).contents;
		return mod;
	});

export default withReleaseSigning;
