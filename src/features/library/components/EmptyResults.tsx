import type { LucideIcon } from "lucide-react-native";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useKeyboardHeight } from "@/components/ui/useKeyboardHeight";
import { SCREEN_MARGIN, spacing } from "@/theme/layout";
import { useLayoutClass } from "@/theme/useLayoutClass";
import { useIsCompactHeight } from "../hooks/useIsCompactHeight";
import type { LibrarySegment } from "../hooks/useLibraryState";

type EmptyResultsProps = {
	icon: LucideIcon;
	title: string;
	description: string;
	/** Scrolls with the message. */
	header?: ReactNode;
};

/** Explains an empty list. With little room it omits the icon, which would displace the text. */
export function EmptyResults({ icon, title, description, header }: EmptyResultsProps) {
	const keyboardHeight = useKeyboardHeight();
	const { isNarrow } = useLayoutClass();
	const isCompact =
		useIsCompactHeight() || (header !== undefined && (isNarrow || keyboardHeight > 0));
	useAnnouncement(title);
	return (
		<ScrollView
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.content, { paddingBottom: keyboardHeight }]}
		>
			{header}
			{isCompact ? (
				<View style={styles.compactMessage}>
					<RowGroup>
						<Row title={title} subtitle={description} />
					</RowGroup>
				</View>
			) : (
				<View style={styles.centeredMessage}>
					<StatusMessage icon={icon} title={title} description={description} />
				</View>
			)}
		</ScrollView>
	);
}

export function NoMatches({ segment, header }: { segment: LibrarySegment; header?: ReactNode }) {
	const { t } = useTranslation();
	return (
		<EmptyResults
			icon={SearchX}
			title={t("common.noMatches")}
			description={t(`library.noMatchesHints.${segment}`)}
			header={header}
		/>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
	compactMessage: { paddingVertical: spacing.md },
	centeredMessage: { flexGrow: 1, justifyContent: "center", paddingVertical: spacing.xl },
});
