import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { spacing } from "@/theme/layout";
import { useIsCompactHeight } from "../hooks/useIsCompactHeight";

type EmptyMessageProps = { icon: LucideIcon; title: string; description: string };

/** Explains an empty list. With little height it omits the icon, which would displace the text. */
export function EmptyMessage({ icon, title, description }: EmptyMessageProps) {
	const isCompactHeight = useIsCompactHeight();
	useAnnouncement(title);
	if (isCompactHeight) {
		return (
			<View style={styles.compact}>
				<RowGroup>
					<Row title={title} subtitle={description} />
				</RowGroup>
			</View>
		);
	}
	return (
		<View style={styles.regular}>
			<StatusMessage icon={icon} title={title} description={description} />
		</View>
	);
}

const styles = StyleSheet.create({
	compact: { flexGrow: 1, paddingVertical: spacing.sm },
	regular: { paddingVertical: spacing.xxl },
});
