import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { radii, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

type StatusMessageProps = {
	icon: LucideIcon;
	title: string;
	description: string;
	tileVariant?: "dashed" | "raised";
};

export function StatusMessage({
	icon,
	title,
	description,
	tileVariant = "dashed",
}: StatusMessageProps) {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.container}>
			<View style={[styles.tile, styles[tileVariant]]}>
				<Icon
					icon={icon}
					size={32}
					color={tileVariant === "dashed" ? "textSecondary" : "textPrimary"}
				/>
			</View>
			<Text role="heading" variant="heading" style={styles.text}>
				{title}
			</Text>
			<Text color="textSecondary" style={styles.text}>
				{description}
			</Text>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	container: { width: "100%", maxWidth: 336, alignSelf: "center", gap: spacing.sm },
	tile: {
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		marginBottom: spacing.md,
		borderRadius: radii.raisedCard,
	},
	dashed: {
		width: 88,
		height: 88,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: colors.borderDashed,
	},
	raised: { width: 72, height: 72, backgroundColor: colors.surface, boxShadow: shadows.high },
	text: { textAlign: "center" },
}));
