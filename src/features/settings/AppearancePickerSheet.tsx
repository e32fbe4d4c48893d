import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/Sheet";
import { useSettingsStore } from "@/stores/StoresContext";
import { APPEARANCE_SETTINGS } from "@/stores/storage/settingsStorage";
import { SettingOptions } from "./components/SettingOptions";

const APPEARANCE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function AppearancePickerSheet() {
	const { t } = useTranslation();
	const selectedAppearance = useSettingsStore((state) => state.settings.appearance);
	return (
		<Sheet title={t("settings.appearance")} description={t("settings.systemDescription")}>
			<SettingOptions
				settingName="appearance"
				label={t("settings.appearance")}
				options={APPEARANCE_SETTINGS.map((appearance) => ({
					value: appearance,
					title: t(`settings.appearances.${appearance}`),
					icon: APPEARANCE_ICONS[appearance],
				}))}
				selectedValue={selectedAppearance}
			/>
		</Sheet>
	);
}
