import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FamilyCaution } from "@/components/catalog/FamilyCaution";
import { ToolsGrid } from "@/components/catalog/ToolsGrid";
import { FadeInView } from "@/components/ui/FadeInView";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { spacing } from "@/theme/layout";
import { getMatchCaution } from "../describeMatch";
import type { Result } from "../hooks/useResult";
import { MissingUnitDetails } from "./MissingUnitDetails";
import { RecordRows } from "./RecordRows";
import { UnitCard } from "./UnitCard";

type ResultSummaryProps = { result: Result; hasVehicles: boolean; onCorrectSerial: () => void };

/** Everything above the vehicle list. */
export function ResultSummary({ result, hasVehicles, onCorrectSerial }: ResultSummaryProps) {
	const { t } = useTranslation();
	const { target } = result;
	const matchCaution = getMatchCaution(t, result);
	const unit = target.kind === "unit" ? target.unit : undefined;
	const family = "family" in target ? target.family : undefined;

	return (
		<View style={styles.summary}>
			<FadeInView staggerIndex={0}>
				<UnitCard result={result} onCorrectSerial={onCorrectSerial} />
				{matchCaution !== null && (
					<Notice
						icon={TriangleAlert}
						tone="warning"
						message={matchCaution}
						style={styles.caution}
					/>
				)}
			</FadeInView>
			<FadeInView staggerIndex={1}>
				{family ? (
					<>
						<ToolsGrid familyId={family.id} serial={unit?.serial} />
						<FamilyCaution family={family} />
					</>
				) : (
					<MissingUnitDetails result={result} />
				)}
			</FadeInView>
			<FadeInView staggerIndex={2}>
				<RecordRows result={result} />
				{family && !hasVehicles && (
					<>
						<SectionLabel title={t("result.vehicles")} />
						<RowGroup>
							<Row title={t("result.noVehicles")} subtitle={t("result.noVehiclesDescription")} />
						</RowGroup>
					</>
				)}
			</FadeInView>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { paddingTop: spacing.sm },
	caution: { marginTop: spacing.md },
});
