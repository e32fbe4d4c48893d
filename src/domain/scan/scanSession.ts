import type { Catalog } from "@/domain/catalog/types";
import { collectEvidence } from "./decision/collectEvidence";
import { decideOutcome } from "./decision/decideOutcome";
import { isBoschEcu } from "./decision/isBoschEcu";
import { isRepeatedOutcome } from "./dismissal";
import {
	type HintCounters,
	INITIAL_HINT_COUNTERS,
	incrementHintCounters,
	selectHint,
} from "./hints";
import { findCodeReading, hasCompetingSerials, type Observation } from "./observation/observation";
import { observeFrame } from "./observation/observeFrame";
import { createTrackedLabel, type TrackedLabel, trackLabel } from "./tracking/labelTracking";
import type { LiveReading, ScanFrame, ScanMode, ScanOutcome } from "./types";
import { fuseVotes, summarizeTally } from "./voting/voteFusion";

export type ScanSession = {
	/** The screen to open. Once it is set, later frames change nothing. */
	outcome: ScanOutcome | null;
	/** The outcome of a label that the user has dismissed and that is still in the box. */
	repeatedOutcome: ScanOutcome | null;
	liveReading: LiveReading;

	catalog: Catalog;
	mode: ScanMode;
	/** The outcome that the user closed last. null once its label has left the box. */
	dismissedOutcome: ScanOutcome | null;
	label: TrackedLabel;
	hintCounters: HintCounters;
};

type ScanOptions = { catalog: Catalog; mode: ScanMode; dismissedOutcome?: ScanOutcome | null };

/** Recognitions without a label that end a dismissal. A restarted camera needs some to focus. */
export const DISMISSAL_EXPIRY_RECOGNITION_COUNT = 20;

const NO_READING = { serial: null, uncertainIndexes: [], confidence: 0 };

export function createScanSession({
	catalog,
	mode,
	dismissedOutcome = null,
}: ScanOptions): ScanSession {
	return {
		outcome: null,
		repeatedOutcome: null,
		liveReading: { ...NO_READING, familyId: null, hint: null },
		catalog,
		mode,
		dismissedOutcome,
		label: createTrackedLabel(),
		hintCounters: INITIAL_HINT_COUNTERS,
	};
}

/**
 * Returns the session after `frame`, or the same object if nothing changes. The stages are the
 * directories observation/ (one frame), tracking/ (the frames of one label), voting/ (their serial)
 * and decision/ (the screen to open).
 */
export function reduceFrame(session: ScanSession, frame: ScanFrame): ScanSession {
	if (session.outcome) return session;
	let next = session;
	const observation = observeFrame(session.catalog, session.mode, frame);
	if (observation) {
		next = updateLabel(next, observation);
		next = updateLiveReading(next, observation);
		next = updateOutcome(next);
	}
	return updateHint(next, frame);
}

function updateLabel(session: ScanSession, observation: Observation): ScanSession {
	const label = trackLabel(session.label, observation);
	const isBoxEmpty = label.missCount >= DISMISSAL_EXPIRY_RECOGNITION_COUNT;
	const isSameLabel = label.observations.some((each) => session.label.observations.includes(each));
	return {
		...session,
		label,
		dismissedOutcome: isBoxEmpty ? null : session.dismissedOutcome,
		repeatedOutcome: isSameLabel ? session.repeatedOutcome : null,
	};
}

function updateLiveReading(session: ScanSession, observation: Observation): ScanSession {
	const observations = isBoschEcu(session.label.observations) ? session.label.observations : [];
	const tally = fuseVotes(observations);
	const { serial, uncertainIndexes, confidence } =
		findCodeReading(observations) ?? (tally ? summarizeTally(tally) : NO_READING);
	const { familyId, oemUnits } = collectEvidence(session.catalog, observations);
	const hasEvidence = serial !== null || familyId !== null || oemUnits.length > 0;
	return {
		...session,
		liveReading: { ...session.liveReading, serial, uncertainIndexes, confidence, familyId },
		hintCounters: hasEvidence
			? INITIAL_HINT_COUNTERS
			: incrementHintCounters(session.hintCounters, observation),
	};
}

function updateOutcome(session: ScanSession): ScanSession {
	const { catalog, mode, label, dismissedOutcome } = session;
	const outcome = decideOutcome(catalog, mode, label);
	if (!outcome) return session;
	if (dismissedOutcome && isRepeatedOutcome(catalog, outcome, dismissedOutcome)) {
		// Without the same serial it may be a similar label, which must not open the dismissed unit.
		const hasSameSerial = outcome.reading.serial === dismissedOutcome.reading.serial;
		return { ...session, repeatedOutcome: hasSameSerial ? dismissedOutcome : outcome };
	}
	return { ...session, outcome, repeatedOutcome: null };
}

function updateHint(session: ScanSession, frame: ScanFrame): ScanSession {
	const hasMultipleLabels = session.label.observations.some(hasCompetingSerials);
	const hint = selectHint(session.mode, frame.lowLight, session.hintCounters, hasMultipleLabels);
	if (hint === session.liveReading.hint) return session;
	return { ...session, liveReading: { ...session.liveReading, hint } };
}
