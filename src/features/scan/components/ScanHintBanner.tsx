import Flashlight from "lucide-react-native/icons/flashlight";
import Layers from "lucide-react-native/icons/layers";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ScanSearch from "lucide-react-native/icons/scan-search";
import ScanText from "lucide-react-native/icons/scan-text";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useScanSessionStore } from "@/stores/StoresContext";
import { radii, sizes, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import type { CameraControls } from "../hooks/useCameraControls";

const HINT_ICONS = {
	lowLight: Flashlight,
	lowLightWithoutTorch: Sun,
	noBoschLabel: ScanSearch,
	turnPhone: RotateCw,
	multipleLabels: Layers,
	switchToAuto: ScanText,
};

type HintName = keyof typeof HINT_ICONS;

/**
 * Fills the space above the guide box. A hint never moves the box: where the space is too short,
 * the hint overlaps the top of the box.
 */
export function ScanHintBanner({ controls }: { controls: CameraControls }) {
	const styles = useThemedStyles(themedStyles);
	const hint = useScanSessionStore((state) => state.session?.liveReading.hint);
	const canTurnTorchOn = controls.activeLens?.hasTorch && !controls.isTorchOn;
	const hintName = hint === "lowLight" && !canTurnTorchOn ? "lowLightWithoutTorch" : hint;
	const hintActions: Partial<Record<HintName, () => void>> = {
		lowLight: () => controls.setIsTorchOn(true),
		switchToAuto: () => controls.setMode("auto"),
	};
	return (
		<View style={styles.area}>
			<View style={styles.overlay}>
				{hintName && <Hint hintName={hintName} onPress={hintActions[hintName]} />}
			</View>
		</View>
	);
}

function Hint({ hintName, onPress }: { hintName: HintName; onPress?: () => void }) {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const message = t(`scan.hints.${hintName}`);
	useAnnouncement(message);
	const content = (
		<View style={styles.hint}>
			<Icon icon={HINT_ICONS[hintName]} size={18} />
			<Text variant="hint" style={styles.message}>
				{message}
			</Text>
		</View>
	);
	return onPress ? <Pressable onPress={onPress}>{content}</Pressable> : content;
}

const themedStyles = createThemedStyles(({ colors }) => ({
	area: { flex: 3, minHeight: spacing.md, zIndex: 1, pointerEvents: "box-none" },
	overlay: {
		position: "absolute",
		width: "100%",
		minHeight: "100%",
		alignItems: "center",
		justifyContent: "flex-end",
		paddingTop: spacing.sm,
		paddingBottom: spacing.lg,
		pointerEvents: "box-none",
	},
	hint: {
		maxWidth: "100%",
		minHeight: sizes.minTouchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.sm,
		borderRadius: radii.raisedCard,
		backgroundColor: colors.surface,
	},
	message: { flexShrink: 1 },
}));
