import Slider from "@react-native-community/slider";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { MAX_EXPOSURE_EV } from "@/domain/scan/camera";
import { radii, sizes, spacing } from "@/theme/layout";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/theme";

const EXPOSURE_STEP_EV = 0.5;

type ExposureSliderProps = { exposureEv: number; onChange: (exposureEv: number) => void };

export function ExposureSlider({ exposureEv, onChange }: ExposureSliderProps) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const styles = useThemedStyles(themedStyles);
	const valueText = t("scan.exposureValue", { sign: exposureEv > 0 ? "+" : "", exposureEv });
	return (
		<View style={styles.container}>
			<Icon icon={Sun} size={18} color="cameraControlText" />
			<Slider
				aria-label={t("scan.exposure")}
				aria-valuetext={valueText}
				// Slider treats a value of 0 as unset, so the range is shifted to start there.
				minimumValue={0}
				maximumValue={2 * MAX_EXPOSURE_EV}
				step={EXPOSURE_STEP_EV}
				value={exposureEv + MAX_EXPOSURE_EV}
				onValueChange={(sliderValue) => onChange(sliderValue - MAX_EXPOSURE_EV)}
				tapToSeek
				minimumTrackTintColor={colors.cameraControlTrack}
				maximumTrackTintColor={colors.cameraControlTrack}
				thumbTintColor={colors.cameraButton}
				style={styles.slider}
			/>
			<Text aria-hidden variant="monoSmall" color="cameraControlText">
				{/* Padded to one width, so that the track does not resize under the thumb. */}
				{valueText.padStart("+0.0 EV".length, "\u00A0")}
			</Text>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	container: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.lg,
		borderRadius: radii.full,
		backgroundColor: colors.cameraControl,
	},
	slider: { flex: 1, height: sizes.minTouchTarget },
}));
