import Car from "lucide-react-native/icons/car";
import Cpu from "lucide-react-native/icons/cpu";
import Wrench from "lucide-react-native/icons/wrench";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/ui/Screen";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { SearchField } from "@/components/ui/SearchField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SCREEN_MARGIN, spacing } from "@/theme/layout";
import { CatalogResults } from "./components/CatalogResults";
import type { ToolSelection } from "./components/ToolPicker";
import { ToolResults } from "./components/ToolResults";
import { useIsCompactHeight } from "./hooks/useIsCompactHeight";
import { type LibraryParams, useLibraryState } from "./hooks/useLibraryState";
import { useSearchIndex } from "./hooks/useSearchIndex";
import { createSearch, SearchContext } from "./SearchContext";

const SEGMENTS = [
	{ value: "ecu", icon: Cpu },
	{ value: "vehicle", icon: Car },
	{ value: "tool", icon: Wrench },
] as const;

export function LibraryScreen({ route }: { route: { params?: LibraryParams } }) {
	const { t } = useTranslation();
	const index = useSearchIndex();
	const isCompactHeight = useIsCompactHeight();
	const { segment, setSegment, queryText, setQueryText, resetCount } = useLibraryState(
		route.params,
	);
	const [toolSelection, setToolSelection] = useState<ToolSelection>({ tool: "KESS3", mode: "obd" });
	const search = useMemo(() => createSearch(queryText), [queryText]);

	return (
		<Screen>
			<View style={[styles.header, isCompactHeight && styles.compactHeader]}>
				{!isCompactHeight && <ScreenTitle title={t("common.tabs.library")} />}
				<View style={styles.controls}>
					<SearchField
						key={resetCount}
						placeholder={t(`library.placeholders.${segment}`)}
						initialQuery={queryText}
						onQueryChange={setQueryText}
					/>
					<SegmentedControl
						label={t("library.browseBy")}
						segments={SEGMENTS.map((item) => ({
							...item,
							label: t(`library.segments.${item.value}`),
						}))}
						value={segment}
						onChange={setSegment}
					/>
				</View>
			</View>
			<SearchContext value={search}>
				{segment === "tool" ? (
					<ToolResults index={index} selection={toolSelection} onSelect={setToolSelection} />
				) : (
					<CatalogResults key={`${segment}/${resetCount}`} index={index} segment={segment} />
				)}
			</SearchContext>
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
	compactHeader: { paddingTop: spacing.sm },
	controls: { gap: 10 },
});
