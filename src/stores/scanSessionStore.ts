import { createStore } from "zustand/vanilla";
import type { Catalog } from "@/domain/catalog/types";
import { createScanSession, reduceFrame, type ScanSession } from "@/domain/scan/scanSession";
import type { ScanFrame, ScanMode, ScanOutcome } from "@/domain/scan/types";

export type ScanSessionState = {
	/** null while scanning is paused. */
	session: ScanSession | null;
	/** The outcome that the camera opened last. The next session does not reopen it by itself. */
	previousOutcome: ScanOutcome | null;
	startSession: (catalog: Catalog, mode: ScanMode) => void;
	stopSession: () => void;
	/** Returns the outcome, and stops the session, when this frame settles the scan. */
	addFrame: (frame: ScanFrame) => ScanOutcome | null;
};

export function createScanSessionStore() {
	return createStore<ScanSessionState>()((set, get) => ({
		session: null,
		previousOutcome: null,
		startSession: (catalog, mode) => {
			set({
				session: createScanSession({ catalog, mode, dismissedOutcome: get().previousOutcome }),
			});
		},
		stopSession: () => set({ session: null }),
		addFrame: (frame) => {
			const { session } = get();
			// Frames that were in flight when the camera stopped still arrive.
			if (session === null) return null;
			const nextSession = reduceFrame(session, frame);
			const { outcome } = nextSession;
			set(
				outcome === null ? { session: nextSession } : { session: null, previousOutcome: outcome },
			);
			return outcome;
		},
	}));
}
