import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { type Tone, toneColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: LucideIcon }) {
	const { colors } = useTheme();
	const { text, background } = toneColors[tone];
	return (
		<View style={[styles.badge, { backgroundColor: colors[background] }]}>
			{icon && <Icon icon={icon} size={14} strokeWidth={2.25} color={text} />}
			<Text variant="badge" color={text} style={styles.label}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		paddingHorizontal: 10,
		paddingVertical: spacing.xs,
		borderRadius: radii.card,
	},
	label: { flexShrink: 1 },
});
