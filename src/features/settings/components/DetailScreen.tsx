import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { NavigationBar } from "@/components/ui/NavigationBar";
import { Screen } from "@/components/ui/Screen";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { SCREEN_MARGIN, spacing } from "@/theme/layout";

/** A scrolling screen that is stacked over Settings. */
export function DetailScreen({ title, children }: { title: string; children: ReactNode }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	return (
		<Screen>
			<NavigationBar label={t("common.tabs.settings")} />
			<ScrollView
				contentContainerStyle={{
					paddingHorizontal: SCREEN_MARGIN,
					paddingBottom: insets.bottom + spacing.xl,
				}}
			>
				<ScreenTitle title={title} />
				{children}
			</ScrollView>
		</Screen>
	);
}
