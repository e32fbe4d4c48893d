import type { Catalog } from "@/domain/catalog/types";
import { getOfferedFamilyId, listOfferedSerials } from "@/domain/scan/outcomes";
import { createScanSession, reduceFrame } from "@/domain/scan/scanSession";
import type { Serial } from "@/domain/serial/serial";
import type { Clip } from "./clips";

/** The first screen that a clip opens in Auto mode. `--outcomes` prints one per line. */
export type ClipOutcome = {
	id: string;
	outcome: "exact" | "suggestions" | "family" | "not_found" | null;
	/** The frames consumed. */
	frameCount: number | null;
	serialRead: Serial | null;
	/** The matched unit, or the candidates. */
	serials: Serial[];
	familyId: string | null;
};

export function replayClip(catalog: Catalog, { id, frames }: Clip): ClipOutcome {
	let session = createScanSession({ catalog, mode: "auto" });
	for (const [frameIndex, frame] of frames.entries()) {
		session = reduceFrame(session, frame);
		const { outcome } = session;
		if (outcome === null) continue;
		return {
			id,
			outcome: outcome.kind === "notFound" ? "not_found" : outcome.kind,
			frameCount: frameIndex + 1,
			serialRead: outcome.reading.serial,
			serials: listOfferedSerials(outcome),
			familyId: getOfferedFamilyId(catalog, outcome),
		};
	}
	return { id, outcome: null, frameCount: null, serialRead: null, serials: [], familyId: null };
}
