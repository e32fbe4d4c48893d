import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useSettingsStore } from "@/stores/StoresContext";
import { radii, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";

/** Shown above the existing records while new scans are not saved. */
export function HistoryOffBanner() {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const updateSettings = useSettingsStore((state) => state.updateSettings);
	return (
		<View style={styles.banner}>
			<View accessible style={styles.message}>
				<Text variant="rowTitle" color="warningText">
					{t("history.off.title")}
				</Text>
				<Text variant="secondary" color="warningText">
					{t("history.off.description")}
				</Text>
			</View>
			<TextButton
				label={t("history.off.action")}
				onPress={() => updateSettings({ keepHistory: true })}
			/>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	banner: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: spacing.sm,
		marginTop: spacing.sm,
		paddingHorizontal: spacing.md,
		paddingVertical: 10,
		borderRadius: radii.control,
		backgroundColor: colors.warningBackground,
	},
	message: { flexGrow: 1, flexBasis: "60%", paddingHorizontal: spacing.xs },
}));
