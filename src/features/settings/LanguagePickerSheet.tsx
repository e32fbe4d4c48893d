import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/Sheet";
import { useSettingsStore } from "@/stores/StoresContext";
import { LANGUAGE_SETTINGS } from "@/stores/storage/settingsStorage";
import { SettingOptions } from "./components/SettingOptions";
import { getLanguageName } from "./getLanguageName";

export function LanguagePickerSheet() {
	const { t } = useTranslation();
	const selectedLanguage = useSettingsStore((state) => state.settings.language);
	return (
		<Sheet title={t("settings.language")} description={t("settings.systemDescription")}>
			<SettingOptions
				settingName="language"
				label={t("settings.language")}
				options={LANGUAGE_SETTINGS.map((language) => ({
					value: language,
					title: getLanguageName(t, language),
				}))}
				selectedValue={selectedLanguage}
			/>
		</Sheet>
	);
}
