import { StackActions, useNavigation } from "@react-navigation/native";
import Cpu from "lucide-react-native/icons/cpu";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { spacing } from "@/theme/layout";
import type { Result } from "../hooks/useResult";

/** Links to the result's `unmatchedUnit` and to its note, where it has them. */
export function RecordRows({ result: { unmatchedUnit, savedRecord } }: { result: Result }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (!unmatchedUnit && !savedRecord?.note) return null;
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
				{savedRecord && savedRecord.note !== "" && (
					<Row
						leading={<IconTile icon={NotebookPen} />}
						title={savedRecord.note}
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
