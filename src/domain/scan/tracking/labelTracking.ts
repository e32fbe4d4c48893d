import {
	hasCompetingSerials,
	hasEcuEvidence,
	listRecognitions,
	listVotes,
	type Observation,
} from "@/domain/scan/observation/observation";
import { isCompleteVote } from "@/domain/scan/observation/serialVote";
import { MIN_MATCHING_VOTE_COUNT } from "@/domain/scan/voting/voteFusion";
import { compareLabels } from "./compareLabels";

/** Recognitions of one label after which the best available result opens. */
export const TIMEOUT_RECOGNITION_COUNT = 25;
/** Consecutive recognitions that do not detect the label after which it has left the box. */
export const LABEL_LOST_RECOGNITION_COUNT = 8;
/** Recognitions of a different ECU label, with none of this one between, that replace it. */
const LABEL_CHANGE_RECOGNITION_COUNT = 2;
/** Recognitions with a single serial after which a second label has left the box. */
const SECOND_LABEL_LOST_RECOGNITION_COUNT = 5;
/** A label that became legible within this many recognitions is still coming into focus. */
const FOCUS_RECOGNITION_COUNT = 3;
/** Bounds the code scans that arrive between recognitions. */
const MAX_OBSERVATION_COUNT = 4 * TIMEOUT_RECOGNITION_COUNT;

/** The label in the guide box. */
export type TrackedLabel = {
	/** Oldest first. Empty when there is no label. */
	observations: readonly Observation[];
	/** Observations of a possibly different label, which later join or replace `observations`. */
	pendingObservations: readonly Observation[];
	/** How many of `pendingObservations` show a different ECU label. */
	differentCount: number;
	/** Consecutive recognitions that do not detect the label. */
	missCount: number;
	/** True once a code scan has run on this label. */
	hasCodeScan: boolean;
};

export function createTrackedLabel(observations: readonly Observation[] = []): TrackedLabel {
	const hasCodeScan = observations.some((observation) => observation.hasCodeScan);
	return { observations, pendingObservations: [], differentCount: 0, missCount: 0, hasCodeScan };
}

/** Drops the frames with two labels once one label remains: their evidence could be the other's. */
function dropSecondLabel(observations: readonly Observation[]): readonly Observation[] {
	const lastIndex = observations.findLastIndex(hasCompetingSerials);
	const later = observations.slice(lastIndex + 1);
	return listRecognitions(later).length >= SECOND_LABEL_LOST_RECOGNITION_COUNT
		? later
		: observations;
}

function dropOldObservations(observations: readonly Observation[]): readonly Observation[] {
	const oldest = listRecognitions(observations).at(-TIMEOUT_RECOGNITION_COUNT);
	return observations
		.slice(oldest ? observations.indexOf(oldest) : 0)
		.slice(-MAX_OBSERVATION_COUNT);
}

/** Adds `observation` and those pending to the label. */
function acceptObservation(label: TrackedLabel, observation: Observation): TrackedLabel {
	const all = [...label.observations, ...label.pendingObservations, observation];
	const extendedLabel = createTrackedLabel(dropOldObservations(dropSecondLabel(all)));
	return { ...extendedLabel, hasCodeScan: label.hasCodeScan || extendedLabel.hasCodeScan };
}

/** Buffers `observation`, since one blurred frame can look like a different label. */
function deferObservation(
	label: TrackedLabel,
	observation: Observation,
	isDifferent: boolean,
): TrackedLabel {
	const pendingObservations = dropOldObservations([...label.pendingObservations, observation]);
	const differentCount = label.differentCount + Number(isDifferent && hasEcuEvidence(observation));
	const isReplaced =
		differentCount >= LABEL_CHANGE_RECOGNITION_COUNT ||
		listRecognitions(pendingObservations).length >= LABEL_LOST_RECOGNITION_COUNT;
	return isReplaced
		? createTrackedLabel(pendingObservations)
		: { ...label, pendingObservations, differentCount };
}

/** Adds `observation`, and forgets the observations of any label that has left the box. */
export function trackLabel(label: TrackedLabel, observation: Observation): TrackedLabel {
	const identifyingObservations = label.observations.filter(
		(each) => hasEcuEvidence(each) || each.isOtherPart,
	);
	const comparison = compareLabels(observation, identifyingObservations);
	const isLabelDetected =
		comparison === "same" || hasEcuEvidence(observation) || observation.hasBoschName;
	const missCount = isLabelDetected ? 0 : label.missCount + Number(observation.isRecognition);
	if (!isLabelDetected) {
		const isLost = label.observations.length === 0 || missCount >= LABEL_LOST_RECOGNITION_COUNT;
		if (isLost) return { ...createTrackedLabel(), missCount };
		if (!observation.isRecognition) return { ...label, hasCodeScan: true };
	}

	const isDifferent = comparison === "different";
	const shouldDefer = comparison === "unknown" ? label.pendingObservations.length > 0 : isDifferent;
	const nextLabel = shouldDefer
		? deferObservation(label, observation, isDifferent)
		: acceptObservation(label, observation);
	return { ...nextLabel, missCount };
}

/**
 * Drops the leading observations that show another label than the newer half. `trackLabel` misses
 * a move to a label whose single frames have too little text to compare.
 */
export function dropPreviousLabel(observations: readonly Observation[]): readonly Observation[] {
	const middleIndex = Math.floor(observations.length / 2);
	const newerHalf = observations.slice(middleIndex);
	let startIndex = 0;
	for (const [index, observation] of observations.slice(0, middleIndex).entries()) {
		const comparison = compareLabels(observation, newerHalf);
		if (comparison === "same") break;
		if (comparison === "different") startIndex = index + 1;
	}
	return observations.slice(startIndex);
}

/** Returns true after TIMEOUT_RECOGNITION_COUNT recognitions, unless the label just became legible. */
export function hasTimedOut(observations: readonly Observation[]): boolean {
	const recognitions = listRecognitions(observations);
	if (recognitions.length < TIMEOUT_RECOGNITION_COUNT) return false;
	const recent = recognitions.slice(-FOCUS_RECOGNITION_COUNT);
	const hasEarlierEvidence = observations.some(
		(each) => hasEcuEvidence(each) && !recent.includes(each),
	);
	const isVoteInProgress =
		listVotes(recent).some(isCompleteVote) &&
		listVotes(recognitions).filter(isCompleteVote).length < MIN_MATCHING_VOTE_COUNT;
	return hasEarlierEvidence && !isVoteInProgress;
}
