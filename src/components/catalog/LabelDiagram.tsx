import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/theme/layout";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/theme";
import { SerialText } from "./SerialText";

/** In the order of their marker numbers. */
const LABEL_FIELDS = ["serial", "oemNumber", "family", "softwareNumber"] as const;
type LabelField = (typeof LABEL_FIELDS)[number];

/** Alternating bar and space widths, in points. They encode nothing. */
const BARCODE_DASH_PATTERN = [2, 2, 1, 3, 4, 1, 1, 2, 3, 3, 1, 1, 2, 4, 1, 2, 4, 2, 1, 1, 3, 2];
const BARCODE_HEIGHT_POINTS = 22;

/** A drawing of a label, with a legend that tells the serial from the other numbers. */
export function LabelDiagram() {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	return (
		<Card>
			<View
				accessible
				role="img"
				aria-label={t("settings.diagram.description")}
				style={styles.housing}
			>
				<LabelDrawing />
			</View>
			<View style={styles.legend}>
				{LABEL_FIELDS.map((field) => (
					<View key={field} accessible style={styles.legendRow}>
						<FieldMarker field={field} />
						<View style={styles.legendText}>
							<Text variant="rowTitle" color={field === "serial" ? "primaryText" : "textPrimary"}>
								{t(`settings.diagram.${field}.title`)}
							</Text>
							<Text variant="secondary" color="textSecondary">
								{t(`settings.diagram.${field}.description`)}
							</Text>
						</View>
					</View>
				))}
			</View>
		</Card>
	);
}

/** Its text is part of the picture, so it ignores the system's font scale. */
function LabelDrawing() {
	const { colors } = useTheme();
	const styles = useThemedStyles(themedStyles);
	return (
		<View aria-hidden style={styles.label}>
			<PrintedField field="oemNumber" text="03L 907 309 AE" />
			<View style={[styles.printedField, styles.serialField]}>
				<SerialText serial="0281017946" color="primaryText" allowFontScaling={false} />
				<FieldMarker field="serial" />
			</View>
			<View style={styles.printedLine}>
				<PrintedField field="family" text="EDC17C46" />
				<PrintedField field="softwareNumber" text="1037515262" />
			</View>
			<Svg width="100%" height={BARCODE_HEIGHT_POINTS}>
				<Line
					x1="0"
					x2="100%"
					y1="50%"
					y2="50%"
					stroke={colors.textSecondary}
					strokeWidth={BARCODE_HEIGHT_POINTS}
					strokeDasharray={BARCODE_DASH_PATTERN}
				/>
			</Svg>
		</View>
	);
}

function PrintedField({ field, text }: { field: LabelField; text: string }) {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.printedField}>
			<Text variant="monoSmall" color="textSecondary" allowFontScaling={false}>
				{text}
			</Text>
			<FieldMarker field={field} />
		</View>
	);
}

function FieldMarker({ field }: { field: LabelField }) {
	const styles = useThemedStyles(themedStyles);
	const isSerial = field === "serial";
	return (
		<View aria-hidden style={[styles.marker, isSerial && styles.serialMarker]}>
			<Text
				variant="controlSmall"
				color={isSerial ? "textOnFill" : "textPrimary"}
				allowFontScaling={false}
			>
				{LABEL_FIELDS.indexOf(field) + 1}
			</Text>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	housing: { alignItems: "center", padding: spacing.lg, backgroundColor: colors.surfaceInset },
	label: {
		width: "100%",
		maxWidth: 280,
		gap: 10,
		padding: spacing.lg,
		borderRadius: radii.tile,
		backgroundColor: colors.surface,
		boxShadow: shadows.low,
	},
	printedLine: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
	printedField: { flexDirection: "row", alignItems: "center", gap: 6 },
	serialField: {
		justifyContent: "space-between",
		paddingHorizontal: spacing.md,
		paddingVertical: spacing.sm,
		borderWidth: 2,
		borderColor: colors.primary,
		borderRadius: radii.tile,
		backgroundColor: colors.primaryBackground,
	},
	marker: {
		width: 20,
		height: 20,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderColor: colors.borderDashed,
		borderRadius: radii.full,
	},
	serialMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
	legend: { gap: spacing.md, padding: spacing.lg },
	legendRow: { flexDirection: "row", gap: spacing.md },
	legendText: { flex: 1, gap: spacing.xxs },
}));
