import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatVehicleDetails, formatVehicleName } from "@/components/catalog/describeVehicle";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Vehicle } from "@/domain/catalog/types";

const METRIC_HORSEPOWER_PER_KW = 1.35962;

export function VehicleRow({ vehicle }: { vehicle: Vehicle }) {
	const { t } = useTranslation();
	const { powerKw } = vehicle;
	const power = powerKw !== null && (
		<View style={styles.power}>
			<Text variant="mono">{`${powerKw} kW`}</Text>
			<Text variant="monoSmall" color="textSecondary">
				{t("result.horsepower", { horsepower: Math.round(powerKw * METRIC_HORSEPOWER_PER_KW) })}
			</Text>
		</View>
	);
	return (
		<Row
			title={formatVehicleName(vehicle)}
			subtitle={formatVehicleDetails(vehicle)}
			detail={power}
		/>
	);
}

const styles = StyleSheet.create({
	power: { alignItems: "flex-end" },
});
