import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/layout";
import { Text } from "./Text";

/** The large title of a screen. Its parent applies SCREEN_MARGIN. */
export function ScreenTitle({ title, action }: { title: string; action?: ReactNode }) {
	return (
		<View style={styles.container}>
			<Text role="heading" variant="screenTitle" style={styles.title}>
				{title}
			</Text>
			{action}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.md,
		paddingLeft: spacing.xs,
		paddingVertical: spacing.md,
	},
	title: { flexShrink: 1 },
});
