import type { TFunction } from "i18next";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FamilyCaution } from "@/components/catalog/FamilyCaution";
import { ToolsGrid } from "@/components/catalog/ToolsGrid";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { type Fact, FactGrid } from "@/components/ui/FactGrid";
import { FadeInView } from "@/components/ui/FadeInView";
import { Notice } from "@/components/ui/Notice";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { type EcuFamily, MANUFACTURER } from "@/domain/catalog/types";
import { spacing } from "@/theme/layout";

/** Everything above the family's units. */
export function FamilySummary({ family }: { family: EcuFamily }) {
	const { t } = useTranslation();
	return (
		<View style={styles.summary}>
			<FadeInView staggerIndex={0}>
				<Card variant="raised" style={styles.card}>
					<Text variant="sectionLabel" color="textSecondary">
						{t("catalog.fields.family")}
					</Text>
					<Text role="heading" variant="serialLarge" numberOfLines={1} adjustsFontSizeToFit>
						{family.id}
					</Text>
					<Divider />
					<FactGrid facts={listFamilyFacts(t, family)} />
				</Card>
			</FadeInView>
			<FadeInView staggerIndex={1}>
				<Notice
					icon={Info}
					tone="primary"
					message={t("library.family.typicalSupport")}
					style={styles.notice}
				/>
				<ToolsGrid familyId={family.id} />
				<FamilyCaution family={family} />
			</FadeInView>
			{family.makes.length > 0 && (
				<FadeInView staggerIndex={2}>
					<SectionLabel title={t("library.family.usedBy")} />
					<Card style={styles.makes}>
						<Text>{family.makes.join(", ")}</Text>
					</Card>
				</FadeInView>
			)}
		</View>
	);
}

function listFamilyFacts(t: TFunction, family: EcuFamily): Fact[] {
	return [
		{ label: t("library.family.series"), value: family.series },
		{ label: t("catalog.fields.type"), value: t(`catalog.fuels.${family.fuel}`) },
		{ label: t("catalog.fields.manufacturer"), value: MANUFACTURER },
		{ label: t("catalog.fields.processor"), value: family.processor ?? "" },
		{ label: t("library.family.aliases"), value: family.aliases.join(", ") },
	].filter(({ value }) => value !== "");
}

const styles = StyleSheet.create({
	summary: { paddingTop: spacing.sm },
	card: { gap: spacing.sm, paddingBottom: spacing.lg },
	notice: { marginTop: spacing.md },
	makes: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
