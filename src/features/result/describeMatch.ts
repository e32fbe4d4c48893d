import type { TFunction } from "i18next";
import { joinDetails } from "@/components/ui/joinDetails";
import type { ScanRecord } from "@/domain/history/types";
import type { EvidenceMatch } from "@/domain/scan/types";
import { formatSerial, isCompleteSerial } from "@/domain/serial/serial";
import type { Result } from "./hooks/useResult";

/** Returns the caution for a result that is less certain than an exact match, else null. */
export function getMatchCaution(
	t: TFunction,
	{ target, serial, record, unmatchedUnit, conflictingFamilyId }: Result,
): string | null {
	if (target.kind === "family") {
		const isNotOnFile = isCompleteSerial(serial) && !unmatchedUnit;
		const cause = t(isNotOnFile ? "result.cautions.notOnFile" : "result.cautions.notIdentified");
		return `${cause} ${t("result.cautions.familyOnly")}`;
	}
	const cautions = [
		conflictingFamilyId && t("result.cautions.familyConflict", { familyId: conflictingFamilyId }),
		record?.matchKind === "suggested" ? getSuggestedCaution(t, record) : null,
	];
	return joinDetails(cautions, " ") || null;
}

function getSuggestedCaution(
	t: TFunction,
	{ serialRead, matchedSerial, source }: ScanRecord,
): string {
	if (serialRead === null || serialRead === matchedSerial || source === "typed")
		return t("result.cautions.suggested");
	const unbreakableSerial = formatSerial(serialRead).replaceAll(" ", "\u00A0");
	return `${t("result.cautions.readAs", { serial: unbreakableSerial })} ${t("result.cautions.suggested")}`;
}

/** Says which of the label's other facts confirm the unit. null when none does. */
export function describeEvidenceMatch(
	t: TFunction,
	{ isOemMatch, isFamilyMatch }: EvidenceMatch,
): string | null {
	if (isOemMatch && isFamilyMatch) return t("result.evidence.oemNumberAndFamily");
	if (isOemMatch) return t("result.evidence.oemNumber");
	if (isFamilyMatch) return t("result.evidence.family");
	return null;
}
