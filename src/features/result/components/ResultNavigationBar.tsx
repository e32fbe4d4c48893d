import { useNavigation } from "@react-navigation/native";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { NavigationBar } from "@/components/ui/NavigationBar";
import type { ScanRecord } from "@/domain/history/types";
import { formatDay, formatTime } from "@/i18n/dates";
import { useServices } from "@/services/ServicesContext";
import { useCatalog } from "@/stores/CatalogContext";
import { useToastStore } from "@/stores/StoresContext";
import { formatShareText } from "../formatShareText";
import type { Result } from "../hooks/useResult";

export function ResultNavigationBar({ result }: { result: Result }) {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	const { shareText, getCurrentTime } = useServices();
	const catalog = useCatalog();
	const showToast = useToastStore((state) => state.showToast);
	const { record, savedRecord } = result;

	function describeLookup({ createdAt, source }: ScanRecord): string {
		const date = new Date(createdAt);
		return t(source === "typed" ? "result.typedAt" : "result.scannedAt", {
			day: formatDay(i18n, date, getCurrentTime()),
			time: formatTime(i18n, date),
		});
	}

	function shareResult() {
		shareText(formatShareText(t, catalog, result)).catch(() =>
			showToast({ messageKey: "result.shareFailed", isError: true }),
		);
	}

	const actions = (
		<>
			{savedRecord?.note === "" && (
				<IconButton
					icon={NotebookPen}
					label={t("result.addNote")}
					onPress={() => navigation.navigate("Note", { recordId: savedRecord.id })}
				/>
			)}
			<IconButton icon={Share} label={t("result.share")} onPress={shareResult} />
		</>
	);
	return (
		<NavigationBar
			label={record ? describeLookup(record) : t("common.tabs.library")}
			action={actions}
		/>
	);
}
