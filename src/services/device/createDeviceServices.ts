import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { Appearance, Linking, Share } from "react-native";
import type { Services } from "@/services/services";
import { createFrameSource } from "./camera/createFrameSource";
import { createStorage } from "./createStorage";
import { readCatalogAsset, readSearchIndexAsset } from "./readAssets";

/** Call once, before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createDeviceServices(): Services {
	SplashScreen.preventAutoHideAsync();
	return {
		frameSource: createFrameSource(),
		storage: createStorage(),
		readCatalogAsset,
		readSearchIndexAsset,
		triggerHaptic: () => {
			impactAsync(ImpactFeedbackStyle.Medium).catch(console.warn);
		},
		copyText: async (text) => {
			await setStringAsync(text);
		},
		shareText: async (text) => {
			await Share.share({ message: text });
		},
		openSystemSettings: () => Linking.openSettings(),
		setSystemAppearance: (appearance) =>
			Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
		hideSplashScreen: SplashScreen.hide,
		getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
		getCurrentTime: () => new Date(),
		createId: randomUUID,
	};
}
