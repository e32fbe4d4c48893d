import { parseArgs } from "node:util";
import { CATALOG_OPTIONS, getCatalogDirectories } from "./catalog/catalogOptions";
import { writeCatalogAssets } from "./catalog/writeCatalogAssets";
import { planNativeBuild } from "./native/planNativeBuild";
import { runSubprocess } from "./native/subprocess";
import { runCommand } from "./runCommand";

runCommand(() => {
	const { values } = parseArgs({
		options: {
			...CATALOG_OPTIONS,
			platform: { type: "string" },
			release: { type: "boolean", default: false },
			device: { type: "string" },
		},
	});
	const { platform, release, device } = values;
	if (platform !== "android" && platform !== "ios") {
		throw new Error(`--platform "${platform ?? ""}" is not "android" or "ios"`);
	}
	const build = { platform, isRelease: release, deviceName: device } as const;
	const subprocesses = planNativeBuild(build, process);
	writeCatalogAssets(getCatalogDirectories(values));
	for (const subprocess of subprocesses) runSubprocess(subprocess);
});
