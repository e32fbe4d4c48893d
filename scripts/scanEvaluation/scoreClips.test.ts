import { loadFixtureCatalog } from "@test/catalogs";
import { repeatText } from "@test/scanFrames";
import { scoreClips } from "./scoreClips";

it.each([
	[
		"the expected unit",
		"0281012345",
		"0 281 012 345",
		{ correctPercent: 100, medianFrameCount: 5 },
	],
	[
		"the right reading of an unknown serial",
		"0281012845",
		"0 281 012 845",
		{ correctPercent: 100 },
	],
	[
		"the expected unit as a candidate",
		"0281012345",
		"0 281 012 845",
		{ correctPercent: 0, identifiedPercent: 100 },
	],
	["the expected family", "0281012345", "EDC16C2", { correctPercent: 0, identifiedPercent: 100 }],
	["another unit", "0281012345", "0 281 012 645", { identifiedPercent: 0, wrongExactCount: 1 }],
	["another family", "0281012345", "EDC17C46", { identifiedPercent: 0, wrongFamilyCount: 1 }],
	["no result", "0281012345", "BOSCH", { identifiedPercent: 0, medianFrameCount: null }],
	[
		"a result for a label that is no ECU",
		null,
		"0 281 012 345",
		{ correctPercent: null, falsePositiveCount: 1 },
	],
])("scores %s", (_description, expectedSerial, line, expectedScore) => {
	const clip = {
		id: "clip",
		expectedSerial,
		expectedFamilyId: "EDC16C2",
		frames: repeatText(30, line),
	};
	expect(scoreClips(loadFixtureCatalog(), [clip])).toMatchObject(expectedScore);
});
