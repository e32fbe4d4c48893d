import { readFileSync } from "node:fs";
import { loadBundledCatalog } from "@test/catalogs";
import { createScanSession, reduceFrame } from "@/domain/scan/scanSession";
import { getReplayFrame } from "../camera/replay";
import clips from "./clips.json";
import { selectScenarios } from "./selectScenarios";

const FRAME_COUNT = 120;

function replayScenario(id, { mode = "auto", isTorchOn = false, dismissedOutcome = null } = {}) {
	const { label } = selectScenarios(id);
	let session = createScanSession({ catalog: loadBundledCatalog(), mode, dismissedOutcome });
	for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
		session = reduceFrame(session, getReplayFrame(label, frameIndex, isTorchOn));
	}
	return session;
}

describe("scripted labels on the bundled catalog", () => {
	it.each([
		["exact", { kind: "exact", isOemMatch: true, isFamilyMatch: true }],
		["no-vehicles", { kind: "exact", serial: "0281012345" }],
		["qr", { kind: "exact", serial: "0281012345", reading: { source: "qr" } }],
		["barcode", { kind: "exact", reading: { source: "barcode" } }],
		["family-only", { kind: "family" }],
		["not-found", { kind: "notFound" }],
		["near-miss", { reason: "notOnFile" }],
		["split-vote", { reason: "splitVote" }],
		["partial-reading", { reason: "partialReading" }],
		["oem-conflict", { reason: "oemConflict" }],
		["family-conflict", { reason: "familyConflict" }],
		["multiple-labels", { reason: "multipleLabels" }],
		["oem-only", { reason: "oemOnly" }],
	])("%s opens %j", (id, expectedOutcome) => {
		expect(replayScenario(id).outcome).toMatchObject(expectedOutcome);
	});

	it.each([
		["caution-protection", "tuning_protection"],
		["caution-locked", "locked_from_2020"],
	])("%s opens a unit whose family has the caution %s", (id, expectedCaution) => {
		const { unitsBySerial, familiesById } = loadBundledCatalog();
		const unit = unitsBySerial.get(replayScenario(id).outcome.serial);

		expect(familiesById.get(unit.familyId).caution).toBe(expectedCaution);
	});

	it.each([
		["no-label", "auto", null],
		["reading", "auto", null],
		["low-light", "auto", "lowLight"],
		["other-supplier", "auto", "noBoschLabel"],
		["upside-down", "auto", "turnPhone"],
		["two-labels", "auto", "multipleLabels"],
		["unknown-code", "code", "switchToAuto"],
	])("%s in %s mode opens nothing and has the hint %s", (id, mode, hint) => {
		const { outcome, liveReading } = replayScenario(id, { mode });

		expect({ outcome, hint: liveReading.hint }).toEqual({ outcome: null, hint });
	});

	it("low-light is read with the torch on", () => {
		expect(replayScenario("low-light", { isTorchOn: true }).outcome.kind).toBe("exact");
	});

	it("same-label repeats its dismissed outcome", () => {
		const dismissedOutcome = replayScenario("same-label").outcome;

		const { repeatedOutcome } = replayScenario("same-label", { dismissedOutcome });

		expect(repeatedOutcome.serial).toBe(dismissedOutcome.serial);
	});
});

describe("recorded clips", () => {
	const fixtureClips = readFileSync(require.resolve("@test/fixtures/clips/synthetic.jsonl"), "utf8")
		.trim()
		.split("\n")
		.map((line) => JSON.parse(line));

	it.each(clips)("$id opens its unit", ({ id, expectedSerial }) => {
		expect(replayScenario(id).outcome).toMatchObject({ kind: "exact", serial: expectedSerial });
	});

	it.each(clips)("$id has the unedited frames of its fixture clip", ({ fixtureId, frames }) => {
		expect(frames).toEqual(fixtureClips.find((clip) => clip.id === fixtureId).frames);
	});
});
