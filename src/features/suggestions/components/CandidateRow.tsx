import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MarkedSerial } from "@/components/catalog/MarkedSerial";
import { Badge } from "@/components/ui/Badge";
import { joinDetails } from "@/components/ui/joinDetails";
import { Row } from "@/components/ui/Row";
import { listUnitVehicles } from "@/domain/catalog/vehicles";
import type { Candidate } from "@/domain/scan/types";
import { useCatalog } from "@/stores/CatalogContext";
import { spacing } from "@/theme/layout";

export function CandidateRow({
	candidate,
	onPress,
}: {
	candidate: Candidate;
	onPress: () => void;
}) {
	const { t } = useTranslation();
	const catalog = useCatalog();
	const unit = catalog.unitsBySerial.get(candidate.serial);
	if (unit === undefined)
		throw new Error(`Candidate serial "${candidate.serial}" is not in the catalog`);
	const makes = new Set(listUnitVehicles(catalog, unit).map((vehicle) => vehicle.make));
	return (
		<Row
			title={
				<MarkedSerial
					variant="serial"
					serial={candidate.serial}
					markKind="differing"
					markedIndexes={candidate.differingIndexes}
				/>
			}
			subtitle={joinDetails([unit.familyId, [...makes].join(", ")])}
			detail={
				<View style={styles.badges}>
					{candidate.isOemMatch && <Badge tone="success" label={t("suggestions.oemMatch")} />}
					{candidate.isFamilyMatch && <Badge tone="neutral" label={t("suggestions.familyMatch")} />}
				</View>
			}
			onPress={onPress}
		/>
	);
}

const styles = StyleSheet.create({
	badges: { alignItems: "flex-end", gap: spacing.xxs, paddingVertical: spacing.xs },
});
