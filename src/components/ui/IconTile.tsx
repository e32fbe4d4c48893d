import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { radii } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** The leading square of a row, with an icon or a letter. */
export function IconTile(props: { icon: LucideIcon } | { letter: string }) {
	const styles = useThemedStyles(themedStyles);
	return (
		<View aria-hidden style={styles.tile}>
			{"icon" in props ? (
				<Icon icon={props.icon} size={18} />
			) : (
				<Text variant="serial">{props.letter}</Text>
			)}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	tile: {
		width: 36,
		height: 36,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.tile,
		backgroundColor: colors.surfaceMuted,
	},
}));
