import { Text as NativeText } from "react-native";
import type { TextPart } from "@/domain/search/highlight";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { fontFamilies } from "@/theme/typography";

/** The content of a Text, with its matches in blue and bold. */
export function HighlightedParts({ parts }: { parts: readonly TextPart[] }) {
	const styles = useThemedStyles(themedStyles);
	return parts.map(({ text, startIndex, isMatch }) =>
		isMatch ? (
			<NativeText key={startIndex} style={styles.match}>
				{text}
			</NativeText>
		) : (
			text
		),
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	match: { color: colors.primaryText, fontFamily: fontFamilies.semibold },
}));
