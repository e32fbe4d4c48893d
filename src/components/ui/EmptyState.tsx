import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "@/theme/layout";
import { StatusMessage } from "./StatusMessage";

type EmptyStateProps = {
	icon: LucideIcon;
	title: string;
	description: string;
	/** The next action. */
	children?: ReactNode;
};

/** Centers a StatusMessage in the remaining space, and scrolls when it does not fit. */
export function EmptyState({ children, ...messageProps }: EmptyStateProps) {
	return (
		<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
			<StatusMessage {...messageProps} />
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.xl,
		padding: spacing.xl,
		paddingBottom: spacing.xxl,
	},
});
