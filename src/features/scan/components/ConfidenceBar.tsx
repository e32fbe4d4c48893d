import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/theme/layout";
import { standardTiming } from "@/theme/motion";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";

export function ConfidenceBar({ confidence }: { confidence: number }) {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const percent = Math.round(confidence * 100);
	const fillWidth = useAnimatedStyle(() => ({
		width: withTiming(`${percent}%` as const, standardTiming),
	}));
	return (
		<View
			accessible
			role="progressbar"
			aria-label={t("scan.confidence")}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.container}
		>
			<View style={styles.track}>
				<Animated.View style={[styles.fill, fillWidth]} />
			</View>
			<Text variant="monoSmall" color="textSecondary" style={styles.percent}>
				{`${percent}%`}
			</Text>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	container: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
	track: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.surfaceInset },
	fill: { height: "100%", borderRadius: radii.full, backgroundColor: colors.primary },
	percent: { minWidth: 34, textAlign: "right" },
}));
