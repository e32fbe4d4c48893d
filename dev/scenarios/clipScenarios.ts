import * as v from "valibot";
import { formatSerial } from "@/domain/serial/serial";
import { createFrame } from "../fakes/frames";
import clips from "./clips.json";
import { LABEL_CONDITIONS, type LabelScenario, type ScenarioGroup } from "./types";

function createClipScenario(clip: (typeof clips)[number]): LabelScenario {
	const frames = clip.frames.map(createFrame);
	const lines = [
		`BOSCH  ${clip.printedOemNumber ?? ""}`,
		formatSerial(clip.expectedSerial),
		clip.printedFamily ?? "Made in Germany",
	];
	return {
		id: clip.id,
		title: clip.title,
		description: `Recorded OCR of a label with serial ${formatSerial(clip.expectedSerial)} (${clip.fixtureId}).`,
		labels: [
			{
				lines,
				codeFormat: frames.flatMap((frame) => frame.codes ?? [])[0]?.format ?? "code-39",
				condition: v.parse(v.picklist(LABEL_CONDITIONS), clip.condition),
			},
		],
		frames,
	};
}

/** Two clips of test/fixtures/clips/synthetic.jsonl for each condition. */
export const CLIP_GROUP: ScenarioGroup<LabelScenario> = {
	title: "Recorded",
	scenarios: clips.map(createClipScenario),
};
