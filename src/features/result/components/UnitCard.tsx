import { useNavigation } from "@react-navigation/native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MatchBadge } from "@/components/catalog/MatchBadge";
import { SerialText } from "@/components/catalog/SerialText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { FactGrid } from "@/components/ui/FactGrid";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/layout";
import { describeEvidenceMatch } from "../describeMatch";
import type { Result } from "../hooks/useResult";
import { listFacts } from "../listFacts";

type UnitCardProps = { result: Result; onCorrectSerial: () => void };

export function UnitCard({ result: { target, serial, record }, onCorrectSerial }: UnitCardProps) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const facts = listFacts(t, target, (familyId) => navigation.navigate("Family", { familyId }));
	const evidenceMatch = record && target.kind === "unit" ? describeEvidenceMatch(t, record) : null;
	return (
		<Card variant="raised" style={styles.card}>
			<View style={styles.line}>
				<Text variant="sectionLabel" color="textSecondary">
					{t("catalog.fields.serial")}
				</Text>
				{record && (
					<MatchBadge matchKind={record.matchKind} isOutdated={target.kind === "removed"} />
				)}
			</View>
			<View style={styles.serialLine}>
				{serial === null ? (
					<Text variant="heading" color="textSecondary" style={styles.fill}>
						{t("result.serialNotRead")}
					</Text>
				) : (
					<SerialText
						role="heading"
						variant="serialLarge"
						serial={serial}
						numberOfLines={1}
						adjustsFontSizeToFit
						style={styles.fill}
					/>
				)}
				{record && (
					<IconButton
						variant="plain"
						icon={Pencil}
						label={t("result.correctSerial")}
						onPress={onCorrectSerial}
					/>
				)}
			</View>
			{evidenceMatch !== null && (
				<View style={styles.evidence}>
					<Icon icon={BadgeCheck} size={16} color="successText" />
					<Text variant="secondary" color="successText" style={styles.fill}>
						{evidenceMatch}
					</Text>
				</View>
			)}
			{facts.length > 0 && (
				<View style={styles.facts}>
					<Divider />
					<FactGrid facts={facts} />
				</View>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingVertical: spacing.lg },
	line: {
		minHeight: 26,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.sm,
	},
	// The negative margin aligns the pencil, not its touch target, with the card's padding.
	serialLine: { flexDirection: "row", alignItems: "center", marginRight: -14 },
	fill: { flex: 1 },
	evidence: { flexDirection: "row", alignItems: "center", gap: 6, paddingBottom: spacing.xs },
	facts: { gap: spacing.md, paddingTop: spacing.sm },
});
