import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MatchBadge } from "@/components/catalog/MatchBadge";
import { SerialText, spellSerial } from "@/components/catalog/SerialText";
import { Icon } from "@/components/ui/Icon";
import { joinDetails } from "@/components/ui/joinDetails";
import { Pressable } from "@/components/ui/Pressable";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { type RecordTarget, resolveRecord } from "@/domain/history/resolveRecord";
import { getRecordSerial } from "@/domain/history/retention";
import type { ScanRecord } from "@/domain/history/types";
import { formatTime } from "@/i18n/dates";
import { useCatalog } from "@/stores/CatalogContext";
import { sizes, spacing } from "@/theme/layout";
import { useLayoutClass } from "@/theme/useLayoutClass";
import { useDeleteRecord } from "../hooks/useDeleteRecord";
import { SwipeToDelete } from "./SwipeToDelete";

type HistoryRowProps = {
	record: ScanRecord;
	/** Adds a delete button, for users who cannot swipe. */
	isEditing: boolean;
	/** Runs the action of the delete button. See `useDoubleTapGuard`. */
	runUnlessDoubleTap: (action: () => void) => void;
};

export function HistoryRow({ record, isEditing, runUnlessDoubleTap }: HistoryRowProps) {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	const catalog = useCatalog();
	const { isNarrow, isLargeText } = useLayoutClass();
	const deleteRecord = useDeleteRecord(record.id);

	const serial = getRecordSerial(record);
	const spokenSerial = serial === null ? t("history.noSerial") : spellSerial(serial);
	const time = formatTime(i18n, new Date(record.createdAt));
	const target = resolveRecord(catalog, record);
	const model = describeTarget(t, target);
	const matchLabel = t(`catalog.matchKinds.${record.matchKind}`);
	const badge = <MatchBadge matchKind={record.matchKind} isOutdated={target.kind === "removed"} />;
	const isBadgeStacked = isLargeText || (isNarrow && isEditing);

	function openResult() {
		navigation.navigate("Result", { source: "history", recordId: record.id });
	}

	const subtitle = (
		<>
			<Text variant="secondary" color="textSecondary">
				{joinDetails([time, model])}
			</Text>
			{record.note !== "" && (
				<Text variant="secondary" numberOfLines={2}>
					{record.note}
				</Text>
			)}
			{isBadgeStacked && <View style={styles.stackedBadge}>{badge}</View>}
		</>
	);

	return (
		<View style={styles.container}>
			<View style={styles.record}>
				<SwipeToDelete onDelete={deleteRecord}>
					{(isSwiping) => (
						<Row
							aria-label={joinDetails([spokenSerial, time, model, matchLabel, record.note], ", ")}
							accessibilityActions={[{ name: "delete", label: t("history.delete") }]}
							onAccessibilityAction={({ nativeEvent }) => {
								if (nativeEvent.actionName === "delete") deleteRecord();
							}}
							title={serial === null ? t("history.noSerial") : <SerialText serial={serial} />}
							subtitle={subtitle}
							accessory={isBadgeStacked ? null : badge}
							// A press during a swipe would open a record that is about to be deleted.
							onPress={() => {
								if (!isSwiping) openResult();
							}}
						/>
					)}
				</SwipeToDelete>
			</View>
			{isEditing && (
				<Pressable
					aria-label={joinDetails([t("history.delete"), spokenSerial, time], ", ")}
					onPress={() => runUnlessDoubleTap(deleteRecord)}
					style={styles.deleteButton}
				>
					<Icon icon={Trash} color="errorText" />
				</Pressable>
			)}
		</View>
	);
}

function describeTarget(t: TFunction, target: RecordTarget): string | null {
	switch (target.kind) {
		case "unit":
			return target.unit.model;
		case "family":
			return target.family.id;
		case "removed":
			return t("catalog.removedUnit");
		case "notFound":
			return null;
	}
}

const styles = StyleSheet.create({
	container: { flexDirection: "row" },
	record: { flex: 1 },
	stackedBadge: { flexDirection: "row", paddingTop: spacing.xxs },
	deleteButton: { width: sizes.minTouchTarget, justifyContent: "center", paddingLeft: spacing.sm },
});
