import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { radii } from "@/theme/layout";
import { standardTiming } from "@/theme/motion";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";

const THUMB_SIZE_POINTS = 26;
const THUMB_TRAVEL_POINTS = 20;

type SwitchRowProps = {
	icon: LucideIcon;
	title: string;
	isOn: boolean;
	onChange: (isOn: boolean) => void;
};

/** The whole row is the control. The switch is a drawing, so that it is no second focus target. */
export function SwitchRow({ icon, title, isOn, onChange }: SwitchRowProps) {
	const styles = useThemedStyles(themedStyles);
	const thumbPosition = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_POINTS : 0, standardTiming) }],
	}));
	return (
		<Row
			role="switch"
			aria-checked={isOn}
			aria-label={title}
			leading={<IconTile icon={icon} />}
			title={title}
			accessory={
				<View style={[styles.track, isOn && styles.checkedTrack]}>
					<Animated.View style={[styles.thumb, isOn && styles.checkedThumb, thumbPosition]} />
				</View>
			}
			onPress={() => onChange(!isOn)}
		/>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	track: {
		paddingRight: THUMB_TRAVEL_POINTS,
		borderRadius: radii.full,
		backgroundColor: colors.textSecondary,
	},
	checkedTrack: { backgroundColor: colors.primary },
	thumb: {
		width: THUMB_SIZE_POINTS,
		height: THUMB_SIZE_POINTS,
		margin: 3,
		borderRadius: radii.full,
		backgroundColor: colors.surface,
	},
	checkedThumb: { backgroundColor: colors.textOnFill },
}));
