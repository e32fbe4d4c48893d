import type { Catalog } from "@/domain/catalog/types";
import type { ScanOutcome } from "@/domain/scan/types";
import type { Serial } from "@/domain/serial/serial";
import { lookupSerial } from "./lookupSerial";

/** `labelText` is the raw text of the scan that the typed `serial` corrects. */
export function lookupTypedSerial(catalog: Catalog, serial: Serial, labelText = ""): ScanOutcome {
	return lookupSerial(catalog, serial, {
		serial,
		uncertainIndexes: [],
		confidence: 1,
		source: "typed",
		rawText: labelText,
	});
}
