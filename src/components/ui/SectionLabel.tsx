import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/layout";
import { Text } from "./Text";

/** The heading above a card. `detail` is right-aligned, such as a count. */
export function SectionLabel({ title, detail }: { title: string; detail?: string }) {
	return (
		<View style={styles.container}>
			<Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.title}>
				{title}
			</Text>
			{detail !== undefined && (
				<Text variant="sectionLabel" color="textSecondary">
					{detail}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		flexDirection: "row",
		alignItems: "flex-end",
		gap: spacing.md,
		paddingHorizontal: spacing.xs,
		paddingTop: spacing.lg,
		paddingBottom: spacing.sm,
	},
	title: { flex: 1 },
});
