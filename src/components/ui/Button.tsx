import type { LucideIcon } from "lucide-react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { radii, sizes, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

type ButtonProps = {
	label: string;
	onPress: () => void;
	variant?: "primary" | "secondary" | "destructive";
	icon?: LucideIcon;
	style?: StyleProp<ViewStyle>;
};

export function Button({ label, onPress, variant = "primary", icon, style }: ButtonProps) {
	const styles = useThemedStyles(themedStyles);
	const contentColor = variant === "secondary" ? "textPrimary" : "textOnFill";
	return (
		<Pressable aria-label={label} onPress={onPress} style={[styles.button, styles[variant], style]}>
			{icon && <Icon icon={icon} color={contentColor} />}
			<Text
				variant={variant === "secondary" ? "buttonSecondary" : "button"}
				color={contentColor}
				style={styles.label}
			>
				{label}
			</Text>
		</Pressable>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	button: {
		minHeight: sizes.button,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.xl,
		paddingVertical: spacing.xs,
		borderRadius: radii.control,
	},
	primary: { backgroundColor: colors.primary },
	secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
	destructive: { backgroundColor: colors.error },
	label: { flexShrink: 1, textAlign: "center" },
}));
