import type { Catalog } from "@/domain/catalog/types";
import type { FamilyOutcome, NotFoundOutcome, Reading, ScanOutcome } from "@/domain/scan/types";
import { findDifferingIndexes, type Serial } from "@/domain/serial/serial";
import { findNearMissUnits } from "./nearMiss";

const MAX_CANDIDATE_COUNT = 5;

/** The lookup order: Exact, Suggestions, Family only, Not found. */
export function lookupSerial(catalog: Catalog, serial: Serial, reading: Reading): ScanOutcome {
	const familyId = reading.rawText.split(/\s+/).find((word) => catalog.familiesById.has(word));
	const unit = catalog.unitsBySerial.get(serial);
	if (unit) {
		const isFamilyMatch = unit.familyId === familyId;
		return { kind: "exact", reading, serial, isOemMatch: false, isFamilyMatch };
	}
	const fallback: FamilyOutcome | NotFoundOutcome = familyId
		? { kind: "family", reading, familyId }
		: { kind: "notFound", reading };
	const candidates = findNearMissUnits(catalog, serial)
		.filter((neighbor) => !familyId || neighbor.familyId === familyId)
		.map((neighbor) => ({
			serial: neighbor.serial,
			differingIndexes: findDifferingIndexes(serial, neighbor.serial),
			isOemMatch: false,
			isFamilyMatch: neighbor.familyId === familyId,
		}))
		.slice(0, MAX_CANDIDATE_COUNT);
	if (candidates.length === 0) return fallback;
	return { kind: "suggestions", reading, reason: "notOnFile", candidates, fallback };
}
