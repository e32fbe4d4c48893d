import type { Catalog } from "@/domain/catalog/types";
import { lookupSerial } from "@/domain/lookup/lookupSerial";
import { hasEcuPrefix, type Serial } from "@/domain/serial/serial";
import type { LiveReading, ScanFrame, ScanMode, ScanOutcome, ScanSource } from "./types";

const VOTE_WINDOW_SIZE = 20;
const STABLE_WIN_COUNT = 5;
const STABLE_WIN_SHARE = 0.6;

type ScanOptions = { catalog: Catalog; mode: ScanMode; dismissedOutcome?: ScanOutcome | null };

export type ScanSession = ScanOptions & {
	votes: Serial[];
	outcome: ScanOutcome | null;
	repeatedOutcome: ScanOutcome | null;
	liveReading: LiveReading;
};

export function createScanSession(options: ScanOptions): ScanSession {
	const liveReading = {
		serial: null,
		uncertainIndexes: [],
		confidence: 0,
		familyId: null,
		hint: null,
	};
	return { ...options, votes: [], outcome: null, repeatedOutcome: null, liveReading };
}

function findSerial(text: string): Serial | undefined {
	return text
		.replace(/[ .-]/g, "")
		.match(/02[68][01][\dS]\d{5}/g)
		?.find(hasEcuPrefix);
}

function openOutcome(
	session: ScanSession,
	serial: Serial,
	source: ScanSource,
	rawText: string,
): ScanSession {
	const outcome = lookupSerial(session.catalog, serial, {
		serial,
		uncertainIndexes: [],
		confidence: 1,
		source,
		rawText,
	});
	if (session.dismissedOutcome?.reading.serial === serial)
		return { ...session, repeatedOutcome: outcome };
	return { ...session, outcome };
}

export function reduceFrame(session: ScanSession, frame: ScanFrame): ScanSession {
	if (session.outcome) return session;
	for (const code of session.mode === "text" ? [] : (frame.codes ?? [])) {
		const serial = findSerial(code.value);
		if (serial)
			return openOutcome(session, serial, code.format === "qr-code" ? "qr" : "barcode", code.value);
	}
	const rawText = session.mode === "code" ? "" : (frame.texts ?? []).join("\n");
	const serial = findSerial(rawText);
	const hint = frame.lowLight ? "lowLight" : null;
	if (!serial) return { ...session, liveReading: { ...session.liveReading, hint } };
	const votes = [...session.votes, serial].slice(-VOTE_WINDOW_SIZE);
	const winCount = votes.filter((vote) => vote === serial).length;
	const confidence = winCount / votes.length;
	const next: ScanSession = {
		...session,
		votes,
		liveReading: { ...session.liveReading, serial, confidence, hint },
	};
	const isStable = winCount >= STABLE_WIN_COUNT && confidence >= STABLE_WIN_SHARE;
	return isStable ? openOutcome(next, serial, "text", rawText) : next;
}
