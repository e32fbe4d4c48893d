import { useTranslation } from "react-i18next";
import { MarkedSerial } from "@/components/catalog/MarkedSerial";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { SuggestionsOutcome } from "@/domain/scan/types";

export function ReadingCard({ outcome: { reading, candidates } }: { outcome: SuggestionsOutcome }) {
	const { t } = useTranslation();
	if (reading.serial === null) return null;
	// A scratch gives the same misreading in every frame. The best alternative shows where it is.
	const bestAlternative = candidates.find((candidate) => candidate.serial !== reading.serial);
	const markedIndexes =
		reading.uncertainIndexes.length > 0
			? reading.uncertainIndexes
			: (bestAlternative?.differingIndexes ?? []);
	return (
		<Card variant="inset">
			<Text variant="sectionLabel" color="textSecondary">
				{t(reading.source === "typed" ? "suggestions.typedAs" : "suggestions.readAs")}
			</Text>
			<MarkedSerial
				variant="serialLarge"
				serial={reading.serial}
				markKind="uncertain"
				markedIndexes={markedIndexes}
			/>
		</Card>
	);
}
