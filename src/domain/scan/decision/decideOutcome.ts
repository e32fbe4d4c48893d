import type { Catalog, EcuUnit } from "@/domain/catalog/types";
import { findConflict, type LabelEvidence, NO_EVIDENCE } from "@/domain/lookup/labelEvidence";
import { lookupSerial, lookupUnstableReading, suggestUnits } from "@/domain/lookup/lookupSerial";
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
import type { Reading, ScanMode, ScanOutcome, SerialReading } from "@/domain/scan/types";
import {
	findAlternativeSerials,
	isConclusive,
	isSerialLegible,
} from "@/domain/scan/voting/voteChecks";
import {
	countCompleteReads,
	fuseVotes,
	isStable,
	listMatchingVotes,
	tallyVotes,
} from "@/domain/scan/voting/voteFusion";
import { findDifferingIndexes } from "@/domain/serial/serial";
import { collectEvidence, selectObservationsSince } from "./collectEvidence";
import {
	createReadingWithoutSerial,
	createTextReading,
	createUnstableReading,
} from "./createReading";
import { isBoschEcu } from "./isBoschEcu";

type Observations = readonly Observation[];

/** The observations, with the first decode, after which a code that is not on file opens. */
const CODE_OBSERVATION_COUNT = 4;

/** Returns the screen that `label` opens now, or null to keep scanning. The first match applies. */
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
	const multipleLabelObservation = observations.findLast(hasCompetingSerials);
	if (multipleLabelObservation)
		return isTimedOut ? suggestCompetingSerials(catalog, multipleLabelObservation) : null;

	return (
		decideByOemNumber(catalog, observations, collectEvidence(catalog, observations)) ??
		decideByVote(catalog, observations, isTimedOut) ??
		(isTimedOut ? decideAtTimeout(catalog, dropPreviousLabel(observations)) : null)
	);
}

/** A decoded serial is certain. If it is not on file, the outcome waits for the family. */
function decideByCode(
	catalog: Catalog,
	mode: ScanMode,
	observations: Observations,
	reading: SerialReading,
): ScanOutcome | null {
	const serialObservations = selectObservationsSince(observations, reading.serial);
	const outcome = lookupSerial(catalog, reading, collectEvidence(catalog, serialObservations));
	const isAwaitingText = mode === "auto" && serialObservations.length < CODE_OBSERVATION_COUNT;
	return outcome.kind !== "exact" && isAwaitingText ? null : outcome;
}

/** Returns Exact for the one unit that both the OEM number and some frame's serial name. */
function decideByOemNumber(
	catalog: Catalog,
	observations: Observations,
	evidence: LabelEvidence,
): ScanOutcome | null {
	const [tally, ...otherTallies] = evidence.oemUnits
		.map((unit) => tallyVotes(observations, unit.serial))
		.filter((each) => countCompleteReads(each) > 0);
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

/** Looks up a stable vote. One that neither OEM number nor family confirms needs more checks. */
function decideByVote(
	catalog: Catalog,
	observations: Observations,
	isTimedOut: boolean,
): ScanOutcome | null {
	const tally = fuseVotes(observations);
	if (!tally || !isStable(tally) || !isSerialLegible(tally)) return null;
	const evidence = collectEvidence(catalog, selectObservationsSince(observations, tally.serial));
	const outcome = lookupSerial(catalog, createTextReading(tally, observations), evidence);
	const alternativeSerials = findAlternativeSerials(tally.serial, listVotes(observations));

	const isExact = outcome.kind === "exact";
	if (isExact && (outcome.isOemMatch || outcome.isFamilyMatch)) {
		const isAmbiguous = findUnits(catalog, alternativeSerials).some(
			(unit) => findConflict(catalog, unit, evidence) === null,
		);
		return isAmbiguous ? null : outcome;
	}
	if (alternativeSerials.length > 0) return null;
	return isTimedOut || isConclusive(tally, isExact) ? outcome : null;
}

/** Returns the best outcome that the evidence supports. */
function decideAtTimeout(catalog: Catalog, observations: Observations): ScanOutcome | null {
	// An OEM number that was read only once may confirm a reading. It suggests no unit by itself.
	const evidence = collectEvidence(catalog, observations, { minOemReadCount: 1 });
	return (
		decideByOemNumber(catalog, observations, evidence) ?? suggestBestReading(catalog, observations)
	);
}

function suggestBestReading(catalog: Catalog, observations: Observations): ScanOutcome | null {
	const tally = fuseVotes(observations);
	const isRepeated = tally !== null && listMatchingVotes(tally).length > 1;
	const serialObservations = isRepeated
		? selectObservationsSince(observations, tally.serial)
		: observations;
	const outcome = lookupUnstableReading(
		catalog,
		tally ? createUnstableReading(tally, observations) : createReadingWithoutSerial(observations),
		collectEvidence(catalog, serialObservations),
		listVotes(serialObservations).map((vote) => vote.serial),
	);
	// A single vote that matches nothing is more likely noise than an unknown unit.
	return outcome.kind === "notFound" && !isRepeated ? null : outcome;
}

/** Offers the units of two labels in one frame. Its other evidence could belong to either. */
function suggestCompetingSerials(catalog: Catalog, observation: Observation): ScanOutcome {
	const { competingSerials, codeReading } = observation;
	const units = findUnits(catalog, competingSerials);
	const reading: Reading = {
		// The candidates are separate labels, not variants of one reading. Not found names the first.
		serial: units.length > 0 ? null : (competingSerials[0] ?? null),
		uncertainIndexes: [],
		confidence: 0,
		source: codeReading?.source ?? "text",
		rawText: codeReading?.rawText ?? observation.rawText,
	};
	return suggestUnits(units, "multipleLabels", reading, NO_EVIDENCE);
}
