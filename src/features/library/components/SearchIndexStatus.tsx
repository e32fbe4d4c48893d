import Database from "lucide-react-native/icons/database";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { useCatalog } from "@/stores/CatalogContext";
import { useSearchIndexStore } from "@/stores/StoresContext";
import { spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

/** Replaces a list that needs the search index, while the index is loading or after it failed. */
export function SearchIndexStatus() {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const catalog = useCatalog();
	const hasFailed = useSearchIndexStore((state) => state.status === "failed");
	const loadIndex = useSearchIndexStore((state) => state.loadIndex);

	if (hasFailed) {
		return (
			<EmptyState
				icon={Database}
				title={t("library.searchUnavailable")}
				description={t("library.searchUnavailableDescription")}
			>
				<Button label={t("common.tryAgain")} onPress={() => loadIndex(catalog)} />
			</EmptyState>
		);
	}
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
