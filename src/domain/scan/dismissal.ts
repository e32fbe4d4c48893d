import type { Catalog } from "@/domain/catalog/types";
import { findUnits } from "@/domain/lookup/nearMiss";
import { isCompleteSerial } from "@/domain/serial/serial";
import { getOfferedFamilyId, listOfferedSerials } from "./outcomes";
import { areSimilarSerials } from "./tracking/compareLabels";
import type { ScanOutcome } from "./types";

const SPECIFICITY = { noUnit: 0, candidates: 1, completeSerial: 2, exact: 3 };

function getSpecificity({ kind, reading }: ScanOutcome): number {
	if (kind === "exact") return SPECIFICITY.exact;
	if (isCompleteSerial(reading.serial)) return SPECIFICITY.completeSerial;
	return kind === "suggestions" ? SPECIFICITY.candidates : SPECIFICITY.noUnit;
}

function listFamilyIds(catalog: Catalog, outcome: ScanOutcome): string[] {
	const familyId = getOfferedFamilyId(catalog, outcome);
	if (familyId !== null) return [familyId];
	return findUnits(catalog, listOfferedSerials(outcome)).map((unit) => unit.familyId);
}

function haveCommonValue(left: readonly string[], right: readonly string[]): boolean {
	return left.some((value) => right.includes(value));
}

function hasCertainReading(outcome: ScanOutcome): boolean {
	const isUnstable = outcome.kind === "suggestions" && outcome.reason === "splitVote";
	return outcome.reading.confidence === 1 && !isUnstable;
}

function isSameLabel(catalog: Catalog, left: ScanOutcome, right: ScanOutcome): boolean {
	if (left.reading.serial !== null && right.reading.serial !== null) {
		// Two certain readings that differ are two labels, unless OCR misread a decoded serial.
		const haveSameSource = left.reading.source === right.reading.source;
		return haveSameSource && hasCertainReading(left) && hasCertainReading(right)
			? left.reading.serial === right.reading.serial
			: areSimilarSerials(left.reading.serial, right.reading.serial);
	}
	const leftSerials = listOfferedSerials(left);
	const rightSerials = listOfferedSerials(right);
	return leftSerials.length > 0 && rightSerials.length > 0
		? haveCommonValue(leftSerials, rightSerials)
		: haveCommonValue(listFamilyIds(catalog, left), listFamilyIds(catalog, right));
}

/** Returns true when `outcome` is for the label of `dismissedOutcome` and is no more specific. */
export function isRepeatedOutcome(
	catalog: Catalog,
	outcome: ScanOutcome,
	dismissedOutcome: ScanOutcome,
): boolean {
	if (getSpecificity(outcome) > getSpecificity(dismissedOutcome)) return false;
	if (outcome.kind === "exact")
		return listOfferedSerials(dismissedOutcome).includes(outcome.serial);
	return isSameLabel(catalog, outcome, dismissedOutcome);
}
