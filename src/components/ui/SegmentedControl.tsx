import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { radii, sizes, spacing } from "@/theme/layout";
import { standardTiming } from "@/theme/motion";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import type { TextVariant } from "@/theme/typography";
import { useLayoutClass } from "@/theme/useLayoutClass";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

const LABEL_COLORS = {
	inset: { selected: "textPrimary", unselected: "textSecondary" },
	camera: { selected: "cameraButtonText", unselected: "cameraControlText" },
} as const;

type Segment<Value> = {
	value: Value;
	label: string;
	accessibilityLabel?: string;
	icon?: LucideIcon;
};

type SegmentedControlProps<Value> = {
	/** The accessible name of the group. */
	label: string;
	segments: readonly Segment<Value>[];
	value: Value;
	onChange: (value: Value) => void;
	variant?: "inset" | "camera";
	textVariant?: TextVariant;
};

export function SegmentedControl<Value extends string>({
	label,
	segments,
	value,
	onChange,
	variant = "inset",
	textVariant = "control",
}: SegmentedControlProps<Value>) {
	const styles = useThemedStyles(themedStyles);
	const { isNarrow } = useLayoutClass();
	const segmentPercent = 100 / segments.length;
	const selectedIndex = segments.findIndex((segment) => segment.value === value);
	const animatedIndex = useDerivedValue(() => withTiming(selectedIndex, standardTiming));
	const indicatorPosition = useAnimatedStyle(() => ({
		left: `${animatedIndex.get() * segmentPercent}%`,
		width: `${segmentPercent}%`,
	}));

	return (
		<View role="radiogroup" aria-label={label} style={styles[`${variant}Track`]}>
			<View style={styles.segments}>
				<Animated.View
					style={[styles.indicator, styles[`${variant}Indicator`], indicatorPosition]}
				/>
				{segments.map((segment) => {
					const isSelected = segment.value === value;
					const color = LABEL_COLORS[variant][isSelected ? "selected" : "unselected"];
					return (
						<Pressable
							key={segment.value}
							role="radio"
							aria-checked={isSelected}
							aria-label={segment.accessibilityLabel ?? segment.label}
							onPress={() => onChange(segment.value)}
							style={styles.segment}
						>
							{segment.icon && !isNarrow && <Icon icon={segment.icon} size={18} color={color} />}
							<Text
								variant={textVariant}
								color={color}
								numberOfLines={1}
								adjustsFontSizeToFit
								style={styles.label}
							>
								{segment.label}
							</Text>
						</Pressable>
					);
				})}
			</View>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	insetTrack: {
		padding: spacing.xs,
		borderRadius: radii.control,
		backgroundColor: colors.surfaceInset,
	},
	cameraTrack: { padding: 3, borderRadius: radii.full, backgroundColor: colors.cameraControl },
	segments: { flexDirection: "row" },
	indicator: { position: "absolute", top: 0, bottom: 0 },
	insetIndicator: {
		borderRadius: radii.control - spacing.xs,
		backgroundColor: colors.surface,
		boxShadow: shadows.low,
	},
	cameraIndicator: { borderRadius: radii.full, backgroundColor: colors.cameraButton },
	segment: {
		flex: 1,
		minHeight: sizes.minTouchTarget,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
	},
	label: { flexShrink: 1 },
}));
