import type { Catalog, EcuUnit } from "@/domain/catalog/types";
import { findConflict, type LabelEvidence, NO_EVIDENCE } from "@/domain/lookup/labelEvidence";
import { lookupSerial, lookupUnsettledReading } from "@/domain/lookup/lookupSerial";
import { findUnits } from "@/domain/lookup/nearMiss";
import { findDifferingIndexes } from "@/domain/serial/serial";
import { collectEvidence, isBoschEcu, selectObservationsSince } from "./collectEvidence";
import {
	createCompetingReading,
	createReadingWithoutSerial,
	createTextReading,
	createUnsettledReading,
} from "./labelReading";
import { hasTimedOut, type TrackedLabel } from "./labelTracking";
import { listVotes, type Observation } from "./observation";
import { findRivalSerials, isConclusive, isFullyLegible } from "./readingChecks";
import type { ScanMode, ScanOutcome } from "./types";
import { countFullReads, fuseVotes, isStable, listWins, tallyVotes } from "./voteFusion";

type Observations = readonly Observation[];

/** Fewer votes than this do not justify a Not found result. */
const MIN_NOT_FOUND_WIN_COUNT = 2;

/** Returns the screen that `label` opens now, or null to keep scanning. The first rule wins. */
export function decideOutcome(
	catalog: Catalog,
	mode: ScanMode,
	label: TrackedLabel,
): ScanOutcome | null {
	const { observations, pendingObservations } = label;
	const codeOutcome = decideByCode(catalog, [...observations, ...pendingObservations]);
	if (codeOutcome) return codeOutcome;

	const isAwaitingCodeScan = mode === "auto" && !label.hasCodeScan;
	const isLabelChanging = pendingObservations.length > 0;
	if (isAwaitingCodeScan || isLabelChanging || !isBoschEcu(observations)) return null;

	const isTimedOut = hasTimedOut(observations);
	const twoLabels = observations.findLast(({ competingSerials }) => competingSerials.length > 0);
	if (twoLabels) return isTimedOut ? suggestCompetingSerials(catalog, twoLabels) : null;

	return (
		decideByOemNumber(catalog, observations, collectEvidence(catalog, observations)) ??
		decideByVote(catalog, observations, isTimedOut) ??
		(isTimedOut ? decideAtTimeout(catalog, observations) : null)
	);
}

function decideByCode(catalog: Catalog, observations: Observations): ScanOutcome | null {
	const latest = observations.at(-1);
	if (!latest?.codeReading || latest.competingSerials.length > 0) return null;
	const ownObservations = selectObservationsSince(observations, latest.codeReading.serial);
	// A code does not wait for a second OCR result.
	return lookupSerial(catalog, latest.codeReading, collectEvidence(catalog, ownObservations, 1));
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
	const outcome = lookupSerial(catalog, createTextReading(tally, observations), evidence);
	return outcome.kind === "exact" ? outcome : null;
}

/** Settles on a stable vote. The less the label's other facts confirm it, the more it must prove. */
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
		? findUnits(catalog, rivalSerials).every((rival) => findConflict(rival, evidence) !== null)
		: rivalSerials.length === 0 && isFullyLegible(tally) && (isConclusive(tally) || isTimedOut);
	return isTrusted ? outcome : null;
}

/** Opens the best that the evidence supports. */
function decideAtTimeout(catalog: Catalog, observations: Observations): ScanOutcome | null {
	const evidence = collectEvidence(catalog, observations);
	// An OEM number that was read only once may confirm a reading. It suggests no unit by itself.
	const { oemUnits } = collectEvidence(catalog, observations, 1);
	const confirmedOutcome = decideByOemNumber(catalog, observations, { ...evidence, oemUnits });
	if (confirmedOutcome) return confirmedOutcome;

	const tally = fuseVotes(observations);
	const votedSerials = tally?.votes.map((vote) => vote.serial) ?? [];
	const reading = tally
		? createUnsettledReading(tally, observations)
		: createReadingWithoutSerial(observations);
	const outcome = lookupUnsettledReading(catalog, reading, votedSerials, evidence);
	const winCount = tally ? listWins(tally).length : 0;
	return outcome.kind === "notFound" && winCount < MIN_NOT_FOUND_WIN_COUNT ? null : outcome;
}

/** Offers the units of two labels in one frame. The frame's other facts could belong to either. */
function suggestCompetingSerials(catalog: Catalog, observation: Observation): ScanOutcome {
	const reading = createCompetingReading(observation);
	return lookupUnsettledReading(catalog, reading, observation.competingSerials, NO_EVIDENCE);
}
