import { CodeGenerator, type ConfigPlugin, withPodfile } from "expo/config-plugins";

const PATCH_COMMAND = `    system(
      'node', '--import', 'tsx', 'scripts/patchIosSources.ts',
      :chdir => File.dirname(Pod::Config.instance.installation_root), :exception => true
    )`;

/** Makes `pod install` apply scripts/native/iosSourcePatches.ts, and fail when it cannot. */
const withIosSourcePatches: ConfigPlugin = (config) =>
	withPodfile(config, (mod) => {
		mod.modResults.contents = CodeGenerator.mergeContents({
			src: mod.modResults.contents,
			newSrc: PATCH_COMMAND,
			tag: "benchtag-source-patches",
			anchor: /post_install do \|installer\|/,
			offset: 1,
			comment: "#",
		}).contents;
		return mod;
	});

export default withIosSourcePatches;
