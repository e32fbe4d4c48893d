import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SCAN_MODES, type ScanMode } from "@/domain/scan/types";

export function ModePicker({
	mode,
	onChange,
}: {
	mode: ScanMode;
	onChange: (mode: ScanMode) => void;
}) {
	const { t } = useTranslation();
	const segments = SCAN_MODES.map((value) => ({
		value,
		label: t(`scan.shortModes.${value}`),
		accessibilityLabel: t(`common.scanModes.${value}`),
	}));
	return (
		<View style={styles.picker}>
			<SegmentedControl
				variant="camera"
				label={t("scan.mode")}
				segments={segments}
				value={mode}
				onChange={onChange}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	picker: { width: 222, alignSelf: "center" },
});
