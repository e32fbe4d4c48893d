import type { Catalog, EcuFamily, EcuUnit } from "@/domain/catalog/types";
import type { ScanRecord } from "./types";

/** What a record's identifiers refer to in the current catalog. */
export type RecordTarget =
	| { kind: "unit"; unit: EcuUnit; family: EcuFamily }
	| { kind: "family"; family: EcuFamily }
	| { kind: "notFound" }
	/** A catalog update removed the record's unit or family. */
	| { kind: "removed" };

export function resolveRecord(
	catalog: Catalog,
	{ matchedSerial, familyId }: Pick<ScanRecord, "matchedSerial" | "familyId">,
): RecordTarget {
	if (matchedSerial !== null) {
		const unit = catalog.unitsBySerial.get(matchedSerial);
		const family = unit && catalog.familiesById.get(unit.familyId);
		return unit && family ? { kind: "unit", unit, family } : { kind: "removed" };
	}
	if (familyId !== null) {
		const family = catalog.familiesById.get(familyId);
		return family ? { kind: "family", family } : { kind: "removed" };
	}
	return { kind: "notFound" };
}
