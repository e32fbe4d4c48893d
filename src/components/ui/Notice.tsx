import type { LucideIcon } from "lucide-react-native";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type Tone, toneColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

type NoticeProps = { icon: LucideIcon; tone: Tone; message: string; style?: StyleProp<ViewStyle> };

export function Notice({ icon, tone, message, style }: NoticeProps) {
	const { colors } = useTheme();
	const { text, background } = toneColors[tone];
	return (
		<View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
			<Icon icon={icon} color={text} />
			<Text variant="bodySmall" color={text} style={styles.message}>
				{message}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: { flexDirection: "row", gap: 10, padding: spacing.md, borderRadius: radii.control },
	message: { flex: 1 },
});
