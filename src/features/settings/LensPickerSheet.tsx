import CameraOff from "lucide-react-native/icons/camera-off";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { SettingOptions } from "./components/SettingOptions";
import { useLensSetting } from "./hooks/useLensSetting";

export function LensPickerSheet() {
	const { t } = useTranslation();
	return (
		<Sheet title={t("settings.defaultLens")} description={t("settings.lensPicker.description")}>
			<LensOptions />
		</Sheet>
	);
}

function LensOptions() {
	const { t } = useTranslation();
	const { presentLenses, defaultLens } = useLensSetting();
	if (presentLenses === null) return null;
	if (presentLenses.length === 0) {
		return <Notice icon={CameraOff} tone="warning" message={t("settings.lensPicker.noCamera")} />;
	}
	return (
		<SettingOptions
			settingName="defaultLens"
			label={t("settings.defaultLens")}
			options={presentLenses.map((lens) => ({
				value: lens,
				title: t(`common.lenses.${lens}`),
				description: t(`settings.lensPicker.uses.${lens}`),
			}))}
			selectedValue={defaultLens}
		/>
	);
}
