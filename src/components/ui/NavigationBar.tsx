import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN, sizes, spacing } from "@/theme/layout";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** The top bar of a stacked screen. `action` holds IconButtons. */
export function NavigationBar({ label, action }: { label: string; action?: ReactNode }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<View style={styles.bar}>
			<IconButton icon={ArrowLeft} label={t("common.back")} onPress={() => navigation.goBack()} />
			<Text variant="navigationLabel" color="textSecondary" style={styles.label}>
				{label}
			</Text>
			<View style={styles.action}>{action}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: SCREEN_MARGIN,
		paddingVertical: spacing.sm,
	},
	label: { flex: 1, textAlign: "center" },
	action: { minWidth: sizes.iconButton, flexDirection: "row", gap: spacing.sm },
});
