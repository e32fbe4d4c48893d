import CameraOff from "lucide-react-native/icons/camera-off";
import Flashlight from "lucide-react-native/icons/flashlight";
import Focus from "lucide-react-native/icons/focus";
import Keyboard from "lucide-react-native/icons/keyboard";
import ScanLine from "lucide-react-native/icons/scan-line";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LabelDiagram } from "@/components/catalog/LabelDiagram";
import { MatchBadge } from "@/components/catalog/MatchBadge";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { MAX_RECORD_COUNT } from "@/domain/history/retention";
import { MATCH_KINDS } from "@/domain/history/types";
import { spacing } from "@/theme/layout";
import { DetailScreen } from "./components/DetailScreen";
import { Footnote } from "./components/Footnote";

const SCANNING_TOPICS = [
	{ name: "framing", icon: ScanLine },
	{ name: "light", icon: Flashlight },
	{ name: "distance", icon: Focus },
	{ name: "damage", icon: Keyboard },
] as const;

const PRIVACY_TOPICS = [
	{ name: "network", icon: WifiOff },
	{ name: "photos", icon: CameraOff },
	{ name: "storedData", icon: Smartphone },
	{ name: "deletion", icon: Trash },
] as const;

export function HelpScreen() {
	const { t } = useTranslation();
	return (
		<DetailScreen title={t("settings.help.title")}>
			<SectionLabel title={t("settings.help.serialHeading")} />
			<LabelDiagram />
			<SectionLabel title={t("settings.help.tipsHeading")} />
			<TopicRows topics={SCANNING_TOPICS} />
			<SectionLabel title={t("settings.help.badgesHeading")} />
			<RowGroup>
				{MATCH_KINDS.map((matchKind) => (
					<Row
						key={matchKind}
						title={
							<View style={styles.badge}>
								<MatchBadge matchKind={matchKind} />
							</View>
						}
						subtitle={t(`settings.help.badges.${matchKind}`)}
					/>
				))}
			</RowGroup>
			<SectionLabel title={t("settings.help.privacyHeading")} />
			<TopicRows topics={PRIVACY_TOPICS} />
			<Footnote text={t("settings.help.translations")} />
		</DetailScreen>
	);
}

function TopicRows({ topics }: { topics: typeof SCANNING_TOPICS | typeof PRIVACY_TOPICS }) {
	const { t } = useTranslation();
	return (
		<RowGroup>
			{topics.map(({ name, icon }) => (
				<Row
					key={name}
					leading={<IconTile icon={icon} />}
					title={t(`settings.help.topics.${name}.title`)}
					subtitle={t(`settings.help.topics.${name}.description`, {
						maxRecordCount: MAX_RECORD_COUNT,
					})}
				/>
			))}
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	badge: { flexDirection: "row", paddingBottom: spacing.xxs },
});
