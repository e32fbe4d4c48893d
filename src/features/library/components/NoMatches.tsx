import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useKeyboardHeight } from "@/components/ui/useKeyboardHeight";
import { SCREEN_MARGIN } from "@/theme/layout";
import type { LibrarySegment } from "../hooks/useLibraryState";
import { EmptyMessage } from "./EmptyMessage";

/** Centered in the space above the keyboard. */
export function NoMatches({ segment }: { segment: LibrarySegment }) {
	const { t } = useTranslation();
	const keyboardHeight = useKeyboardHeight();
	return (
		<ScrollView
			keyboardDismissMode="on-drag"
			contentContainerStyle={[styles.content, { paddingBottom: keyboardHeight }]}
		>
			<EmptyMessage
				icon={SearchX}
				title={t("common.noMatches")}
				description={t(`library.noMatchesHints.${segment}`)}
			/>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SCREEN_MARGIN },
});
