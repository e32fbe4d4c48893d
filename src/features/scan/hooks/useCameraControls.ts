import { useState } from "react";
import { resolveLens } from "@/domain/scan/camera";
import type { LensCapabilities } from "@/services/frameSource";
import { useSettingsStore } from "@/stores/StoresContext";
import { useOverride } from "./useOverride";

export type CameraControls = ReturnType<typeof useCameraControls>;

export function useCameraControls(lenses: LensCapabilities[], isActive: boolean) {
	const [mode, setMode] = useOverride(useSettingsStore((state) => state.settings.defaultMode));
	const [selectedLens, selectLens] = useOverride(
		useSettingsStore((state) => state.settings.defaultLens),
	);
	const [exposureEv, setExposureEv] = useState(0);
	const [isTorchOn, setIsTorchOn] = useState(false);
	// The torch does not come back on by itself when scanning resumes.
	if (!isActive && isTorchOn) setIsTorchOn(false);

	const resolvedLens = resolveLens(
		selectedLens,
		lenses.map(({ lens }) => lens),
	);
	const activeLens = lenses.find(({ lens }) => lens === resolvedLens) ?? lenses[0];

	return {
		mode,
		setMode,
		activeLens,
		selectLens,
		exposureEv: activeLens?.supportsExposure ? exposureEv : 0,
		setExposureEv,
		isTorchOn: isTorchOn && activeLens?.hasTorch === true,
		setIsTorchOn,
	};
}
