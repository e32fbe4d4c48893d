import { loadFixtureCatalog } from "@test/catalogs";
import { observeFrames, repeatText } from "@test/scanFrames";
import { findAlternativeSerials, isConclusive, isSerialLegible } from "./voteChecks";
import { fuseVotes, isStable, summarizeTally } from "./voteFusion";

/** The keys of `frameCountsByLine` contain spaces, so they keep their insertion order. */
function fuseLines(frameCountsByLine) {
	const frames = Object.entries(frameCountsByLine).flatMap(([line, frameCount]) =>
		repeatText(frameCount, line),
	);
	return fuseVotes(observeFrames(loadFixtureCatalog(), frames));
}

describe("fuseVotes", () => {
	it("returns null without a vote", () => {
		expect(fuseLines({ "012 345": 5 })).toBeNull();
	});

	it.each([
		["the majority", { "0 281 012 345": 3, "0 281 012 745": 2 }, "0281012345"],
		["one zero over three 8s", { "0 281 012 348": 3, "0 281 012 340": 1 }, "0281012340"],
		["positions of partial votes", { "0 281 012 3#5": 1, "0 281 012 #4": 1 }, "0281012345"],
		["only the last 20 votes", { "0 281 012 745": 20, "0 281 012 345": 11 }, "0281012345"],
		[
			"a serial that was read over a combination of positions",
			{ "0 281 012 399": 3, "0 281 012 509": 2 },
			"0281012399",
		],
	])("takes %s", (_description, lines, serial) => {
		expect(fuseLines(lines).serial).toBe(serial);
	});
});

describe("isStable", () => {
	it.each([
		["5 matching votes", { "0 281 012 345": 5 }],
		["60% of the votes", { "0 281 012 345": 6, "0 281 012 745": 4 }],
		["matches from partial votes", { "0 281 012 3#5": 3, "0 281 012 #45": 2 }],
		["matches from fragments", { "0 281 012 345": 2, "812 345": 3 }],
	])("accepts %s", (_description, lines) => {
		expect(isStable(fuseLines(lines))).toBe(true);
	});

	it.each([
		["4 matching votes", { "0 281 012 345": 4 }],
		["less than 60% of the votes", { "0 281 012 345": 5, "0 281 012 745": 4 }],
		["an unread position", { "0 281 012 3#5": 9 }],
		["a position that one frame read", { "0 281 012 345": 1, "0 281 012": 9 }],
		["a split that partial votes hide", { "0 281 012 345": 2, "0 281 012 745": 2, "0 281 012": 9 }],
	])("rejects %s", (_description, lines) => {
		expect(isStable(fuseLines(lines))).toBe(false);
	});
});

describe("summarizeTally", () => {
	it("returns the mean vote share and the positions below 60%", () => {
		const summary = summarizeTally(fuseLines({ "0 281 012 345": 5, "0 281 012 745": 5 }));
		expect(summary.confidence).toBeCloseTo(0.95);
		expect(summary.uncertainIndexes).toEqual([7]);
	});

	it("gives an unread position no share", () => {
		expect(summarizeTally(fuseLines({ "0 281 012 3": 1 }))).toEqual({
			serial: "02810123??",
			uncertainIndexes: [8, 9],
			confidence: 0.8,
		});
	});
});

describe("vote checks", () => {
	it.each([
		[
			"a minority that is commonly misread as the majority",
			{ "0 281 012 645": 9, "0 281 012 845": 1 },
			["0281012845"],
		],
		[
			"a minority that is a misreading of the majority",
			{ "0 281 012 345": 9, "0 281 012 845": 1 },
			[],
		],
		["an 8 that most frames read as 9", { "0 281 012 349": 9, "0 281 012 348": 1 }, ["0281012348"]],
		["an 8 from frames that read zeros as 8", { "8 281 812 348": 9 }, ["0281012340"]],
		["an 8 that two verbatim votes confirm", { "8 281 812 348": 9, "0 281 012 348": 2 }, []],
	])("lists the alternatives given %s", (_description, lines, alternativeSerials) => {
		const { serial, votes } = fuseLines(lines);
		expect(findAlternativeSerials(serial, votes)).toEqual(alternativeSerials);
	});

	it("finds a serial illegible when only a minority of repaired votes completes it", () => {
		expect(isSerialLegible(fuseLines({ "281 012 349": 5, "281 012 34": 5 }))).toBe(false);
		expect(isSerialLegible(fuseLines({ "281 012 349": 6, "281 012 34": 4 }))).toBe(true);
	});

	it("is conclusive at once when every vote is verbatim and equal", () => {
		expect(isConclusive(fuseLines({ "0 281 012 345": 5 }), true)).toBe(true);
	});

	it.each([
		[10, false],
		[15, true],
	])("needs %i repaired reads to be conclusive when isExact is %s", (readCount, isExact) => {
		expect(isConclusive(fuseLines({ "281 012 345": readCount - 1 }), isExact)).toBe(false);
		expect(isConclusive(fuseLines({ "281 012 345": readCount }), isExact)).toBe(true);
	});
});
