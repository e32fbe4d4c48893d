import type { Catalog, EcuUnit } from "@/domain/catalog/types";
import { findConflict, type LabelEvidence, NO_EVIDENCE } from "@/domain/lookup/labelEvidence";
import { lookupSerial, lookupUnsettledReading, suggestUnits } from "@/domain/lookup/lookupSerial";
import { findUnits } from "@/domain/lookup/nearMiss";
import {
	findCodeReading,
	hasCompetingSerials,
	listVotes,
	type Observation,
} from "@/domain/scan/observation/observation";
import { areSimilarSerials } from "@/domain/scan/tracking/compareLabels";
import {
	dropPreviousLabel,
	hasTimedOut,
	type TrackedLabel,
} from "@/domain/scan/tracking/labelTracking";
import type { ScanMode, ScanOutcome, SerialReading } from "@/domain/scan/types";
import { findRivalSerials, isConclusive, isFullyLegible } from "@/domain/scan/voting/voteChecks";
import {
	countFullReads,
	fuseVotes,
	isStable,
	listWins,
	tallyVotes,
} from "@/domain/scan/voting/voteFusion";
import { findDifferingIndexes } from "@/domain/serial/serial";
import { collectEvidence, selectObservationsSince } from "./collectEvidence";
import {
	createCompetingReading,
	createReadingWithoutSerial,
	createTextReading,
	createUnsettledReading,
} from "./createReading";
import { isBoschEcu } from "./isBoschEcu";

type Observations = readonly Observation[];

/** The observations, with the first decode, after which a code that is not on file opens. */
const CODE_OBSERVATION_COUNT = 4;

/** Returns the screen that `label` opens now, or null to keep scanning. The first rule wins. */
export function decideOutcome(
	catalog: Catalog,
	mode: ScanMode,
	label: TrackedLabel,
): ScanOutcome | null {
	const { observations, pendingObservations } = label;
	const isLabelChanging = pendingObservations.length > 0;
	const latestObservations = isLabelChanging ? pendingObservations : observations;
	const codeReading = findCodeReading(latestObservations);
	if (codeReading) return decideByCode(catalog, mode, latestObservations, codeReading);

	const isAwaitingCodeScan = mode === "auto" && !label.hasCodeScan;
	if (isAwaitingCodeScan || isLabelChanging || !isBoschEcu(observations)) return null;

	const isTimedOut = hasTimedOut(observations);
	const competing = observations.findLast(hasCompetingSerials);
	if (competing) return isTimedOut ? suggestCompetingSerials(catalog, competing) : null;

	return (
		decideByOemNumber(catalog, observations, collectEvidence(catalog, observations)) ??
		decideByVote(catalog, observations, isTimedOut) ??
		(isTimedOut ? decideAtTimeout(catalog, dropPreviousLabel(observations)) : null)
	);
}

/** A decoded serial is certain. If it is not on file, OCR gets a moment to read the family. */
function decideByCode(
	catalog: Catalog,
	mode: ScanMode,
	observations: Observations,
	reading: SerialReading,
): ScanOutcome | null {
	const ownObservations = selectObservationsSince(observations, reading.serial);
	const outcome = lookupSerial(catalog, reading, collectEvidence(catalog, ownObservations));
	const isAwaitingText = mode === "auto" && ownObservations.length < CODE_OBSERVATION_COUNT;
	return outcome.kind !== "exact" && isAwaitingText ? null : outcome;
}

/** Settles on the one unit that both the OEM number and some frame's serial name. */
function decideByOemNumber(
	catalog: Catalog,
	observations: Observations,
	evidence: LabelEvidence,
): ScanOutcome | null {
	const [tally, ...otherTallies] = evidence.oemUnits
		.map((unit) => tallyVotes(observations, unit.serial))
		.filter((each) => countFullReads(each) > 0);
	if (!tally || otherTallies.length > 0) return null;
	const isNeighbor = (unit: EcuUnit) =>
		findDifferingIndexes(unit.serial, tally.serial).length === 1;
	if (evidence.oemUnits.some(isNeighbor)) return null;
	// One old read is enough here, so a distant serial since then may mean another label.
	const latestVote = listVotes(observations).at(-1);
	if (latestVote && !areSimilarSerials(latestVote.serial, tally.serial)) return null;
	const outcome = lookupSerial(catalog, createTextReading(tally, observations), evidence);
	return outcome.kind === "exact" ? outcome : null;
}

/** Settles on a stable vote. One that the label's other facts do not confirm gets more checks. */
function decideByVote(
	catalog: Catalog,
	observations: Observations,
	isTimedOut: boolean,
): ScanOutcome | null {
	const tally = fuseVotes(observations);
	if (!tally || !isStable(tally)) return null;
	const evidence = collectEvidence(catalog, selectObservationsSince(observations, tally.serial));
	const outcome = lookupSerial(catalog, createTextReading(tally, observations), evidence);
	const rivalSerials = findRivalSerials(tally.serial, listVotes(observations));

	const isConfirmed = outcome.kind === "exact" && (outcome.isOemMatch || outcome.isFamilyMatch);
	const isTrusted = isConfirmed
		? findUnits(catalog, rivalSerials).every(
				(rival) => findConflict(catalog, rival, evidence) !== null,
			)
		: rivalSerials.length === 0 &&
			isFullyLegible(tally) &&
			(isConclusive(tally, outcome.kind === "exact") || isTimedOut);
	return isTrusted ? outcome : null;
}

/** Opens the best that the evidence supports. */
function decideAtTimeout(catalog: Catalog, observations: Observations): ScanOutcome | null {
	// An OEM number that was read only once may confirm a reading. It suggests no unit by itself.
	const { oemUnits } = collectEvidence(catalog, observations, 1);
	const { familyId } = collectEvidence(catalog, observations);
	return (
		decideByOemNumber(catalog, observations, { oemUnits, familyId }) ??
		suggestBestReading(catalog, observations)
	);
}

function suggestBestReading(catalog: Catalog, observations: Observations): ScanOutcome | null {
	const tally = fuseVotes(observations);
	const isRepeated = tally !== null && listWins(tally).length > 1;
	const ownObservations = isRepeated
		? selectObservationsSince(observations, tally.serial)
		: observations;
	const outcome = lookupUnsettledReading(
		catalog,
		tally ? createUnsettledReading(tally, observations) : createReadingWithoutSerial(observations),
		collectEvidence(catalog, ownObservations),
	);
	// A single vote that matches nothing is more likely noise than an unknown unit.
	return outcome.kind === "notFound" && !isRepeated ? null : outcome;
}

/** Offers the units of two labels in one frame. The frame's other facts could belong to either. */
function suggestCompetingSerials(catalog: Catalog, observation: Observation): ScanOutcome {
	const units = findUnits(catalog, observation.competingSerials);
	return suggestUnits(units, "multipleLabels", createCompetingReading(observation), NO_EVIDENCE);
}
