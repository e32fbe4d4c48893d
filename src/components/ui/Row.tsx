import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { type AccessibilityProps, Pressable, View } from "react-native";
import { sizes, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { useLayoutClass } from "@/theme/useLayoutClass";
import { Icon } from "./Icon";
import { Text, type TextProps } from "./Text";

type RowProps = AccessibilityProps & {
	/** A string gets the row's text style. An element is rendered as it is. */
	title: ReactNode;
	/** As `title`. An empty string is omitted. */
	subtitle?: ReactNode;
	leading?: ReactNode;
	/** A count, a setting or a badge. Beside the text, or under it at large text sizes. */
	detail?: ReactNode;
	/** Defaults to a chevron when the row has `onPress`. null shows nothing. */
	accessory?: ReactNode;
	onPress?: () => void;
};

export function Row({
	title,
	subtitle,
	leading,
	detail,
	accessory,
	onPress,
	...accessibilityProps
}: RowProps) {
	const styles = useThemedStyles(themedStyles);
	const { isLargeText } = useLayoutClass();
	const hasChevron = accessory === undefined && onPress !== undefined;

	const content = (
		<>
			{!isLargeText && leading}
			<View style={styles.textColumn}>
				<RowText variant="rowTitle">{title}</RowText>
				<RowText variant="secondary" color="textSecondary">
					{subtitle}
				</RowText>
				{isLargeText && <View style={styles.stackedDetail}>{detail}</View>}
			</View>
			{!isLargeText && detail}
			{hasChevron ? <Icon icon={ChevronRight} size={18} color="textSecondary" /> : accessory}
		</>
	);

	if (onPress === undefined) {
		return (
			<View accessible style={styles.row} {...accessibilityProps}>
				{content}
			</View>
		);
	}
	// Rows change color instead of scaling, so that a long list mounts no animated views.
	return (
		<Pressable
			role="button"
			onPress={onPress}
			style={({ pressed }) => [styles.row, pressed && styles.pressed]}
			{...accessibilityProps}
		>
			{content}
		</Pressable>
	);
}

function RowText({ children, ...props }: TextProps) {
	if (typeof children !== "string") return children;
	return children === "" ? null : <Text {...props}>{children}</Text>;
}

const themedStyles = createThemedStyles(({ colors }) => ({
	row: {
		minHeight: sizes.row,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.md,
		paddingHorizontal: spacing.lg,
		backgroundColor: colors.surface,
	},
	pressed: { backgroundColor: colors.surfaceMuted },
	textColumn: { flex: 1, gap: spacing.xxs, paddingVertical: 11 },
	stackedDetail: { flexDirection: "row" },
}));
