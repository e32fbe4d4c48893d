import type { ScanFrame } from "@/domain/scan/types";
import type { KeyValueStorage } from "@/services/services";
import type { FakeCameraOptions } from "../fakes/fakeCamera";

export type ScenarioSummary = {
	/** The value of the `scenario` URL parameter. */
	id: string;
	title: string;
	/** What to expect, or what to try. */
	description: string;
};

export type ScenarioGroup<Scenario extends ScenarioSummary> = {
	title: string;
	scenarios: Scenario[];
};

export const LABEL_CONDITIONS = [
	"clean",
	"angled",
	"dirty",
	"worn",
	"glare",
	"lowLight",
	"upsideDown",
] as const;
export type LabelCondition = (typeof LABEL_CONDITIONS)[number];

/** What the preview draws. */
export type PrintedLabel = {
	lines: string[];
	/** A VisionCamera format name. null when the label has no code. */
	codeFormat: string | null;
	condition: LabelCondition;
};

/** What is in front of the camera. */
export type LabelScenario = ScenarioSummary & {
	labels: PrintedLabel[];
	/** Replayed in a loop while the camera runs. */
	frames: ScanFrame[];
	/** Replaces `frames` while the torch is on. */
	torchFrames?: ScanFrame[];
};

/** The state of the phone. */
export type DeviceScenario = ScenarioSummary & {
	cameraOptions?: FakeCameraOptions;
	/** Without it, the app uses localStorage. */
	createStorage?: () => KeyValueStorage;
	/** The number of catalog reads that fail before one succeeds. */
	catalogFailureCount?: number;
	searchIndexFailureCount?: number;
};

export type Scenarios = { label: LabelScenario; device: DeviceScenario };
