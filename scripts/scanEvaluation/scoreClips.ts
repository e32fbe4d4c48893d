import type { Catalog } from "@/domain/catalog/types";
import type { Clip } from "./clips";
import { type ClipOutcome, replayClip } from "./replayClip";

type Category =
	| "correct"
	| "identifiedOnly"
	| "misread"
	| "wrongExact"
	| "wrongFamily"
	| "noResult"
	| "falsePositive"
	| "trueNegative";

export type Score = {
	clipCount: number;
	/** Of the clips that show a Bosch ECU. null when there is none. */
	correctPercent: number | null;
	identifiedPercent: number | null;
	wrongExactCount: number;
	/** Family only results that name another family than the unit's. */
	wrongFamilyCount: number;
	falsePositiveCount: number;
	/** Of the correct clips. */
	medianFrameCount: number | null;
};

function classifyOutcome(catalog: Catalog, clip: Clip, result: ClipOutcome): Category {
	const { expectedSerial, expectedFamilyId } = clip;
	if (expectedSerial === null) return result.outcome === null ? "trueNegative" : "falsePositive";
	if (result.outcome === null) return "noResult";

	const isUnitOffered = result.serials.includes(expectedSerial);
	const isFamilyOffered = result.familyId !== null && result.familyId === expectedFamilyId;
	if (result.outcome === "exact") return isUnitOffered ? "correct" : "wrongExact";
	if (result.outcome === "family" && !isFamilyOffered) return "wrongFamily";
	const isOnFile = catalog.unitsBySerial.has(expectedSerial);
	if (!isOnFile && result.serialRead === expectedSerial) return "correct";
	return isUnitOffered || isFamilyOffered ? "identifiedOnly" : "misread";
}

export function scoreClips(catalog: Catalog, clips: readonly Clip[]): Score {
	const results = clips.map((clip) => {
		const result = replayClip(catalog, clip);
		return { category: classifyOutcome(catalog, clip, result), frameCount: result.frameCount };
	});
	const countResults = (category: Category) =>
		results.filter((result) => result.category === category).length;
	const ecuClipCount = clips.filter((clip) => clip.expectedSerial !== null).length;
	const getPercent = (count: number) => (ecuClipCount === 0 ? null : (100 * count) / ecuClipCount);
	const frameCounts = results
		.flatMap(({ category, frameCount }) => (category === "correct" ? (frameCount ?? []) : []))
		.sort((left, right) => left - right);
	return {
		clipCount: clips.length,
		correctPercent: getPercent(countResults("correct")),
		identifiedPercent: getPercent(countResults("correct") + countResults("identifiedOnly")),
		wrongExactCount: countResults("wrongExact"),
		wrongFamilyCount: countResults("wrongFamily"),
		falsePositiveCount: countResults("falsePositive"),
		medianFrameCount: frameCounts[Math.floor(frameCounts.length / 2)] ?? null,
	};
}
