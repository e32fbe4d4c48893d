import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useHistoryStore, useToastStore } from "@/stores/StoresContext";

export function ClearHistorySheet() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const recordCount = useHistoryStore((state) => state.records.length);
	const clearRecords = useHistoryStore((state) => state.clearRecords);
	const showToast = useToastStore((state) => state.showToast);

	function clearHistory() {
		if (clearRecords()) showToast({ messageKey: "history.clear.done" });
		navigation.goBack();
	}

	return (
		<Sheet
			title={t("history.clear.title")}
			description={t("history.clear.description", { count: recordCount })}
		>
			<Button
				variant="destructive"
				icon={Trash}
				label={t("history.clear.confirm")}
				onPress={clearHistory}
			/>
			<Button variant="secondary" label={t("common.cancel")} onPress={() => navigation.goBack()} />
		</Sheet>
	);
}
