import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CONNECTION_MODES, type ConnectionMode, TOOLS, type Tool } from "@/domain/catalog/types";
import { spacing } from "@/theme/layout";
import { ChipGroup } from "./ChipGroup";

export type ToolSelection = { tool: Tool; mode: ConnectionMode };

export type ToolPickerProps = {
	selection: ToolSelection;
	onSelect: (selection: ToolSelection) => void;
};

export function ToolPicker({ selection, onSelect }: ToolPickerProps) {
	const { t } = useTranslation();
	return (
		<View style={styles.picker}>
			<ChipGroup
				label={t("library.tool.toolLabel")}
				values={TOOLS}
				getLabel={(tool) => t(`catalog.tools.${tool}`)}
				selectedValue={selection.tool}
				onSelect={(tool) => onSelect({ ...selection, tool })}
			/>
			<ChipGroup
				label={t("library.tool.modeLabel")}
				values={CONNECTION_MODES}
				getLabel={(mode) => t(`catalog.modes.${mode}`)}
				selectedValue={selection.mode}
				onSelect={(mode) => onSelect({ ...selection, mode })}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	picker: { gap: spacing.sm, paddingTop: spacing.sm },
});
