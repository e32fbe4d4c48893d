import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToastStore } from "@/stores/StoresContext";
import type { Toast } from "@/stores/toastStore";
import { radii, SCREEN_MARGIN, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { FadeInView } from "./FadeInView";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";
import { useAnnouncement } from "./useAnnouncement";
import { useKeyboardHeight } from "./useKeyboardHeight";

const CONFIRMATION_DURATION_MS = 2000;
/** Errors and toasts with an action stay long enough to be read and pressed. */
const LONG_DURATION_MS = 6000;
/** Clears the tab bar and the Result screen's buttons. */
const BOTTOM_OFFSET_POINTS = 88;

/** Shows the toast store's current toast over every screen. */
export function ToastOverlay() {
	const styles = useThemedStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const toast = useToastStore((state) => state.toast);
	const keyboardHeight = useKeyboardHeight();
	if (toast === null) return null;
	const bottom = Math.max(insets.bottom + BOTTOM_OFFSET_POINTS, keyboardHeight + spacing.lg);
	return (
		<View style={[styles.overlay, { bottom }]}>
			<FadeInView key={toast.messageKey} staggerIndex={0}>
				<ToastContent toast={toast} />
			</FadeInView>
		</View>
	);
}

function ToastContent({ toast }: { toast: Toast }) {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const hideToast = useToastStore((state) => state.hideToast);
	const { messageKey, isError, action } = toast;
	const contentColor = isError ? "textOnFill" : "textInverse";
	useAnnouncement(t(messageKey));

	useEffect(() => {
		const durationMs = toast.isError || toast.action ? LONG_DURATION_MS : CONFIRMATION_DURATION_MS;
		const timeoutId = setTimeout(hideToast, durationMs);
		return () => clearTimeout(timeoutId);
	}, [toast, hideToast]);

	function runAction() {
		hideToast();
		action?.onPress();
	}

	return (
		<View style={[styles.toast, isError && styles.errorToast]}>
			{!action && <Icon icon={isError ? CircleAlert : Check} size={18} color={contentColor} />}
			<Text role="alert" variant="control" color={contentColor} style={styles.message}>
				{t(messageKey)}
			</Text>
			{action && (
				<TextButton label={t(action.labelKey)} color="primaryTextInverse" onPress={runAction} />
			)}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	overlay: {
		position: "absolute",
		left: SCREEN_MARGIN,
		right: SCREEN_MARGIN,
		pointerEvents: "box-none",
	},
	toast: {
		maxWidth: "100%",
		alignSelf: "center",
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: spacing.lg,
		borderRadius: radii.raisedCard,
		backgroundColor: colors.surfaceInverse,
		boxShadow: shadows.high,
	},
	errorToast: { backgroundColor: colors.error },
	message: { flexShrink: 1, paddingVertical: spacing.md },
}));
