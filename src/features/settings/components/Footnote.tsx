import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/layout";

/** Small print under a card. */
export function Footnote({ text }: { text: string }) {
	return (
		<Text variant="secondary" color="textSecondary" style={styles.footnote}>
			{text}
		</Text>
	);
}

const styles = StyleSheet.create({
	footnote: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
