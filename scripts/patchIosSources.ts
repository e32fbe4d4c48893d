import { applySourcePatch, IOS_SOURCE_PATCHES } from "./native/iosSourcePatches";
import { PROJECT_DIRECTORY } from "./native/subprocess";
import { runCommand } from "./runCommand";

// The Podfile's post_install hook runs this script.
runCommand(() => {
	for (const patch of IOS_SOURCE_PATCHES) applySourcePatch(PROJECT_DIRECTORY, patch);
});
