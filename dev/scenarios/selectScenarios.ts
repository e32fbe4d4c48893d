import { CLIP_GROUP } from "./clipScenarios";
import { DEFAULT_DEVICE, DEVICE_GROUPS } from "./deviceScenarios";
import { NO_LABEL, SCRIPTED_GROUPS } from "./scriptedScenarios";
import type { Scenarios } from "./types";

export const LABEL_GROUPS = [CLIP_GROUP, ...SCRIPTED_GROUPS];

const labelScenarios = LABEL_GROUPS.flatMap((group) => group.scenarios);
const deviceScenarios = DEVICE_GROUPS.flatMap((group) => group.scenarios);

/** Resolves comma-separated scenario ids. Throws for an unknown id. */
export function selectScenarios(scenarioParameter: string): Scenarios {
	const scenarios: Scenarios = { label: NO_LABEL, device: DEFAULT_DEVICE };
	for (const id of scenarioParameter.split(",").filter(Boolean)) {
		const label = labelScenarios.find((scenario) => scenario.id === id);
		const device = deviceScenarios.find((scenario) => scenario.id === id);
		if (label) scenarios.label = label;
		else if (device) scenarios.device = device;
		else {
			const validIds = [...labelScenarios, ...deviceScenarios].map((scenario) => scenario.id);
			throw new Error(`scenario "${id}" is not one of: ${validIds.join(", ")}`);
		}
	}
	return scenarios;
}
