import { use } from "react";
import { Text as NativeText } from "react-native";
import { SerialText, serialSpaceStyle, spellSerial } from "@/components/catalog/SerialText";
import { Text } from "@/components/ui/Text";
import { formatSerial, type Serial } from "@/domain/serial/serial";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { SearchContext } from "../SearchContext";

/** A SerialText with its matched digits in blue and underlined, as its font has no bold weight. */
export function HighlightedSerial({ serial }: { serial: Serial }) {
	const styles = useThemedStyles(themedStyles);
	const parts = use(SearchContext).highlighter.splitNumber(formatSerial(serial));
	if (!parts.some((part) => part.isMatch)) return <SerialText serial={serial} />;
	const spans = parts.flatMap(({ text, startIndex, isMatch }) =>
		[...text.matchAll(/ |\S+/g)].map((span) => (
			<NativeText
				key={startIndex + span.index}
				style={[isMatch && styles.match, span[0] === " " && serialSpaceStyle]}
			>
				{span[0]}
			</NativeText>
		)),
	);
	return (
		<Text variant="serial" aria-label={spellSerial(serial)}>
			{spans}
		</Text>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	match: { color: colors.primaryText, textDecorationLine: "underline" },
}));
