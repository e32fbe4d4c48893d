import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Rect, Size } from "@/services/frameSource";
import { radii } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

/** Dims the preview outside the guide box. */
export function GuideScrim({ previewSize, guideBox }: { previewSize: Size; guideBox: Rect }) {
	const { colors } = useTheme();
	const { width, height } = previewSize;
	const previewPath = `M0 0 H${width} V${height} H0 Z`;
	return (
		<View style={[StyleSheet.absoluteFill, styles.scrim]}>
			<Svg width={width} height={height}>
				<Path
					d={`${previewPath} ${createRoundedRectPath(guideBox, radii.card)}`}
					fillRule="evenodd"
					fill={colors.cameraScrim}
				/>
			</Svg>
		</View>
	);
}

function createRoundedRectPath({ x: left, y: top, width, height }: Rect, radius: number): string {
	const right = left + width;
	const bottom = top + height;
	const arcTo = `A${radius} ${radius} 0 0 1`;
	return [
		`M${left + radius} ${top}`,
		`H${right - radius} ${arcTo} ${right} ${top + radius}`,
		`V${bottom - radius} ${arcTo} ${right - radius} ${bottom}`,
		`H${left + radius} ${arcTo} ${left} ${bottom - radius}`,
		`V${top + radius} ${arcTo} ${left + radius} ${top} Z`,
	].join(" ");
}

const styles = StyleSheet.create({
	scrim: { pointerEvents: "none" },
});
