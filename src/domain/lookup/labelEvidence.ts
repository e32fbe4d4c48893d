import type { EcuUnit } from "@/domain/catalog/types";
import type { EvidenceMatch } from "@/domain/scan/types";

/** The label's facts other than the serial. They are the independent check of a reading. */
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

/**
 * Returns true when the label's family rules `unit` out. A name that may have lost its end
 * ("EDC15P" for EDC15P+) or that has an 8 for a zero ("EDC17C18" for EDC17C10) does not.
 */
export function isExcludedByFamily(unit: EcuUnit, { familyId }: LabelEvidence): boolean {
	return [...(familyId ?? "")].some((character, index) => {
		const unitCharacter = unit.familyId[index];
		return character !== unitCharacter && !(character === "8" && unitCharacter === "0");
	});
}

/** Returns the fact on the label that contradicts `unit`, or null. */
export function findConflict(
	unit: EcuUnit,
	evidence: LabelEvidence,
): "oemConflict" | "familyConflict" | null {
	const { isOemMatch, isFamilyMatch } = matchEvidence(unit, evidence);
	if (evidence.oemUnits.length > 0 && !isOemMatch) return "oemConflict";
	if (evidence.familyId === null || isFamilyMatch) return null;
	return isOemMatch && !isExcludedByFamily(unit, evidence) ? null : "familyConflict";
}
