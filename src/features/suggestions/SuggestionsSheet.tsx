import { useNavigation } from "@react-navigation/native";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";
import { useOpenOutcome } from "@/components/catalog/useOpenOutcome";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { useLookupStore } from "@/stores/StoresContext";
import { CandidateRow } from "./components/CandidateRow";
import { ReadingCard } from "./components/ReadingCard";

export function SuggestionsSheet() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const openOutcome = useOpenOutcome();
	const suggestions = useLookupStore((state) => state.suggestions);
	if (suggestions === null) throw new Error("Suggestions opened while lookup.suggestions is null");
	const { outcome, origin } = suggestions;
	const { reading, reason, candidates, fallback } = outcome;

	return (
		<Sheet title={t("suggestions.title")} description={t(`suggestions.reasons.${reason}`)}>
			<ReadingCard outcome={outcome} />
			<RowGroup>
				{candidates.map((candidate) => (
					<CandidateRow
						key={candidate.serial}
						candidate={candidate}
						onPress={() => openOutcome({ kind: "suggested", reading, ...candidate }, origin)}
					/>
				))}
			</RowGroup>
			<RowGroup>
				<Row
					title={t("suggestions.noneOfThese")}
					subtitle={
						fallback.kind === "family"
							? t("suggestions.showFamily", { familyId: fallback.familyId })
							: t("suggestions.continueWithoutUnit")
					}
					onPress={() => openOutcome(fallback, origin)}
				/>
			</RowGroup>
			<Button
				variant="secondary"
				icon={ScanLine}
				label={t("suggestions.rescan")}
				onPress={() => navigation.navigate("Tabs", { screen: "Scan" }, { pop: true })}
			/>
		</Sheet>
	);
}
