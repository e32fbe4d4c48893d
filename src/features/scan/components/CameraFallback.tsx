import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SerialForm } from "@/components/catalog/SerialForm";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { CameraPermission } from "@/services/frameSource";
import { SCREEN_MARGIN, spacing } from "@/theme/layout";

/** Keeps the error message and the Look up button above the keyboard. */
const KEYBOARD_OFFSET_POINTS = 140;

type CameraFallbackProps = {
	reason: Exclude<CameraPermission, "granted"> | "failed";
	/** The step that can make the camera available. */
	onAction: () => void;
};

/** Explains why the camera is not running, and offers typed entry instead. */
export function CameraFallback({ reason, onAction }: CameraFallbackProps) {
	const { t } = useTranslation();
	return (
		<Screen>
			<KeyboardAwareScrollView
				bottomOffset={KEYBOARD_OFFSET_POINTS}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
			>
				<StatusMessage
					tileVariant="raised"
					icon={reason === "undetermined" ? Camera : CameraOff}
					title={t(`scan.fallback.${reason}.title`)}
					description={t(`scan.fallback.${reason}.description`)}
				/>
				<View style={styles.actions}>
					<Button label={t(`scan.fallback.${reason}.action`)} onPress={onAction} />
					<SerialForm origin={{ kind: "keyboard" }} isPrimary={false} />
				</View>
			</KeyboardAwareScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, justifyContent: "center", padding: SCREEN_MARGIN },
	actions: { gap: spacing.lg, paddingTop: 28 },
});
