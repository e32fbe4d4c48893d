import { useNavigation } from "@react-navigation/native";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatVehicleName } from "@/components/catalog/describeVehicle";
import { joinDetails } from "@/components/ui/joinDetails";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { EcuUnit } from "@/domain/catalog/types";
import { explainMatch } from "@/domain/search/explainMatch";
import { useCatalog } from "@/stores/CatalogContext";
import { spacing } from "@/theme/layout";
import { SearchContext } from "../SearchContext";
import { HighlightedParts } from "./HighlightedParts";
import { HighlightedSerial } from "./HighlightedSerial";

type UnitRowProps = {
	unit: EcuUnit;
	/** Defaults to the family and the vehicle and OEM number that the search matches. */
	subtitle?: string;
	badge?: ReactNode;
};

export function UnitRow({ unit, subtitle, badge }: UnitRowProps) {
	const navigation = useNavigation();
	return (
		<Row
			title={
				<View style={styles.title}>
					<HighlightedSerial serial={unit.serial} />
					{badge}
				</View>
			}
			subtitle={subtitle ?? <UnitSummary unit={unit} />}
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
				` ${t("library.otherVehicles", { vehicleCount: otherVehicleCount })}`}
		</Text>
	);
}

const styles = StyleSheet.create({
	title: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: spacing.xxs,
	},
});
