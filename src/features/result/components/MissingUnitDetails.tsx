import { useNavigation } from "@react-navigation/native";
import LibraryBig from "lucide-react-native/icons/library-big";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LabelDiagram } from "@/components/catalog/LabelDiagram";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { hasEcuPrefix, isCompleteSerial } from "@/domain/serial/serial";
import { spacing } from "@/theme/layout";
import type { Result } from "../hooks/useResult";

const TITLE_KEYS = {
	removed: "catalog.removedUnit",
	unmatched: "result.noUnitMatched",
	incompleteSerial: "result.noUnitMatched",
	notOnFile: "result.noUnitOnFile",
	notEcuSerial: "result.noUnitOnFile",
} as const;

/** Explains a result that has neither a unit nor a family, and what to do next. */
export function MissingUnitDetails({ result }: { result: Result }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const cause = getMissingUnitCause(result);
	const rawText = result.record?.rawText ?? "";
	return (
		<>
			<View style={styles.explanation}>
				<Text role="heading" variant="heading">
					{t(TITLE_KEYS[cause])}
				</Text>
				<Text color="textSecondary">{t(`result.missingUnitCauses.${cause}`)}</Text>
			</View>
			<View style={styles.nextSteps}>
				{cause === "notEcuSerial" && <LabelDiagram />}
				<RowGroup>
					<Row
						leading={<IconTile icon={LibraryBig} />}
						title={t("result.searchByFamily")}
						onPress={() =>
							navigation.navigate(
								"Tabs",
								{ screen: "Library", params: { ecuQuery: "" } },
								{ pop: true },
							)
						}
					/>
				</RowGroup>
			</View>
			{rawText !== "" && (
				<>
					<SectionLabel title={t("result.labelText")} />
					<Card variant="inset">
						<Text selectable variant="mono">
							{rawText}
						</Text>
					</Card>
				</>
			)}
		</>
	);
}

function getMissingUnitCause({ target, serial, unmatchedUnit }: Result) {
	if (target.kind === "removed") return "removed";
	if (unmatchedUnit) return "unmatched";
	if (!isCompleteSerial(serial)) return "incompleteSerial";
	return hasEcuPrefix(serial) ? "notOnFile" : "notEcuSerial";
}

const styles = StyleSheet.create({
	explanation: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.xl },
	nextSteps: { gap: spacing.md, paddingTop: spacing.lg },
});
