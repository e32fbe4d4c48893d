import path from "node:path";
import { loadBundledCatalog } from "@test/catalogs";
import { readClips } from "./clips";
import { replayClip } from "./replayClip";
import { scoreClips } from "./scoreClips";

const catalog = loadBundledCatalog();
const NO_WRONG_ANSWER = { wrongExactCount: 0, wrongFamilyCount: 0, falsePositiveCount: 0 };

describe.each([
	{
		fileName: "synthetic.jsonl",
		correctPercent: 90,
		identifiedPercent: 97,
		cleanPercent: 98,
		medianFrameCount: 8,
	},
	{
		fileName: "tesseract.jsonl",
		correctPercent: 78,
		identifiedPercent: 88,
		cleanPercent: 88,
		medianFrameCount: 12,
	},
])("$fileName", ({ fileName, ...limits }) => {
	const clips = readClips(path.join(__dirname, "../../test/fixtures/clips", fileName));

	it("meets the accuracy and speed limits without a wrong answer", () => {
		const score = scoreClips(catalog, clips);
		expect(score).toMatchObject(NO_WRONG_ANSWER);
		expect(score.correctPercent).toBeGreaterThanOrEqual(limits.correctPercent);
		expect(score.identifiedPercent).toBeGreaterThanOrEqual(limits.identifiedPercent);
		expect(score.medianFrameCount).toBeLessThanOrEqual(limits.medianFrameCount);
	});

	it("meets the accuracy limit for clean labels", () => {
		const cleanClips = clips.filter((clip) => clip.condition === "clean");
		expect(scoreClips(catalog, cleanClips).correctPercent).toBeGreaterThanOrEqual(
			limits.cleanPercent,
		);
	});

	it.each([
		["reversed", (frames) => [...frames].reverse()],
		["rotated", (frames) => [...frames.slice(10), ...frames.slice(0, 10)]],
		["subsampled", (frames) => frames.filter((_, index) => index % 2 === 1)],
		[
			"paced as on a phone",
			(frames) =>
				frames.flatMap((frame, index) => [
					{ ...frame, codes: null },
					{ ...frame, texts: null, codes: index % 3 === 0 ? frame.codes : null },
				]),
		],
	])("gives no wrong answer with the frames %s", (_description, transformFrames) => {
		const changedClips = clips.map((clip) => ({ ...clip, frames: transformFrames(clip.frames) }));
		expect(scoreClips(catalog, changedClips)).toMatchObject(NO_WRONG_ANSWER);
	});

	it("gives no wrong answer after an unfinished scan of another label", () => {
		const joinedClips = clips.map((clip, index) => {
			const previousClip = clips.at(index - 1);
			const unfinishedCount = Math.min(4, (replayClip(catalog, previousClip).frameCount ?? 5) - 1);
			return {
				...clip,
				frames: [...previousClip.frames.slice(0, unfinishedCount), ...clip.frames],
			};
		});
		expect(scoreClips(catalog, joinedClips)).toMatchObject(NO_WRONG_ANSWER);
	});
});
