import type { ScanRecord } from "@/domain/history/types";
import { createTimeline } from "../fakes/records";

/** Has every match kind, and one unit (0281039901) that is not in the catalog. */
export function createSampleHistory(currentTime: Date): ScanRecord[] {
	return createTimeline(
		[
			{ serial: "0281017946", note: "Passat, stage 1", isOemMatch: true },
			{ serial: "0261S04390", source: "qr", confidence: 1, rawText: "0261S04390" },
			{
				serial: "0281012845",
				matchKind: "suggested",
				matchedSerial: "0281012345",
				familyId: "EDC16C2",
				confidence: 0.82,
			},
			{
				serial: "0281039774",
				matchKind: "family",
				matchedSerial: null,
				familyId: "EDC17C46",
				rawText: "BOSCH\n0 281 039 774\nEDC17C46",
			},
			{
				serial: "0281013332",
				matchKind: "manual",
				source: "typed",
				confidence: 1,
				rawText: "0281013332",
				note: "Grey C4 of Mr. Meier, replacement unit to be cloned before Friday",
			},
			{ serial: "0281039562", matchKind: "none", matchedSerial: null },
			{ serial: "0281039901", familyId: "EDC17C64" },
			{ serial: "0281014061", source: "barcode", confidence: 1, rawText: "0281014061" },
		],
		currentTime,
	);
}
