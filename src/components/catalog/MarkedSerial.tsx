import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "@/components/ui/joinDetails";
import { Text } from "@/components/ui/Text";
import { GROUP_START_INDEXES, type Serial } from "@/domain/serial/serial";
import { type ColorName, toneColors } from "@/theme/colors";
import { useTheme } from "@/theme/theme";
import { textVariants } from "@/theme/typography";
import { spellSerial } from "./SerialText";

const MARK_TONES = { uncertain: "warning", differing: "primary" } as const;

type MarkedSerialProps = {
	serial: Serial;
	markedIndexes: readonly number[];
	markKind: keyof typeof MARK_TONES;
	variant: "serial" | "serialLarge";
	color?: ColorName;
};

/** A grouped serial with some positions highlighted and underlined. */
export function MarkedSerial({
	serial,
	markedIndexes,
	markKind,
	variant,
	color,
}: MarkedSerialProps) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const markColors = toneColors[MARK_TONES[markKind]];
	const groupGap = textVariants[variant].fontSize * 0.3;
	const markStyle = {
		backgroundColor: colors[markColors.background],
		borderRadius: groupGap * 0.75,
	};
	const positions = markedIndexes.map((index) => index + 1).join(", ");
	const markDescription =
		positions && t(`catalog.marks.${markKind}`, { positions, count: markedIndexes.length });

	return (
		<View
			accessible
			role="img"
			aria-label={joinDetails([spellSerial(serial), markDescription], ", ")}
			style={styles.serial}
		>
			{[...serial].map((character, index) => {
				const isMarked = markedIndexes.includes(index);
				const marginLeft = GROUP_START_INDEXES.includes(index) ? groupGap : 0;
				return (
					// biome-ignore lint/suspicious/noArrayIndexKey: the index identifies a position.
					<View key={index} style={[{ marginLeft }, isMarked && markStyle]}>
						<Text variant={variant} color={isMarked ? markColors.text : color}>
							{character}
						</Text>
						{isMarked && (
							<View style={[styles.underline, { backgroundColor: colors[markColors.text] }]} />
						)}
					</View>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	serial: { flexDirection: "row" },
	underline: {
		position: "absolute",
		left: "10%",
		right: "10%",
		bottom: "4%",
		height: 2,
		borderRadius: 1,
	},
});
