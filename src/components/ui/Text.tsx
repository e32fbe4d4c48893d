import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/theme";
import { type TextVariant, textVariants } from "@/theme/typography";

export type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName };

export function Text({ variant = "body", color = "textPrimary", style, ...props }: TextProps) {
	const { colors } = useTheme();
	const { maxScale, ...variantStyle } = textVariants[variant];
	return (
		<NativeText
			maxFontSizeMultiplier={maxScale}
			style={[variantStyle, { color: colors[color] }, style]}
			{...props}
		/>
	);
}
