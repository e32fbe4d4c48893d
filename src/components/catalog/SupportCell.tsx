import Check from "lucide-react-native/icons/check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { SupportState } from "@/domain/catalog/types";
import { radii, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { useLayoutClass } from "@/theme/useLayoutClass";

const STATE_APPEARANCES = {
	yes: { icon: Check, color: "successText", styleName: "supported" },
	likely: { icon: Check, color: "successText", styleName: "supported" },
	no: { icon: X, color: "textSecondary", styleName: "unsupported" },
	unknown: { icon: CircleQuestionMark, color: "textSecondary", styleName: "unknown" },
} as const;

type SupportCellProps = ViewProps & { state: SupportState; heading?: string };

export function SupportCell({ state, heading, style, ...props }: SupportCellProps) {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const { isLargeText } = useLayoutClass();
	const textVariant = isLargeText ? "badge" : "controlSmall";
	const { icon, color, styleName } = STATE_APPEARANCES[state];
	return (
		<View style={[styles.cell, styles[styleName], style]} {...props}>
			<View style={styles.iconLine}>
				{heading && <Text variant={textVariant}>{heading}</Text>}
				<Icon icon={icon} size={18} strokeWidth={2} color={color} />
			</View>
			<Text variant={textVariant} color={color} numberOfLines={1} adjustsFontSizeToFit>
				{t(`catalog.supportStates.${state}`)}
			</Text>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	cell: {
		minHeight: 48,
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.xxs,
		paddingVertical: spacing.xs,
		borderWidth: 1,
		borderColor: "transparent",
		borderRadius: radii.tile,
	},
	iconLine: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
	supported: { backgroundColor: colors.successBackground },
	unsupported: { backgroundColor: colors.surfaceMuted },
	unknown: { borderStyle: "dashed", borderColor: colors.borderDashed },
}));
