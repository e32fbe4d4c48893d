import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { useSettingsStore } from "@/stores/StoresContext";
import type { Settings } from "@/stores/storage/settingsStorage";

type SettingOptionsProps<Name extends keyof Settings> = {
	settingName: Name;
	/** The accessible name of the group. */
	label: string;
	options: { value: Settings[Name]; title: string; description?: string; icon?: LucideIcon }[];
	selectedValue: Settings[Name];
};

/** The radio group of a picker sheet. Selecting an option saves it and closes the sheet. */
export function SettingOptions<Name extends keyof Settings>({
	settingName,
	label,
	options,
	selectedValue,
}: SettingOptionsProps<Name>) {
	const navigation = useNavigation();
	const updateSettings = useSettingsStore((state) => state.updateSettings);

	function selectValue(value: Settings[Name]) {
		updateSettings({ [settingName]: value });
		navigation.goBack();
	}

	return (
		<View role="radiogroup" aria-label={label}>
			<RowGroup>
				{options.map(({ value, title, description, icon }) => (
					<Row
						key={String(value)}
						role="radio"
						aria-checked={value === selectedValue}
						aria-label={title}
						accessibilityHint={description}
						leading={icon && <IconTile icon={icon} />}
						title={title}
						subtitle={description}
						accessory={
							value === selectedValue ? (
								<Icon icon={Check} color="primaryText" strokeWidth={2.25} />
							) : null
						}
						onPress={() => selectValue(value)}
					/>
				))}
			</RowGroup>
		</View>
	);
}
