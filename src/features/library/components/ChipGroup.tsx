import { View } from "react-native";
import { Pressable } from "@/components/ui/Pressable";
import { Text } from "@/components/ui/Text";
import { radii, sizes, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { useLayoutClass } from "@/theme/useLayoutClass";

type ChipGroupProps<Value> = {
	/** The accessible name of the group. */
	label: string;
	values: readonly Value[];
	getLabel: (value: Value) => string;
	selectedValue: Value;
	onSelect: (value: Value) => void;
};

/** Chips, of which exactly one is selected. */
export function ChipGroup<Value extends string>({
	label,
	values,
	getLabel,
	selectedValue,
	onSelect,
}: ChipGroupProps<Value>) {
	const styles = useThemedStyles(themedStyles);
	const { isLargeText } = useLayoutClass();
	return (
		<View role="radiogroup" aria-label={label} style={styles.group}>
			{values.map((value) => {
				const isSelected = value === selectedValue;
				return (
					<Pressable
						key={value}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onSelect(value)}
						style={[
							styles.chip,
							isLargeText ? styles.contentWidth : styles.equalWidth,
							isSelected && styles.selected,
						]}
					>
						<Text
							variant="control"
							color={isSelected ? "textInverse" : "textPrimary"}
							numberOfLines={1}
							adjustsFontSizeToFit
						>
							{getLabel(value)}
						</Text>
					</Pressable>
				);
			})}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
	chip: {
		flexGrow: 1,
		minHeight: sizes.minTouchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderColor: colors.border,
		borderRadius: radii.full,
		backgroundColor: colors.surface,
	},
	equalWidth: { flexBasis: 0, paddingHorizontal: spacing.xs },
	contentWidth: { paddingHorizontal: spacing.sm },
	selected: { borderColor: colors.surfaceInverse, backgroundColor: colors.surfaceInverse },
}));
