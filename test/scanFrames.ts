import type { Catalog } from "@/domain/catalog/types";
import type { Observation } from "@/domain/scan/observation/observation";
import { observeFrame } from "@/domain/scan/observation/observeFrame";
import { createScanSession, reduceFrame } from "@/domain/scan/scanSession";
import type { ScanFrame } from "@/domain/scan/types";
import { loadFixtureCatalog } from "./catalogs";

/** An OCR result, with a code scan that found nothing. */
export function createTextFrame(...texts: string[]): ScanFrame {
	return { texts, codes: [], lowLight: false };
}

/** A code scan without a new OCR result. */
export function createCodeFrame(value: string, format = "code-39"): ScanFrame {
	return { texts: null, codes: [{ format, value }], lowLight: false };
}

export function repeatFrame(frameCount: number, frame: ScanFrame): ScanFrame[] {
	return Array.from({ length: frameCount }, () => frame);
}

export function repeatText(frameCount: number, ...texts: string[]): ScanFrame[] {
	return repeatFrame(frameCount, createTextFrame(...texts));
}

export function observeFrames(
	catalog: Catalog,
	...frames: (ScanFrame | ScanFrame[])[]
): Observation[] {
	return frames.flat().flatMap((frame) => observeFrame(catalog, "auto", frame) ?? []);
}

/** Returns a function that runs frames through a new session, in Auto mode by default. */
export function createFrameScanner(options: Partial<Parameters<typeof createScanSession>[0]> = {}) {
	const session = createScanSession({ catalog: loadFixtureCatalog(), mode: "auto", ...options });
	return (...frames: (ScanFrame | ScanFrame[])[]) => frames.flat().reduce(reduceFrame, session);
}
