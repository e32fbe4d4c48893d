import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { LookupOrigin } from "@/stores/lookupStore";
import { spacing } from "@/theme/layout";
import { SerialForm } from "./SerialForm";

type SerialSheetProps = { title: string; origin: LookupOrigin };

/** The help text comes last, so that the field stays above the keyboard at any text size. */
export function SerialSheet({ title, origin }: SerialSheetProps) {
	const { t } = useTranslation();
	return (
		<Sheet title={title}>
			<SerialForm origin={origin} isPrimary />
			<Text variant="secondary" color="textSecondary" style={styles.help}>
				{t(
					origin.kind === "correction"
						? "catalog.serialForm.correctionHelp"
						: "catalog.serialForm.help",
				)}
			</Text>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	help: { paddingHorizontal: spacing.xs },
});
