import { parseArgs } from "node:util";
import { CATALOG_OPTIONS } from "./catalog/catalogOptions";
import { writeCatalogAsset } from "./catalog/writeCatalogAsset";
import { planNativeBuild } from "./native/planNativeBuild";
import { runSubprocess } from "./native/subprocess";
import { runCommand } from "./runCommand";

runCommand(() => {
	const { platform, release, device, data, include } = parseArgs({
		options: {
			...CATALOG_OPTIONS,
			platform: { type: "string" },
			release: { type: "boolean", default: false },
			device: { type: "string" },
		},
	}).values;
	if (platform !== "android" && platform !== "ios") {
		throw new Error(`--platform "${platform ?? ""}" is not "android" or "ios"`);
	}
	const build = { platform, isRelease: release, deviceName: device } as const;
	const subprocesses = planNativeBuild(build, process);
	writeCatalogAsset({ dataDirectory: data, includeDirectories: include });
	for (const subprocess of subprocesses) runSubprocess(subprocess);
});
