import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Twice the template's limits. Lint of a release build with many modules exhausts Metaspace. */
const JVM_ARGUMENTS = "-Xmx4096m -XX:MaxMetaspaceSize=1024m";

const withGradleMemory: ConfigPlugin = (config) =>
	withGradleProperties(config, (mod) => {
		mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			mod.modResults,
			"org.gradle.jvmargs",
			JVM_ARGUMENTS,
		);
		return mod;
	});

export default withGradleMemory;
