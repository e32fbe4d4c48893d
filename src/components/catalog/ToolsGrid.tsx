import { useNavigation } from "@react-navigation/native";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { resolveToolSupport } from "@/domain/catalog/toolSupport";
import { CONNECTION_MODES, type ToolSupport } from "@/domain/catalog/types";
import type { Serial } from "@/domain/serial/serial";
import { useCatalog } from "@/stores/CatalogContext";
import { sizes, spacing } from "@/theme/layout";
import { useLayoutClass } from "@/theme/useLayoutClass";
import { describeEvidence } from "./describeEvidence";
import { SupportCell } from "./SupportCell";

/** A family's tool support, or that of one of its units. */
export type ToolSupportTarget = { familyId: string; serial?: Serial };

export function ToolsGrid({ familyId, serial }: ToolSupportTarget) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const catalog = useCatalog();
	const { isNarrow } = useLayoutClass();
	return (
		<View>
			<SectionLabel title={t("catalog.toolsHeading")} />
			<Card>
				<View style={styles.grid}>
					{!isNarrow && <ColumnHeadings />}
					{resolveToolSupport(catalog, { familyId, serial }).map((support) => (
						<ToolRow key={support.tool} support={support} />
					))}
				</View>
				<Divider isInset />
				<Pressable
					onPress={() => navigation.navigate("ToolSources", { familyId, serial })}
					style={styles.sourcesButton}
				>
					<Text variant="secondary" color="textSecondary" style={styles.fill}>
						{t("catalog.sourcesAndModes")}
					</Text>
					<Icon icon={Info} size={18} color="textSecondary" />
				</Pressable>
			</Card>
		</View>
	);
}

function ColumnHeadings() {
	const { t } = useTranslation();
	return (
		<View aria-hidden style={[styles.cells, styles.cellsBesideName]}>
			{CONNECTION_MODES.map((mode) => (
				<Text key={mode} variant="sectionLabel" color="textSecondary" style={styles.columnLabel}>
					{t(`catalog.modes.${mode}`)}
				</Text>
			))}
		</View>
	);
}

/** A narrow row has the name above the cells, and each cell names its mode. */
function ToolRow({ support }: { support: ToolSupport }) {
	const { isNarrow, isLargeText } = useLayoutClass();
	const { t } = useTranslation();
	const toolName = t(`catalog.tools.${support.tool}`);
	return (
		<View style={isNarrow ? styles.stackedRow : styles.row}>
			<View style={isNarrow ? styles.stackedName : styles.fill}>
				<Text variant="value">{toolName}</Text>
				<Text variant="caption" color="textSecondary">
					{describeEvidence(t, support)}
				</Text>
			</View>
			<View
				style={[
					styles.cells,
					!isNarrow && styles.cellsBesideName,
					isLargeText && styles.cellColumn,
				]}
			>
				{CONNECTION_MODES.map((mode) => {
					const state = support.states[mode];
					const modeName = t(`catalog.modes.${mode}`);
					const label = `${toolName}, ${modeName}, ${t(`catalog.supportStates.${state}`)}`;
					return (
						<SupportCell
							key={mode}
							state={state}
							heading={isNarrow ? modeName : undefined}
							accessible
							role="img"
							aria-label={label}
							style={!isLargeText && styles.fill}
						/>
					);
				})}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
	row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
	stackedRow: { gap: spacing.xs, paddingBottom: spacing.xs },
	stackedName: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: spacing.sm,
	},
	cells: { flexDirection: "row", gap: 6 },
	cellsBesideName: { width: "63%", minWidth: 192, marginLeft: "auto" },
	cellColumn: { flexDirection: "column" },
	columnLabel: { flex: 1, textAlign: "center" },
	fill: { flex: 1 },
	sourcesButton: {
		minHeight: sizes.minTouchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.sm,
	},
});
