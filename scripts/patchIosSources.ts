import { applySourcePatch, IOS_SOURCE_PATCHES } from "./native/iosSourcePatches";
import { runCommand } from "./runCommand";

// The Podfile's post_install hook runs this script in the project directory.
runCommand(() => {
	for (const patch of IOS_SOURCE_PATCHES) applySourcePatch(process.cwd(), patch);
});
