import { useNavigation } from "@react-navigation/native";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { formatVehicleName } from "@/components/catalog/describeVehicle";
import { joinDetails } from "@/components/ui/joinDetails";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { EcuUnit } from "@/domain/catalog/types";
import { explainMatch } from "@/domain/search/explainMatch";
import { useCatalog } from "@/stores/CatalogContext";
import { SearchContext } from "../SearchContext";
import { HighlightedParts } from "./HighlightedParts";
import { HighlightedSerial } from "./HighlightedSerial";

type UnitRowProps = {
	unit: EcuUnit;
	/** Defaults to the family and the vehicle and OEM number that the search matches. */
	subtitle?: string;
	detail?: ReactNode;
};

export function UnitRow({ unit, subtitle, detail }: UnitRowProps) {
	const navigation = useNavigation();
	return (
		<Row
			title={<HighlightedSerial serial={unit.serial} />}
			subtitle={subtitle ?? <UnitSummary unit={unit} />}
			detail={detail}
			onPress={() => navigation.navigate("Result", { source: "library", serial: unit.serial })}
		/>
	);
}

function UnitSummary({ unit }: { unit: EcuUnit }) {
	const { t } = useTranslation();
	const catalog = useCatalog();
	const { query, highlighter } = use(SearchContext);
	const { typeName, oemNumber, vehicle, otherVehicleCount } = explainMatch(catalog, unit, query);
	const vehicleName = vehicle && joinDetails([formatVehicleName(vehicle), vehicle.engine], " ");
	return (
		<Text variant="secondary" color="textSecondary">
			{oemNumber !== null && (
				<HighlightedParts parts={highlighter.splitNumber(`${oemNumber} · `)} />
			)}
			<HighlightedParts parts={highlighter.splitName(joinDetails([typeName, vehicleName]))} />
			{otherVehicleCount > 0 &&
				` · ${t("library.otherVehicles", { vehicleCount: otherVehicleCount })}`}
		</Text>
	);
}
