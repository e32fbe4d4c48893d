import Slider from "@react-native-community/slider";
import Sun from "lucide-react-native/icons/sun";
import SunDim from "lucide-react-native/icons/sun-dim";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { Text } from "@/components/ui/Text";
import { MAX_EXPOSURE_EV } from "@/domain/scan/camera";
import { radii, sizes, spacing } from "@/theme/layout";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/theme";

const EXPOSURE_STEP_EV = 0.5;

type ExposureSliderProps = { exposureEv: number; onChange: (exposureEv: number) => void };

/** The step buttons give full-size touch targets, which Android's slider does not have. */
export function ExposureSlider({ exposureEv, onChange }: ExposureSliderProps) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const styles = useThemedStyles(themedStyles);
	const valueText = t("scan.exposureValue", { sign: exposureEv > 0 ? "+" : "", exposureEv });
	return (
		<View style={styles.container}>
			<Pressable
				aria-label={t("scan.darker")}
				onPress={() => onChange(Math.max(exposureEv - EXPOSURE_STEP_EV, -MAX_EXPOSURE_EV))}
				style={styles.stepButton}
			>
				<Icon icon={SunDim} size={18} color="cameraControlText" />
			</Pressable>
			<Slider
				// Slider passes its props to a native view, which does not parse aria-* props.
				accessibilityLabel={t("scan.exposure")}
				accessibilityValue={{ text: valueText }}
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
			<Pressable
				aria-label={t("scan.brighter")}
				onPress={() => onChange(Math.min(exposureEv + EXPOSURE_STEP_EV, MAX_EXPOSURE_EV))}
				style={styles.stepButton}
			>
				<Icon icon={Sun} color="cameraControlText" />
			</Pressable>
			<Text variant="monoSmall" color="cameraControlText">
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
		paddingRight: spacing.lg,
		borderRadius: radii.full,
		backgroundColor: colors.cameraControl,
	},
	stepButton: {
		width: sizes.minTouchTarget,
		height: sizes.minTouchTarget,
		alignItems: "center",
		justifyContent: "center",
	},
	slider: { flex: 1, height: sizes.minTouchTarget },
}));
