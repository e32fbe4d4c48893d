import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii, SCREEN_MARGIN, spacing } from "@/theme/layout";
import { standardTiming } from "@/theme/motion";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { Text } from "./Text";
import { useKeyboardHeight } from "./useKeyboardHeight";

type SheetProps = { title: string; description?: string; children: ReactNode };

/**
 * The content of a `transparentModal` route. As a route, it closes with `navigation.goBack()`
 * and with Android's back button.
 */
export function Sheet({ title, description, children }: SheetProps) {
	const styles = useThemedStyles(themedStyles);
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	// The sheet sizes itself to its content, so this padding lifts the content above the keyboard.
	const keyboardHeight = useKeyboardHeight();
	const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.lg;

	function closeRoute() {
		if (navigation.isFocused()) navigation.goBack();
	}

	return (
		<View style={styles.container} onAccessibilityEscape={closeRoute}>
			<BottomSheet
				// By default the sheet is one accessibility element, which hides its content on iOS.
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				enablePanDownToClose
				topInset={insets.top + spacing.sm}
				animationConfigs={standardTiming}
				backdropComponent={SheetBackdrop}
				backgroundComponent={SheetBackground}
				handleComponent={SheetHandle}
				onClose={closeRoute}
			>
				<BottomSheetScrollView keyboardShouldPersistTaps="handled">
					<View style={[styles.content, { paddingBottom }]}>
						<View style={styles.heading}>
							<Text role="heading" variant="heading">
								{title}
							</Text>
							{description !== undefined && <Text color="textSecondary">{description}</Text>}
						</View>
						{children}
					</View>
				</BottomSheetScrollView>
			</BottomSheet>
		</View>
	);
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	return (
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			opacity={1}
			accessibilityLabel={t("common.close")}
			accessibilityHint={t("common.closeHint")}
			style={[props.style, styles.backdrop]}
		/>
	);
}

// The library's own background and handle have English accessibility labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
	const styles = useThemedStyles(themedStyles);
	return <View style={[style, styles.background]} />;
}

function SheetHandle() {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.handleArea}>
			<View style={styles.handle} />
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	container: { flex: 1 },
	backdrop: { backgroundColor: colors.backdrop },
	background: {
		pointerEvents: "none",
		borderTopLeftRadius: radii.sheet,
		borderTopRightRadius: radii.sheet,
		backgroundColor: colors.background,
	},
	handleArea: { alignItems: "center", paddingTop: 10, paddingBottom: spacing.lg },
	handle: { width: 40, height: 4, borderRadius: radii.full, backgroundColor: colors.borderDashed },
	content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
	heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
}));
