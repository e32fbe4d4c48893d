import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/theme/layout";
import { useLayoutClass } from "@/theme/useLayoutClass";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

export type Fact = { label: string; value: string; onPress?: () => void };

/** Labelled values in two columns. A value that is too long for a column takes a whole line. */
export function FactGrid({ facts }: { facts: Fact[] }) {
	return (
		<View style={styles.grid}>
			{facts.map((fact, index) => (
				<FactCell key={fact.label} {...fact} isLeftColumn={index % 2 === 0} />
			))}
		</View>
	);
}

function FactCell({ label, value, onPress, isLeftColumn }: Fact & { isLeftColumn: boolean }) {
	const { isNarrow, isLargeText } = useLayoutClass();
	const cellProps = {
		"aria-label": `${label}, ${value}`,
		style: [
			styles.cell,
			isLeftColumn ? styles.leftCell : styles.rightCell,
			isLargeText && styles.fullWidth,
		],
	};
	const content = (
		<>
			<Text variant="sectionLabel" color="textSecondary">
				{label}
			</Text>
			<View style={styles.valueRow}>
				<Text
					variant={isNarrow ? "rowTitle" : "value"}
					color={onPress ? "primaryText" : "textPrimary"}
					style={styles.value}
				>
					{value}
				</Text>
				{onPress && <Icon icon={ChevronRight} size={16} color="primaryText" />}
			</View>
		</>
	);
	if (onPress === undefined) {
		return (
			<View accessible {...cellProps}>
				{content}
			</View>
		);
	}
	return (
		<Pressable onPress={onPress} {...cellProps}>
			{content}
		</Pressable>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
	cell: {
		maxWidth: "100%",
		minHeight: sizes.minTouchTarget,
		justifyContent: "center",
		gap: spacing.xxs,
	},
	// The left column is wider because it holds the model, which is the longest value.
	leftCell: { minWidth: "55%", paddingRight: spacing.sm },
	rightCell: { minWidth: "44%" },
	fullWidth: { minWidth: "100%" },
	valueRow: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
	value: { flexShrink: 1 },
});
