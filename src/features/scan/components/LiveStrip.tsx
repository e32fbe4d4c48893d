import type { ParseKeys } from "i18next";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MarkedSerial } from "@/components/catalog/MarkedSerial";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { Text } from "@/components/ui/Text";
import type { Reading, ScanMode, ScanOutcome } from "@/domain/scan/types";
import { SERIAL_LENGTH } from "@/domain/serial/serial";
import { useScanSessionStore } from "@/stores/StoresContext";
import { radii, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { ConfidenceBar } from "./ConfidenceBar";

const PLACEHOLDER_SERIAL = "–".repeat(SERIAL_LENGTH);

type LiveStripProps = {
	mode: ScanMode;
	isCameraStarting: boolean;
	/** Opens the outcome of a label that is still in view after its screen was closed. */
	onReopen: (outcome: ScanOutcome) => void;
};

/** The current best reading. This is the only component that renders on each camera frame. */
export function LiveStrip({ mode, isCameraStarting, onReopen }: LiveStripProps) {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const liveReading = useScanSessionStore((state) => state.session?.liveReading);
	const repeatedOutcome = useScanSessionStore((state) => state.session?.repeatedOutcome);

	if (repeatedOutcome) {
		return (
			<Pressable onPress={() => onReopen(repeatedOutcome)} style={styles.strip}>
				<StatusLine status={t("scan.status.sameLabel")} familyId={liveReading?.familyId} />
				<SerialLine reading={repeatedOutcome.reading} />
				<View style={styles.line}>
					<Text variant="badge" color="primaryText">
						{t("scan.openAgain")}
					</Text>
					<Icon icon={ChevronRight} size={16} color="primaryText" />
				</View>
			</Pressable>
		);
	}

	function getStatusKey(): ParseKeys {
		if (isCameraStarting) return "scan.status.starting";
		if (liveReading?.serial || liveReading?.familyId) return "scan.status.reading";
		return mode === "code" ? "scan.status.waitingForCode" : "scan.status.waitingForLabel";
	}

	return (
		<View style={styles.strip}>
			<StatusLine status={t(getStatusKey())} familyId={liveReading?.familyId} />
			<SerialLine reading={liveReading} />
			<ConfidenceBar confidence={liveReading?.confidence ?? 0} />
		</View>
	);
}

function StatusLine({ status, familyId }: { status: string; familyId?: string | null }) {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.line}>
			<View style={styles.dot} />
			<Text variant="sectionLabel" color="textSecondary" numberOfLines={1} style={styles.status}>
				{status}
			</Text>
			{familyId && <Text variant="sectionLabel">{familyId}</Text>}
		</View>
	);
}

function SerialLine({ reading }: { reading?: Pick<Reading, "serial" | "uncertainIndexes"> }) {
	return (
		<View aria-hidden={!reading?.serial}>
			<MarkedSerial
				variant="serialLarge"
				serial={reading?.serial ?? PLACEHOLDER_SERIAL}
				color={reading?.serial ? "textPrimary" : "borderDashed"}
				markKind="uncertain"
				markedIndexes={reading?.uncertainIndexes ?? []}
			/>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	strip: {
		gap: spacing.xs,
		marginTop: spacing.lg,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.md,
		borderRadius: radii.card,
		backgroundColor: colors.surface,
	},
	line: { flexDirection: "row", alignItems: "center", gap: 6 },
	dot: { width: 7, height: 7, borderRadius: radii.full, backgroundColor: colors.primary },
	status: { flex: 1 },
}));
