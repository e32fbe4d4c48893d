import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";

/** The themed background, padded below the status bar. The content handles the bottom inset. */
export function Screen({ children }: { children: ReactNode }) {
	const styles = useThemedStyles(themedStyles);
	const insets = useSafeAreaInsets();
	return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

const themedStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
}));
