import type { Catalog } from "@/domain/catalog/types";
import type { Serial } from "@/domain/serial/serial";
import type { ScanOutcome } from "./types";

/** Returns the matched unit's serial, or the candidates' serials. */
export function listOfferedSerials(outcome: ScanOutcome): Serial[] {
	if (outcome.kind === "exact") return [outcome.serial];
	return outcome.kind === "suggestions" ? outcome.candidates.map(({ serial }) => serial) : [];
}

/** Returns the family that `outcome` shows, or that its "None of these" offers. */
export function getOfferedFamilyId(catalog: Catalog, outcome: ScanOutcome): string | null {
	if (outcome.kind === "exact") return catalog.unitsBySerial.get(outcome.serial)?.familyId ?? null;
	const result = outcome.kind === "suggestions" ? outcome.fallback : outcome;
	return result.kind === "family" ? result.familyId : null;
}
