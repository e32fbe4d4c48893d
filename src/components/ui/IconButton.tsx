import type { LucideIcon } from "lucide-react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { radii, sizes } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";

type IconButtonProps = {
	icon: LucideIcon;
	/** The accessible name. */
	label: string;
	onPress: () => void;
	variant?: "outlined" | "plain";
	style?: StyleProp<ViewStyle>;
};

export function IconButton({ icon, label, onPress, variant = "outlined", style }: IconButtonProps) {
	const styles = useThemedStyles(themedStyles);
	const isOutlined = variant === "outlined";
	return (
		<Pressable
			aria-label={label}
			onPress={onPress}
			style={[styles.button, isOutlined && styles.outlined, style]}
		>
			<Icon icon={icon} color={isOutlined ? "textPrimary" : "textSecondary"} />
		</Pressable>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	button: {
		width: sizes.iconButton,
		height: sizes.iconButton,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.full,
	},
	outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
