import type { ReactNode } from "react";
import {
	Pressable as NativePressable,
	type PressableProps as NativePressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { fastTiming, standardTiming } from "@/theme/motion";

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.8;

const AnimatedNativePressable = Animated.createAnimatedComponent(NativePressable);

type PressableProps = Omit<
	NativePressableProps,
	"style" | "children" | "onPressIn" | "onPressOut"
> & {
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
};

/** A button by default. Scales down and dims while it is pressed. */
export function Pressable({ style, ...props }: PressableProps) {
	const pressProgress = useSharedValue(0);
	const pressStyle = useAnimatedStyle(() => ({
		opacity: 1 - (1 - PRESSED_OPACITY) * pressProgress.get(),
		transform: [{ scale: 1 - (1 - PRESSED_SCALE) * pressProgress.get() }],
	}));
	return (
		<AnimatedNativePressable
			role="button"
			onPressIn={() => pressProgress.set(withTiming(1, fastTiming))}
			onPressOut={() => pressProgress.set(withTiming(0, standardTiming))}
			style={[style, pressStyle]}
			{...props}
		/>
	);
}
