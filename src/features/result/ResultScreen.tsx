import type { StaticScreenProps } from "@react-navigation/native";
import { useNavigation } from "@react-navigation/native";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { GroupedList } from "@/components/ui/GroupedList";
import { IconButton } from "@/components/ui/IconButton";
import { NavigationBar } from "@/components/ui/NavigationBar";
import { Screen } from "@/components/ui/Screen";
import type { ScanRecord } from "@/domain/history/types";
import { formatDay, formatTime } from "@/i18n/dates";
import { useServices } from "@/services/ServicesContext";
import { useCatalog } from "@/stores/CatalogContext";
import { useToastStore } from "@/stores/StoresContext";
import { OemNumberList } from "./components/OemNumberList";
import { ResultActions } from "./components/ResultActions";
import { ResultSummary } from "./components/ResultSummary";
import { VehicleRow } from "./components/VehicleRow";
import { createVehicleSection } from "./createVehicleSection";
import { formatShareText } from "./formatShareText";
import { type ResultParams, useResult } from "./hooks/useResult";

export function ResultScreen({ route }: StaticScreenProps<ResultParams>) {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	const { shareText, getCurrentTime } = useServices();
	const catalog = useCatalog();
	const showToast = useToastStore((state) => state.showToast);
	const result = useResult(route.params);
	const vehicleSection = createVehicleSection(t, catalog, result.target);

	function describeLookup(record: ScanRecord): string {
		const createdAt = new Date(record.createdAt);
		return t(record.source === "typed" ? "result.typedAt" : "result.scannedAt", {
			day: formatDay(i18n, createdAt, getCurrentTime()),
			time: formatTime(i18n, createdAt),
		});
	}

	function shareResult() {
		shareText(formatShareText(t, catalog, result)).catch(() =>
			showToast({ messageKey: "result.shareFailed", isError: true }),
		);
	}

	function correctSerial() {
		navigation.navigate("CorrectSerial", route.params);
	}

	return (
		<Screen>
			<NavigationBar
				label={result.record ? describeLookup(result.record) : t("common.tabs.library")}
				action={<IconButton icon={Share} label={t("result.share")} onPress={shareResult} />}
			/>
			<GroupedList
				header={
					<ResultSummary
						result={result}
						hasVehicles={vehicleSection.items.length > 0}
						onCorrectSerial={correctSerial}
					/>
				}
				footer={
					result.target.kind === "unit" ? <OemNumberList unit={result.target.unit} /> : undefined
				}
				sections={[vehicleSection]}
				getItemKey={(_vehicle, index) => String(index)}
				renderItem={(vehicle) => <VehicleRow vehicle={vehicle} />}
			/>
			<ResultActions result={result} onCorrectSerial={correctSerial} />
		</Screen>
	);
}
