import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { GroupedList } from "@/components/ui/GroupedList";
import { Screen } from "@/components/ui/Screen";
import { useCatalog } from "@/stores/CatalogContext";
import { OemNumberList } from "./components/OemNumberList";
import { ResultActions } from "./components/ResultActions";
import { ResultNavigationBar } from "./components/ResultNavigationBar";
import { ResultSummary } from "./components/ResultSummary";
import { VehicleRow } from "./components/VehicleRow";
import { createVehicleSection } from "./createVehicleSection";
import { type ResultParams, useResult } from "./hooks/useResult";

export function ResultScreen({ route }: StaticScreenProps<ResultParams>) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const catalog = useCatalog();
	const result = useResult(route.params);
	const { target } = result;
	const vehicleSection = createVehicleSection(t, catalog, target);

	function correctSerial() {
		navigation.navigate("CorrectSerial", route.params);
	}

	return (
		<Screen>
			<ResultNavigationBar result={result} />
			<GroupedList
				header={
					<ResultSummary
						result={result}
						hasVehicles={vehicleSection.items.length > 0}
						onCorrectSerial={correctSerial}
					/>
				}
				sections={[vehicleSection]}
				renderItem={(vehicle) => <VehicleRow vehicle={vehicle} />}
				footer={target.kind === "unit" ? <OemNumberList unit={target.unit} /> : undefined}
			/>
			<ResultActions result={result} onCorrectSerial={correctSerial} />
		</Screen>
	);
}
