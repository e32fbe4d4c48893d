import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { type Lens, resolveLens } from "@/domain/scan/camera";
import { useServices } from "@/services/ServicesContext";
import { useSettingsStore } from "@/stores/StoresContext";

type LensSetting = {
	/** null while the list loads. Empty when the camera is unavailable. */
	presentLenses: Lens[] | null;
	/** The saved lens, or the wide lens when this phone lacks the saved one. */
	defaultLens: Lens;
};

export function useLensSetting(): LensSetting {
	const { frameSource } = useServices();
	const savedLens = useSettingsStore((state) => state.settings.defaultLens);
	const [presentLenses, setPresentLenses] = useState<Lens[] | null>(null);

	useFocusEffect(
		useCallback(() => {
			frameSource
				.listLenses()
				.then((capabilities) => setPresentLenses(capabilities.map(({ lens }) => lens)))
				.catch(() => setPresentLenses([]));
		}, [frameSource]),
	);

	const defaultLens = presentLenses === null ? savedLens : resolveLens(savedLens, presentLenses);
	return { presentLenses, defaultLens };
}
