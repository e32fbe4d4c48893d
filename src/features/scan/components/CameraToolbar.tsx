import { useNavigation } from "@react-navigation/native";
import Flashlight from "lucide-react-native/icons/flashlight";
import Keyboard from "lucide-react-native/icons/keyboard";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { LensCapabilities } from "@/services/frameSource";
import { radii, sizes, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import type { CameraControls } from "../hooks/useCameraControls";
import { ExposureSlider } from "./ExposureSlider";

const BUTTON_SIZE = 52;
const LENS_SEGMENT_WIDTH = 50;

type CameraToolbarProps = { lenses: LensCapabilities[]; controls: CameraControls };

/** Type serial, lens, torch and exposure. A control that the lens lacks is hidden. */
export function CameraToolbar({ lenses, controls }: CameraToolbarProps) {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const navigation = useNavigation();
	const { activeLens, isTorchOn } = controls;
	const lensSegments = lenses.map(({ lens, zoomFactor }) => ({
		value: lens,
		label:
			zoomFactor === null ? t(`scan.shortLenses.${lens}`) : t("scan.zoomFactor", { zoomFactor }),
		accessibilityLabel: t(`common.lenses.${lens}`),
	}));

	return (
		<View style={styles.toolbar}>
			<View style={styles.buttons}>
				<Pressable
					aria-label={t("catalog.serialForm.typeSerial")}
					onPress={() => navigation.navigate("TypeSerial")}
					style={styles.button}
				>
					<Icon icon={Keyboard} size={22} color="cameraButtonText" />
				</Pressable>
				{activeLens && lenses.length > 1 && (
					<View style={{ width: lenses.length * LENS_SEGMENT_WIDTH }}>
						<SegmentedControl
							variant="camera"
							textVariant="monoSmall"
							label={t("scan.lens")}
							segments={lensSegments}
							value={activeLens.lens}
							onChange={controls.selectLens}
						/>
					</View>
				)}
				<View style={styles.torchSlot}>
					{activeLens?.hasTorch && (
						<Pressable
							role="switch"
							aria-label={t("scan.torch")}
							aria-checked={isTorchOn}
							onPress={() => controls.setIsTorchOn(!isTorchOn)}
							style={[styles.button, isTorchOn && styles.activeButton]}
						>
							<Icon
								icon={Flashlight}
								size={22}
								color={isTorchOn ? "textOnFill" : "cameraButtonText"}
							/>
						</Pressable>
					)}
				</View>
			</View>
			{activeLens?.supportsExposure && (
				<ExposureSlider exposureEv={controls.exposureEv} onChange={controls.setExposureEv} />
			)}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	// The height is the same without the slider, so that the guide box never moves.
	toolbar: {
		height: BUTTON_SIZE + spacing.md + sizes.minTouchTarget,
		justifyContent: "flex-end",
		gap: spacing.md,
	},
	buttons: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
	button: {
		width: BUTTON_SIZE,
		height: BUTTON_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.full,
		backgroundColor: colors.cameraButton,
	},
	activeButton: { backgroundColor: colors.primary },
	// Keeps the lens picker centered when there is no torch.
	torchSlot: { width: BUTTON_SIZE },
}));
