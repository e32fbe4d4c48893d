import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastOverlay } from "@/components/ui/ToastOverlay";
import { DatabaseUnavailableScreen } from "@/features/errors/DatabaseUnavailableScreen";
import { ErrorBoundary } from "@/features/errors/ErrorBoundary";
import { createI18n } from "@/i18n/createI18n";
import { resolveLanguageTag } from "@/i18n/languages";
import { RootNavigator } from "@/navigation/RootNavigator";
import { ServicesContext, useServices } from "@/services/ServicesContext";
import type { Services } from "@/services/services";
import { subscribeToAppState } from "@/services/subscribeToAppState";
import { CatalogContext } from "@/stores/CatalogContext";
import { createStores } from "@/stores/createStores";
import { StoresContext, useSettingsStore } from "@/stores/StoresContext";
import { useCatalogLoader } from "@/stores/useCatalogLoader";
import { usePreloadHistory } from "@/stores/usePreloadHistory";
import { fontSourcesByFamily } from "@/theme/fonts";
import { ColorSchemeContext } from "@/theme/theme";

export function App({ services }: { services: Services }) {
	const [stores] = useState(() => createStores(services));
	return (
		<ServicesContext value={services}>
			<StoresContext value={stores}>
				<GestureHandlerRootView>
					<SafeAreaProvider>
						<KeyboardProvider>
							<PreferencesProvider>
								<ErrorBoundary>
									<AppContent />
								</ErrorBoundary>
							</PreferencesProvider>
						</KeyboardProvider>
					</SafeAreaProvider>
				</GestureHandlerRootView>
			</StoresContext>
		</ServicesContext>
	);
}

/** Provides the color scheme and the translations that the settings select. */
function PreferencesProvider({ children }: { children: ReactNode }) {
	const { getLanguageTags, setSystemAppearance } = useServices();
	const appearance = useSettingsStore((state) => state.settings.appearance);
	const language = useSettingsStore((state) => state.settings.language);
	const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
	const colorScheme = appearance === "system" ? systemColorScheme : appearance;
	// Android does not restart the app when the system language changes.
	const languageTag = useSyncExternalStore(subscribeToAppState, () =>
		resolveLanguageTag(language, getLanguageTags()),
	);
	const i18n = useMemo(() => createI18n(languageTag), [languageTag]);
	useEffect(() => setSystemAppearance(appearance), [appearance, setSystemAppearance]);

	return (
		<ColorSchemeContext value={colorScheme}>
			<StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
			<I18nextProvider i18n={i18n}>{children}</I18nextProvider>
		</ColorSchemeContext>
	);
}

/** Keeps the splash screen up until the fonts and the catalog have loaded or failed. */
function AppContent() {
	const { hideSplashScreen } = useServices();
	const [areFontsLoaded, fontError] = useFonts(fontSourcesByFamily);
	const { loadState, retryLoad } = useCatalogLoader();
	// Without its fonts the app still works, in the system font.
	const isReady = (areFontsLoaded || fontError !== null) && loadState.status !== "loading";

	usePreloadHistory(isReady);
	useEffect(() => {
		if (isReady) hideSplashScreen();
	}, [isReady, hideSplashScreen]);

	if (!isReady) return null;
	if (loadState.status !== "loaded") {
		return (
			<DatabaseUnavailableScreen isRetrying={loadState.status === "retrying"} onRetry={retryLoad} />
		);
	}
	return (
		<CatalogContext value={loadState.catalog}>
			<RootNavigator />
			<ToastOverlay />
		</CatalogContext>
	);
}
