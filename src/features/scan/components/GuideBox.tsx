import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import type { Rect } from "@/services/frameSource";
import { useScanSessionStore } from "@/stores/StoresContext";
import { radii } from "@/theme/layout";
import { standardTiming } from "@/theme/motion";
import { useTheme } from "@/theme/theme";

const CORNER_NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"] as const;

/** `onMeasure` receives the box relative to its parent, which must be the size of the preview. */
export function GuideBox({ onMeasure }: { onMeasure: (guideBox: Rect) => void }) {
	return (
		<View
			testID="guide-box"
			style={styles.box}
			onLayout={(event) => onMeasure(event.nativeEvent.layout)}
		>
			{CORNER_NAMES.map((cornerName) => (
				<GuideCorner key={cornerName} cornerName={cornerName} />
			))}
		</View>
	);
}

function GuideCorner({ cornerName }: { cornerName: (typeof CORNER_NAMES)[number] }) {
	const { colors } = useTheme();
	const isReading = useScanSessionStore((state) => Boolean(state.session?.liveReading.serial));
	const color = isReading ? colors.cameraHighlight : colors.cameraControlText;
	const colorStyle = useAnimatedStyle(() => ({ borderColor: withTiming(color, standardTiming) }));
	return <Animated.View style={[styles.corner, styles[cornerName], colorStyle]} />;
}

const styles = StyleSheet.create({
	// The box shrinks first on a short screen. Touches pass through it to the preview.
	box: { height: 220, flexShrink: 1, pointerEvents: "none" },
	corner: {
		position: "absolute",
		width: 42,
		height: 42,
		borderTopWidth: 3,
		borderLeftWidth: 3,
		borderTopLeftRadius: radii.card,
	},
	topLeft: { top: -1, left: -1 },
	topRight: { top: -1, right: -1, transform: [{ rotate: "90deg" }] },
	bottomRight: { bottom: -1, right: -1, transform: [{ rotate: "180deg" }] },
	bottomLeft: { bottom: -1, left: -1, transform: [{ rotate: "270deg" }] },
});
