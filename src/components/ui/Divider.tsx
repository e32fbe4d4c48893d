import { View } from "react-native";
import { spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";

/** `isInset` aligns the line with the padding of a row. */
export function Divider({ isInset = false }: { isInset?: boolean }) {
	const styles = useThemedStyles(themedStyles);
	return <View style={[styles.line, isInset && styles.inset]} />;
}

const themedStyles = createThemedStyles(({ colors }) => ({
	line: { height: 1, backgroundColor: colors.divider },
	inset: { marginHorizontal: spacing.lg },
}));
