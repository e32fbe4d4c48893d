import { StyleSheet } from "react-native";
import type { ColorName } from "@/theme/colors";
import { sizes, spacing } from "@/theme/layout";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

type TextButtonProps = { label: string; onPress: () => void; color?: ColorName };

export function TextButton({ label, onPress, color = "primaryText" }: TextButtonProps) {
	return (
		<Pressable aria-label={label} onPress={onPress} style={styles.button}>
			<Text variant="buttonSecondary" color={color}>
				{label}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	button: {
		minWidth: sizes.minTouchTarget,
		minHeight: sizes.minTouchTarget,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: spacing.xs,
	},
});
