import { useNavigation } from "@react-navigation/native";
import CirclePause from "lucide-react-native/icons/circle-pause";
import History from "lucide-react-native/icons/history";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useSettingsStore } from "@/stores/StoresContext";

export function EmptyHistory() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { settings, updateSettings } = useSettingsStore((state) => state);

	if (!settings.keepHistory) {
		return (
			<EmptyState
				icon={CirclePause}
				title={t("history.off.title")}
				description={t("history.off.description")}
			>
				<Button
					icon={History}
					label={t("history.off.action")}
					onPress={() => updateSettings({ keepHistory: true })}
				/>
			</EmptyState>
		);
	}
	return (
		<EmptyState
			icon={History}
			title={t("history.empty.title")}
			description={t("history.empty.description")}
		>
			<Button
				icon={ScanLine}
				label={t("history.empty.action")}
				onPress={() => navigation.navigate("Tabs", { screen: "Scan" })}
			/>
		</EmptyState>
	);
}
