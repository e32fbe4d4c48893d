import type { Lens } from "@/domain/scan/camera";
import type { EvidenceMatch, ScanSource } from "@/domain/scan/types";
import type { Serial } from "@/domain/serial/serial";

export const MATCH_KINDS = ["exact", "suggested", "family", "manual", "none"] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

export type ScanRecord = EvidenceMatch & {
	id: string;
	/** ISO 8601 date and time in UTC. */
	createdAt: string;
	rawText: string;
	/** A partial reading contains UNREAD_CHARACTER. */
	serialRead: Serial | null;
	matchedSerial: Serial | null;
	familyId: string | null;
	matchKind: MatchKind;
	source: ScanSource;
	/** 0 to 1. */
	confidence: number;
	lens: Lens;
	exposureEv: number;
	/** The user's text about the job or the car. Empty when there is none. */
	note: string;
};
