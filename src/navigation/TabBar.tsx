import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import History from "lucide-react-native/icons/history";
import LibraryBig from "lucide-react-native/icons/library-big";
import ScanLine from "lucide-react-native/icons/scan-line";
import Settings2 from "lucide-react-native/icons/settings-2";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";

const TABS = [
	{ name: "Scan", icon: ScanLine, labelKey: "common.tabs.scan" },
	{ name: "Library", icon: LibraryBig, labelKey: "common.tabs.library" },
	{ name: "History", icon: History, labelKey: "common.tabs.history" },
	{ name: "Settings", icon: Settings2, labelKey: "common.tabs.settings" },
] as const;

/** React Native maps the "tab" role to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const selectedName = state.routeNames[state.index];
	return (
		<View
			role="tablist"
			style={[
				styles.bar,
				selectedName === "Scan" && styles.borderless,
				{ paddingBottom: insets.bottom },
			]}
		>
			{TABS.map(({ name, icon, labelKey }) => {
				const isSelected = name === selectedName;
				const color = isSelected ? "primaryText" : "textSecondary";
				return (
					<Pressable
						key={name}
						role={TAB_ROLE}
						aria-selected={isSelected}
						aria-label={t(labelKey)}
						onPress={() => navigation.navigate(name)}
						style={styles.tab}
					>
						<Icon icon={icon} size={24} color={color} />
						<Text variant="controlSmall" color={color} numberOfLines={1}>
							{t(labelKey)}
						</Text>
					</Pressable>
				);
			})}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	bar: {
		flexDirection: "row",
		paddingHorizontal: spacing.sm,
		borderTopWidth: 1,
		borderTopColor: colors.border,
		backgroundColor: colors.background,
	},
	// The camera preview's rounded corners separate it from the bar.
	borderless: { borderTopColor: colors.background },
	// A tab whose label is longer than minWidth takes space from the others.
	tab: {
		flexGrow: 1,
		minWidth: "21%",
		minHeight: 54,
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.xs,
		paddingTop: spacing.xs,
	},
}));
