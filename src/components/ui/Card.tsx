import { View, type ViewProps } from "react-native";
import { radii, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";

type CardProps = ViewProps & { variant?: "outlined" | "raised" | "inset" };

/** An outlined card has no padding, so that pressed rows can fill it. */
export function Card({ variant = "outlined", style, ...props }: CardProps) {
	const styles = useThemedStyles(themedStyles);
	return <View style={[styles[variant], style]} {...props} />;
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	outlined: {
		overflow: "hidden",
		borderWidth: 1,
		borderColor: colors.border,
		borderRadius: radii.card,
		backgroundColor: colors.surface,
	},
	raised: {
		padding: spacing.xl,
		borderRadius: radii.raisedCard,
		backgroundColor: colors.surface,
		boxShadow: shadows.high,
	},
	inset: {
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.md,
		borderRadius: radii.card,
		backgroundColor: colors.surfaceInset,
	},
}));
