import type { Catalog, EcuUnit } from "@/domain/catalog/types";
import type { EvidenceMatch } from "@/domain/scan/types";
import { findNearMissUnits } from "./nearMiss";

/** The label's fields other than the serial. They are the independent check of a reading. */
export type LabelEvidence = {
	/** The units that carry an OEM number on the label. A number that is not on file adds none. */
	oemUnits: readonly EcuUnit[];
	/** The family that the label clearly names. */
	familyId: string | null;
};

export const NO_EVIDENCE: LabelEvidence = { oemUnits: [], familyId: null };

export function matchEvidence(unit: EcuUnit, evidence: LabelEvidence): EvidenceMatch {
	return {
		isOemMatch: evidence.oemUnits.includes(unit),
		isFamilyMatch: unit.familyId === evidence.familyId,
	};
}

/** EDC15C is a generic name of EDC15C6. EDC16C3 is none of EDC16C34, whose number it would split. */
function isGenericNameOf(name: string, familyId: string): boolean {
	return familyId.startsWith(name) && !/^\d\d/.test(familyId.slice(name.length - 1));
}

/**
 * Returns true when the label's family rules `unit` out, even as a candidate. A name that may be
 * truncated ("EDC17C1" for EDC17C10) does not.
 */
export function isExcludedByFamily(unit: EcuUnit, { familyId }: LabelEvidence): boolean {
	if (familyId === null) return false;
	return !unit.familyId.startsWith(familyId) && !isGenericNameOf(unit.familyId, familyId);
}

/** Returns the fact on the label that contradicts `unit`, or null. */
export function findConflict(
	catalog: Catalog,
	unit: EcuUnit,
	evidence: LabelEvidence,
): "oemConflict" | "familyConflict" | null {
	const { familyId, oemUnits } = evidence;
	const { isOemMatch, isFamilyMatch } = matchEvidence(unit, evidence);
	if (oemUnits.length > 0 && !isOemMatch) return "oemConflict";
	if (isExcludedByFamily(unit, evidence)) return "familyConflict";
	if (familyId === null || isFamilyMatch || isOemMatch) return null;
	if (!isGenericNameOf(familyId, unit.familyId)) return "familyConflict";

	// A generic name can also be a family of its own: ME7.1 and ME7.1.1 have adjacent serials.
	const neighbors = findNearMissUnits(catalog, unit.serial);
	return neighbors.some((neighbor) => neighbor.familyId === familyId) ? "familyConflict" : null;
}
