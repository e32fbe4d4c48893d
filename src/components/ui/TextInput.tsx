import {
	TextInput as NativeTextInput,
	type TextInputProps as NativeTextInputProps,
	StyleSheet,
} from "react-native";
import { useTheme } from "@/theme/theme";
import { type TextVariant, textVariants } from "@/theme/typography";

export type TextInputProps = NativeTextInputProps & { variant?: TextVariant };

/** A themed input without a frame. The field around it draws the border and the focus state. */
export function TextInput({ variant = "body", style, ...props }: TextInputProps) {
	const { colors, colorScheme } = useTheme();
	// lineHeight is omitted: iOS misaligns the text of a single-line input that has one.
	const { fontFamily, fontSize, maxScale } = textVariants[variant];
	return (
		<NativeTextInput
			maxFontSizeMultiplier={maxScale}
			keyboardAppearance={colorScheme}
			placeholderTextColor={colors.textSecondary}
			cursorColor={colors.primaryText}
			style={[styles.input, { fontFamily, fontSize, color: colors.textPrimary }, style]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	input: { minWidth: 0, outlineStyle: "solid", outlineWidth: 0 },
});
