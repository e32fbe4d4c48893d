import type { Catalog, EcuUnit } from "@/domain/catalog/types";
import type {
	Reading,
	ScanOutcome,
	SerialReading,
	SuggestionReason,
	SuggestionsOutcome,
} from "@/domain/scan/types";
import { isCompleteSerial, type Serial } from "@/domain/serial/serial";
import { findConflict, type LabelEvidence, matchEvidence } from "./labelEvidence";
import { findCompletionUnits, findNearMissUnits, findUnits } from "./nearMiss";
import { compareEvidenceMatches, rankCandidates } from "./rankCandidates";

/** The end of the lookup order: Family only, else Not found. */
export function lookupFamily(
	reading: Reading,
	{ familyId }: LabelEvidence,
): SuggestionsOutcome["fallback"] {
	return familyId === null ? { kind: "notFound", reading } : { kind: "family", reading, familyId };
}

/** Suggests `units` and the units of the label's OEM number, or continues the lookup order. */
export function suggestUnits(
	units: readonly EcuUnit[],
	reason: SuggestionReason,
	reading: Reading,
	evidence: LabelEvidence,
	votedSerials?: readonly Serial[],
): ScanOutcome {
	const candidates = rankCandidates(
		[...units, ...evidence.oemUnits],
		reading,
		evidence,
		votedSerials,
	);
	// By edit count alone, the contradicted unit would come first.
	if (reason === "oemConflict" || reason === "familyConflict")
		candidates.sort(compareEvidenceMatches);
	const fallback = lookupFamily(reading, evidence);
	if (candidates.length === 0) return fallback;
	return { kind: "suggestions", reading, reason, candidates, fallback };
}

/** Returns the units that a complete or partial `reading` may stand for, its own unit included. */
function findSimilarUnits(
	catalog: Catalog,
	{ serial, uncertainIndexes }: SerialReading,
): EcuUnit[] {
	if (!isCompleteSerial(serial)) return findCompletionUnits(catalog, serial);
	return [...findUnits(catalog, [serial]), ...findNearMissUnits(catalog, serial, uncertainIndexes)];
}

/** The lookup order for a stable reading: Exact, Suggestions, Family only, Not found. */
export function lookupSerial(
	catalog: Catalog,
	reading: SerialReading,
	evidence: LabelEvidence,
): ScanOutcome {
	const unit = catalog.unitsBySerial.get(reading.serial);
	if (!unit)
		return suggestUnits(findSimilarUnits(catalog, reading), "notOnFile", reading, evidence);

	// Only OCR misreads: the label's text never overrules a decoded or typed serial.
	const conflict = reading.source === "text" ? findConflict(catalog, unit, evidence) : null;
	if (conflict)
		return suggestUnits(findSimilarUnits(catalog, reading), conflict, reading, evidence);
	return { kind: "exact", reading, serial: unit.serial, ...matchEvidence(unit, evidence) };
}

/** The lookup order for a split, partial or missing reading. It never returns Exact. */
export function lookupUnstableReading(
	catalog: Catalog,
	reading: Reading,
	evidence: LabelEvidence,
	votedSerials: readonly Serial[] = [],
): ScanOutcome {
	const { serial } = reading;
	if (serial === null) return suggestUnits([], "oemOnly", reading, evidence);
	const reason = !isCompleteSerial(serial) ? "partialReading" : "splitVote";
	const units = [
		...findSimilarUnits(catalog, { ...reading, serial }),
		...findUnits(catalog, votedSerials),
	];
	return suggestUnits(units, reason, reading, evidence, votedSerials);
}
