import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/ui/Screen";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { TextButton } from "@/components/ui/TextButton";
import { useHistoryStore, useToastStore } from "@/stores/StoresContext";
import { SCREEN_MARGIN } from "@/theme/layout";
import { EmptyHistory } from "./components/EmptyHistory";
import { HistoryList } from "./components/HistoryList";

export function HistoryScreen() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const hasRecords = useHistoryStore((state) => state.records.length > 0);
	const hideToast = useToastStore((state) => state.hideToast);

	function openConfirmation() {
		// A pending Undo would cover the confirm button, and a late tap on it would clear the history.
		hideToast();
		navigation.navigate("ClearHistory");
	}

	const clearButton = (
		<TextButton label={t("history.clearAll")} color="errorText" onPress={openConfirmation} />
	);
	return (
		<Screen>
			<View style={styles.title}>
				<ScreenTitle title={t("common.tabs.history")} action={hasRecords && clearButton} />
			</View>
			{hasRecords ? <HistoryList /> : <EmptyHistory />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	title: { paddingHorizontal: SCREEN_MARGIN },
});
