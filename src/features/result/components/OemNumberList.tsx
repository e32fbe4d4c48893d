import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import type { EcuUnit } from "@/domain/catalog/types";
import { spacing } from "@/theme/layout";

/** The numbers to compare with the label, as a second check of the serial. */
export function OemNumberList({ unit: { oemNumbers } }: { unit: EcuUnit }) {
	const { t } = useTranslation();
	if (oemNumbers.length === 0) return null;
	return (
		<>
			<SectionLabel title={t("result.oemNumbers")} detail={String(oemNumbers.length)} />
			<Card style={styles.card}>
				{oemNumbers.map((oemNumber) => (
					<Text key={oemNumber} selectable variant="mono">
						{oemNumber}
					</Text>
				))}
			</Card>
		</>
	);
}

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		flexWrap: "wrap",
		columnGap: spacing.xl,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.md,
	},
});
