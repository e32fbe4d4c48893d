import { useNavigation } from "@react-navigation/native";
import { parseISO } from "date-fns/parseISO";
import Aperture from "lucide-react-native/icons/aperture";
import Database from "lucide-react-native/icons/database";
import History from "lucide-react-native/icons/history";
import Languages from "lucide-react-native/icons/languages";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Vibrate from "lucide-react-native/icons/vibrate";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SCAN_MODES } from "@/domain/scan/types";
import { formatDate } from "@/i18n/dates";
import { useCatalog } from "@/stores/CatalogContext";
import { useSettingsStore } from "@/stores/StoresContext";
import { SCREEN_MARGIN, spacing } from "@/theme/layout";
import { Footnote } from "./components/Footnote";
import { PickerRow } from "./components/PickerRow";
import { SwitchRow } from "./components/SwitchRow";
import { getLanguageName } from "./getLanguageName";
import { useLensSetting } from "./hooks/useLensSetting";

export function SettingsScreen() {
	const { t } = useTranslation();
	const { settings, updateSettings } = useSettingsStore((state) => state);
	return (
		<Screen>
			<ScrollView contentContainerStyle={styles.content}>
				<ScreenTitle title={t("common.tabs.settings")} />
				<SectionLabel title={t("settings.defaultMode")} />
				<SegmentedControl
					label={t("settings.defaultMode")}
					segments={SCAN_MODES.map((mode) => ({
						value: mode,
						label: t(`common.scanModes.${mode}`),
					}))}
					value={settings.defaultMode}
					onChange={(defaultMode) => updateSettings({ defaultMode })}
				/>
				<SectionLabel title={t("settings.general")} />
				<GeneralRows />
				<SectionLabel title={t("settings.about")} />
				<AboutRows />
				<Footnote text={t("settings.independenceNotice")} />
			</ScrollView>
		</Screen>
	);
}

function GeneralRows() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { settings, updateSettings } = useSettingsStore((state) => state);
	const { defaultLens } = useLensSetting();
	return (
		<RowGroup>
			<PickerRow
				icon={Aperture}
				title={t("settings.defaultLens")}
				value={t(`common.lenses.${defaultLens}`)}
				onPress={() => navigation.navigate("LensPicker")}
			/>
			<SwitchRow
				icon={Vibrate}
				title={t("settings.haptics")}
				isOn={settings.haptics}
				onChange={(haptics) => updateSettings({ haptics })}
			/>
			<SwitchRow
				icon={History}
				title={t("settings.keepHistory")}
				isOn={settings.keepHistory}
				onChange={(keepHistory) => updateSettings({ keepHistory })}
			/>
			<PickerRow
				icon={SunMoon}
				title={t("settings.appearance")}
				value={t(`settings.appearances.${settings.appearance}`)}
				onPress={() => navigation.navigate("AppearancePicker")}
			/>
			<PickerRow
				icon={Languages}
				title={t("settings.language")}
				value={getLanguageName(t, settings.language)}
				onPress={() => navigation.navigate("LanguagePicker")}
			/>
		</RowGroup>
	);
}

function AboutRows() {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	const { meta } = useCatalog();
	return (
		<RowGroup>
			<Row
				leading={<IconTile icon={Database} />}
				title={t("settings.databaseVersion", { version: meta.version })}
				subtitle={formatDate(i18n, parseISO(meta.builtAt))}
				onPress={() => navigation.navigate("DatabaseDetails")}
			/>
			<Row
				leading={<IconTile icon={LifeBuoy} />}
				title={t("settings.help.title")}
				onPress={() => navigation.navigate("Help")}
			/>
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
});
