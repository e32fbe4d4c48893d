import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

/** Replaces the results of a query that was typed before the search index is built. */
export function PreparingSearch() {
	const { t } = useTranslation();
	const { colors } = useTheme();
	return (
		<View accessible role="progressbar" style={styles.container}>
			<ActivityIndicator aria-hidden color={colors.textSecondary} />
			<Text color="textSecondary" style={styles.text}>
				{t("library.preparingSearch")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { alignItems: "center", gap: spacing.md, padding: spacing.xxl },
	text: { textAlign: "center" },
});
