import { type ReactNode, useEffect } from "react";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withTiming,
} from "react-native-reanimated";
import { STAGGER_INTERVAL_MS, standardTiming } from "@/theme/motion";

const START_OFFSET_POINTS = 12;
/** Above zero, so that the content is readable from the first frame. */
const START_OPACITY = 0.3;

/** Fades its content in and up on mount. `staggerIndex` orders sibling blocks. */
export function FadeInView({
	staggerIndex,
	children,
}: {
	staggerIndex: number;
	children: ReactNode;
}) {
	const progress = useSharedValue(0);
	useEffect(() => {
		progress.set(withDelay(staggerIndex * STAGGER_INTERVAL_MS, withTiming(1, standardTiming)));
	}, [progress, staggerIndex]);
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: START_OPACITY + (1 - START_OPACITY) * progress.get(),
		transform: [{ translateY: START_OFFSET_POINTS * (1 - progress.get()) }],
	}));
	return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
