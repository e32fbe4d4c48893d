import { StackActions, useNavigation } from "@react-navigation/native";
import Cpu from "lucide-react-native/icons/cpu";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import type { ScanRecord } from "@/domain/history/types";
import { useCatalog } from "@/stores/CatalogContext";
import { useHistoryStore } from "@/stores/StoresContext";
import { spacing } from "@/theme/layout";

/** The note of a saved record, and the unit that has its unmatched serial. */
export function RecordRows({ record }: { record: ScanRecord }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const catalog = useCatalog();
	const savedRecord = useHistoryStore((state) => state.records.find(({ id }) => id === record.id));
	// A catalog update added the serial, or the user rejected its unit in Suggestions.
	const unmatchedUnit =
		record.matchedSerial === null && record.serialRead !== null
			? catalog.unitsBySerial.get(record.serialRead)
			: undefined;
	if (savedRecord === undefined && unmatchedUnit === undefined) return null;

	return (
		<View style={styles.rows}>
			<RowGroup>
				{unmatchedUnit && (
					<Row
						leading={<IconTile icon={Cpu} />}
						title={t("result.unitWithSerial")}
						subtitle={unmatchedUnit.model}
						onPress={() =>
							navigation.dispatch(
								StackActions.push("Result", { source: "library", serial: unmatchedUnit.serial }),
							)
						}
					/>
				)}
				{savedRecord && (
					<Row
						leading={<IconTile icon={NotebookPen} />}
						title={savedRecord.note || t("result.addNote")}
						accessibilityHint={t("result.editNoteHint")}
						onPress={() => navigation.navigate("Note", { recordId: savedRecord.id })}
					/>
				)}
			</RowGroup>
		</View>
	);
}

const styles = StyleSheet.create({
	rows: { marginTop: spacing.md },
});
