import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReanimatedSwipeable, {
	type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";

/** The row springs back when it is released before the whole Delete label shows. */
const DELETE_THRESHOLD_POINTS = 88;
/** Stiffer than the default, because the record is deleted only when the spring has settled. */
const RELEASE_SPRING = { mass: 0.5, energyThreshold: 1e-4 };

type SwipeToDeleteProps = {
	/** Returns false when the deletion failed. */
	onDelete: () => boolean;
	/** Receives true when a drag starts, and false once the row is back at rest. */
	onSwipingChange: (isSwiping: boolean) => void;
	children: ReactNode;
};

export function SwipeToDelete({ onDelete, onSwipingChange, children }: SwipeToDeleteProps) {
	const swipeableRef = useRef<SwipeableMethods>(null);

	function deleteOrClose() {
		if (!onDelete()) swipeableRef.current?.close();
	}

	return (
		<ReanimatedSwipeable
			ref={swipeableRef}
			rightThreshold={DELETE_THRESHOLD_POINTS}
			renderRightActions={() => <DeleteBackground />}
			animationOptions={RELEASE_SPRING}
			onSwipeableOpenStartDrag={() => onSwipingChange(true)}
			onSwipeableClose={() => onSwipingChange(false)}
			onSwipeableOpen={deleteOrClose}
		>
			{children}
		</ReanimatedSwipeable>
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
		flex: 1,
		alignItems: "flex-end",
		justifyContent: "center",
		backgroundColor: colors.error,
	},
	label: { minWidth: DELETE_THRESHOLD_POINTS, alignItems: "center", paddingHorizontal: spacing.sm },
}));
