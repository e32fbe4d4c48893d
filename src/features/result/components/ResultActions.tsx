import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Keyboard from "lucide-react-native/icons/keyboard";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { isCompleteSerial, type Serial } from "@/domain/serial/serial";
import { useServices } from "@/services/ServicesContext";
import { useToastStore } from "@/stores/StoresContext";
import { SCREEN_MARGIN, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { useLayoutClass } from "@/theme/useLayoutClass";
import type { Result } from "../hooks/useResult";

type ResultActionsProps = { result: Result; onCorrectSerial: () => void };

/** The two buttons fixed at the bottom of Result. */
export function ResultActions({ result: { target, serial }, onCorrectSerial }: ResultActionsProps) {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const { isNarrow } = useLayoutClass();
	const { copyText } = useServices();
	const showToast = useToastStore((state) => state.showToast);

	function copySerial(completeSerial: Serial) {
		copyText(completeSerial).then(
			() => showToast({ messageKey: "result.copied" }),
			() => showToast({ messageKey: "result.copyFailed", isError: true }),
		);
	}

	const serialAction =
		target.kind !== "notFound" && isCompleteSerial(serial)
			? { icon: Copy, label: t("result.copySerial"), onPress: () => copySerial(serial) }
			: { icon: Keyboard, label: t("catalog.serialForm.typeSerial"), onPress: onCorrectSerial };

	return (
		<View style={[styles.actions, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
			<Button
				variant="secondary"
				icon={isNarrow ? undefined : serialAction.icon}
				label={serialAction.label}
				onPress={serialAction.onPress}
				style={styles.button}
			/>
			<Button
				icon={isNarrow ? undefined : ScanLine}
				label={t("result.scanAgain")}
				onPress={() => navigation.navigate("Tabs", { screen: "Scan" }, { pop: true })}
				style={styles.button}
			/>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	actions: {
		flexDirection: "row",
		gap: 10,
		paddingHorizontal: SCREEN_MARGIN,
		paddingTop: spacing.xs,
		backgroundColor: colors.background,
		// Fades the list out above the buttons.
		boxShadow: `0px -8px 12px 4px ${colors.background}`,
	},
	button: { flex: 1, paddingHorizontal: spacing.sm },
}));
