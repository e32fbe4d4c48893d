import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/layout";
import { fastTiming } from "@/theme/motion";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";

/** The axis on which a touch first moves this far decides between a swipe and a scroll. */
const ACTIVATION_DISTANCE_POINTS = 12;
/** The row slides back when it is released before the whole Delete label shows. */
const DELETE_THRESHOLD_POINTS = 88;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_DURATION_SECONDS = 0.05;

type SwipeToDeleteProps = {
	/** Returns false when the deletion failed. */
	onDelete: () => boolean;
	/** `isSwiping` is true from the start of a drag until the row is back at rest. */
	children: (isSwiping: boolean) => ReactNode;
};

/** Lighter than ReanimatedSwipeable, which mounts seven animated views and two gestures per row. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
	const { width: windowWidth } = useWindowDimensions();
	const [isSwiping, setIsSwiping] = useState(false);
	const offsetX = useSharedValue(0);
	const rowPosition = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

	const closeRow = () => {
		offsetX.set(
			withTiming(0, fastTiming, (isFinished) => {
				if (isFinished) scheduleOnRN(setIsSwiping, false);
			}),
		);
	};

	const deleteRow = () => {
		if (!onDelete()) closeRow();
	};

	const panGesture = Gesture.Pan()
		.activeOffsetX(-ACTIVATION_DISTANCE_POINTS)
		.failOffsetY([-ACTIVATION_DISTANCE_POINTS, ACTIVATION_DISTANCE_POINTS])
		.onStart(() => scheduleOnRN(setIsSwiping, true))
		.onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
		.onEnd(({ translationX, velocityX }, isReleased) => {
			const distance = -(translationX + velocityX * FLICK_DURATION_SECONDS);
			if (isReleased && distance >= DELETE_THRESHOLD_POINTS) {
				offsetX.set(withTiming(-windowWidth, fastTiming, () => scheduleOnRN(deleteRow)));
			} else {
				scheduleOnRN(closeRow);
			}
		});

	return (
		<View>
			{isSwiping && <DeleteBackground />}
			<GestureDetector gesture={panGesture} touchAction="pan-y">
				<Animated.View style={rowPosition}>{children(isSwiping)}</Animated.View>
			</GestureDetector>
		</View>
	);
}

function DeleteBackground() {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	return (
		<View aria-hidden style={styles.background}>
			<View style={styles.label}>
				<Icon icon={Trash} color="textOnFill" />
				<Text variant="badge" color="textOnFill">
					{t("history.delete")}
				</Text>
			</View>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	background: {
		...StyleSheet.absoluteFill,
		alignItems: "flex-end",
		justifyContent: "center",
		backgroundColor: colors.error,
	},
	label: { minWidth: DELETE_THRESHOLD_POINTS, alignItems: "center", paddingHorizontal: spacing.sm },
}));
