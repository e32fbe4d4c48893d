import type { Catalog } from "@/domain/catalog/types";
import type {
	Candidate,
	ExactOutcome,
	FamilyOutcome,
	NotFoundOutcome,
	Reading,
} from "@/domain/scan/types";
import type { MatchKind, ScanRecord } from "./types";

/** A candidate that the user selected in Suggestions. */
type SuggestedOutcome = Candidate & { kind: "suggested"; reading: Reading };

/** An outcome that opens Result. */
export type FinalOutcome = ExactOutcome | SuggestedOutcome | FamilyOutcome | NotFoundOutcome;

/** The fields of a record that come from the outcome. */
export type RecordMatch = Omit<ScanRecord, "id" | "createdAt" | "lens" | "exposureEv" | "note">;

export function createRecordMatch(catalog: Catalog, outcome: FinalOutcome): RecordMatch {
	const { serial, rawText, source, confidence } = outcome.reading;
	const matchWithoutUnit = {
		rawText,
		source,
		confidence,
		serialRead: serial,
		matchKind: getMatchKind(outcome),
		matchedSerial: null,
		familyId: null,
		isOemMatch: false,
		isFamilyMatch: false,
	};
	if (outcome.kind === "notFound") return matchWithoutUnit;
	if (outcome.kind === "family") return { ...matchWithoutUnit, familyId: outcome.familyId };
	return {
		...matchWithoutUnit,
		matchedSerial: outcome.serial,
		familyId: catalog.unitsBySerial.get(outcome.serial)?.familyId ?? null,
		isOemMatch: outcome.isOemMatch,
		isFamilyMatch: outcome.isFamilyMatch,
	};
}

function getMatchKind(outcome: FinalOutcome): MatchKind {
	if (outcome.kind === "notFound") return "none";
	if (outcome.kind === "exact" && outcome.reading.source === "typed") return "manual";
	return outcome.kind;
}
