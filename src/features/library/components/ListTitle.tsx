import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/layout";

/** The name of a make or model, above its list. */
export function ListTitle({ title, subtitle }: { title: string; subtitle: string }) {
	return (
		<View style={styles.container}>
			<Text role="heading" variant="screenTitle">
				{title}
			</Text>
			<Text color="textSecondary">{subtitle}</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
