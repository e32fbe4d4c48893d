import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/theme";

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName; strokeWidth?: number };

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({
	icon: Glyph,
	size = 20,
	color = "textPrimary",
	strokeWidth = 1.75,
}: IconProps) {
	const { colors } = useTheme();
	return (
		<Glyph
			aria-hidden
			size={size}
			color={colors[color]}
			strokeWidth={strokeWidth}
			style={styles.icon}
		/>
	);
}

const styles = StyleSheet.create({
	icon: { flexShrink: 0 },
});
