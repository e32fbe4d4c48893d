import type { Catalog, EcuUnit } from "@/domain/catalog/types";
import { findFamilyIds } from "@/domain/lookup/familyNames";
import { isExcludedByFamily, NO_EVIDENCE } from "@/domain/lookup/labelEvidence";
import { lookupTypedSerial } from "@/domain/lookup/lookupTypedSerial";
import { createDigitLine } from "@/domain/scan/observation/digitLine";
import { extractSerials } from "@/domain/scan/observation/extractSerials";
import { areSimilarSerials } from "@/domain/scan/tracking/compareLabels";
import type { ScanOutcome } from "@/domain/scan/types";
import type { Serial } from "@/domain/serial/serial";
import type { RecordMatch } from "./recordMatch";
import { getRecordSerial } from "./retention";
import type { ScanRecord } from "./types";

/**
 * Looks up the `serial` that corrects a scan. The family and the OEM number in the scan's `rawText`
 * count only if `serial` can be the serial of that label.
 */
export function lookupCorrectedSerial(
	catalog: Catalog,
	serial: Serial,
	rawText: string,
): ScanOutcome {
	const votes = extractSerials(rawText.split("\n").map(createDigitLine));
	const isSameLabel =
		votes.length === 0 || votes.some((vote) => areSimilarSerials(vote.serial, serial));
	return lookupTypedSerial(catalog, serial, isSameLabel ? rawText : "");
}

/** Returns the fields that a correction changes, or null if `match` gives the same answer. */
export function getCorrectedFields(record: ScanRecord, match: RecordMatch): RecordMatch | null {
	const isSameAnswer =
		getRecordSerial(match) === getRecordSerial(record) &&
		match.matchedSerial === record.matchedSerial &&
		match.familyId === record.familyId;
	return isSameAnswer ? null : { ...match, rawText: record.rawText };
}

/** Returns a family that `rawText` names, if every family that it names rules `unit` out. */
export function findConflictingFamilyId(
	catalog: Catalog,
	unit: EcuUnit,
	rawText: string,
): string | undefined {
	const familyIds = findFamilyIds(catalog, rawText.split("\n"));
	const isExcluded = familyIds.every((familyId) =>
		isExcludedByFamily(unit, { ...NO_EVIDENCE, familyId }),
	);
	return isExcluded ? familyIds[0] : undefined;
}
