import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/theme";
import { type TextVariant, textVariants } from "@/theme/typography";

export type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName };

export function Text({ variant = "body", color = "textPrimary", style, ...props }: TextProps) {
	const { colors } = useTheme();
	const { maxScale, lineHeight, ...variantStyle } = textVariants[variant];
	// iOS does not shrink a lineHeight, so text that must fit one can drop to the minimum font size.
	const lineHeightStyle = !props.adjustsFontSizeToFit && { lineHeight };
	return (
		<NativeText
			maxFontSizeMultiplier={maxScale}
			style={[variantStyle, lineHeightStyle, { color: colors[color] }, style]}
			{...props}
		/>
	);
}
