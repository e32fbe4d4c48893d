import type { Catalog } from "@/domain/catalog/types";
import type { ScanOutcome, SerialReading } from "@/domain/scan/types";
import { hasEcuPrefix, type Serial } from "@/domain/serial/serial";
import { findFamilyIds } from "./familyNames";
import type { LabelEvidence } from "./labelEvidence";
import { lookupFamily, lookupSerial } from "./lookupSerial";
import { findOemNumbers, findOemUnits } from "./oemNumbers";
import { rankCandidates } from "./rankCandidates";

function readTextEvidence(catalog: Catalog, labelText: string): LabelEvidence {
	const lines = labelText.split("\n");
	const [familyId = null, ...otherFamilyIds] = findFamilyIds(catalog, lines);
	return {
		oemUnits: findOemUnits(catalog, findOemNumbers(catalog, lines)),
		familyId: otherFamilyIds.length === 0 ? familyId : null,
	};
}

/**
 * Looks up a typed, normalized `serial`. `labelText` is the raw text of the scan that it corrects,
 * and supplies the family and the OEM number.
 */
export function lookupTypedSerial(catalog: Catalog, serial: Serial, labelText = ""): ScanOutcome {
	const reading: SerialReading = {
		serial,
		uncertainIndexes: [],
		confidence: 1,
		source: "typed",
		rawText: labelText,
	};
	const evidence = readTextEvidence(catalog, labelText);
	const oemUnits = hasEcuPrefix(serial) ? [] : findOemUnits(catalog, [serial]);
	if (oemUnits.length === 0) return lookupSerial(catalog, reading, evidence);

	// The typed digits are no serial, so the candidates have nothing to differ from.
	const candidates = rankCandidates(
		oemUnits,
		{ serial: null, uncertainIndexes: [] },
		{ oemUnits, familyId: null },
	);
	const fallback = lookupFamily(reading, evidence);
	return { kind: "suggestions", reading, reason: "typedOemNumber", candidates, fallback };
}
