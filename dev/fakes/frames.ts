import type { ScanFrame } from "@/domain/scan/types";

/** By default, both recognizers ran on the frame and found nothing. */
export function createFrame(frame: Partial<ScanFrame> = {}): ScanFrame {
	return { texts: [], codes: [], lowLight: false, ...frame };
}
