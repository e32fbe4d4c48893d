import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { GroupedList } from "@/components/ui/GroupedList";
import { IconButton } from "@/components/ui/IconButton";
import { SearchField } from "@/components/ui/SearchField";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useKeyboardHeight } from "@/components/ui/useKeyboardHeight";
import { useSettingsStore } from "@/stores/StoresContext";
import { SCREEN_MARGIN, spacing } from "@/theme/layout";
import { createDaySections } from "../createDaySections";
import { useCurrentDay } from "../hooks/useCurrentDay";
import { useDoubleTapGuard } from "../hooks/useDoubleTapGuard";
import { useMatchingDayGroups } from "../hooks/useMatchingDayGroups";
import { HistoryOffBanner } from "./HistoryOffBanner";
import { HistoryRow } from "./HistoryRow";

/** The search field and the matching records, by day. */
export function HistoryList() {
	const { t, i18n } = useTranslation();
	const keepHistory = useSettingsStore((state) => state.settings.keepHistory);
	const keyboardHeight = useKeyboardHeight();
	const [query, setQuery] = useState("");
	const [isEditing, setIsEditing] = useState(false);
	const runUnlessDoubleTap = useDoubleTapGuard();
	const dayGroups = useMatchingDayGroups(query);
	const currentDayStartMs = useCurrentDay();
	const sections = useMemo(
		() => createDaySections(i18n, dayGroups, currentDayStartMs),
		[i18n, dayGroups, currentDayStartMs],
	);
	const hasMatches = sections.length > 0;
	useAnnouncement(hasMatches ? null : t("common.noMatches"));

	return (
		<>
			<View style={styles.toolbar}>
				<View style={styles.fill}>
					<SearchField placeholder={t("history.search")} onQueryChange={setQuery} />
				</View>
				<IconButton
					icon={isEditing ? Check : Pencil}
					label={t(isEditing ? "common.done" : "history.edit")}
					onPress={() => setIsEditing(!isEditing)}
				/>
			</View>
			{hasMatches ? (
				<GroupedList
					resetKey={query}
					header={keepHistory ? undefined : <HistoryOffBanner />}
					sections={sections}
					getItemKey={(record) => record.id}
					renderItem={(record) => (
						<HistoryRow
							record={record}
							isEditing={isEditing}
							runUnlessDoubleTap={runUnlessDoubleTap}
						/>
					)}
				/>
			) : (
				<View style={[styles.fill, { paddingBottom: keyboardHeight }]}>
					<EmptyState
						icon={SearchX}
						title={t("common.noMatches")}
						description={t("history.noMatchesDescription")}
					/>
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	toolbar: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: SCREEN_MARGIN,
		paddingBottom: spacing.xs,
	},
	fill: { flex: 1 },
});
