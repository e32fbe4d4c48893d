import { useEffect } from "react";
import { useOpenOutcome } from "@/components/catalog/useOpenOutcome";
import type { ScanFrame, ScanOutcome } from "@/domain/scan/types";
import { useServices } from "@/services/ServicesContext";
import { useCatalog } from "@/stores/CatalogContext";
import { useScanSessionStore, useSettingsStore } from "@/stores/StoresContext";
import type { CameraControls } from "./useCameraControls";

/** Runs a scan session while the camera is active, and opens its outcome. */
export function useScanner({ mode, activeLens, exposureEv }: CameraControls, isActive: boolean) {
	const { triggerHaptic } = useServices();
	const catalog = useCatalog();
	const openOutcome = useOpenOutcome();
	const isHapticEnabled = useSettingsStore((state) => state.settings.haptics);
	// Only actions are selected here, so that a frame does not re-render the caller.
	const startSession = useScanSessionStore((state) => state.startSession);
	const stopSession = useScanSessionStore((state) => state.stopSession);
	const addFrame = useScanSessionStore((state) => state.addFrame);

	useEffect(() => {
		if (!isActive) return;
		startSession(catalog, mode);
		return stopSession;
	}, [isActive, catalog, mode, startSession, stopSession]);

	function openScanOutcome(outcome: ScanOutcome) {
		const cameraSettings = { lens: activeLens?.lens ?? "wide", exposureEv };
		openOutcome(outcome, { kind: "camera", cameraSettings });
	}

	function handleFrame(frame: ScanFrame) {
		const outcome = addFrame(frame);
		if (outcome === null) return;
		const isMatch = outcome.kind === "exact" || outcome.kind === "family";
		if (isMatch && isHapticEnabled) triggerHaptic();
		openScanOutcome(outcome);
	}

	return { handleFrame, openScanOutcome };
}
