import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import {
	createNativeStackNavigator,
	type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { ClearHistorySheet } from "@/features/history/ClearHistorySheet";
import { NoteSheet } from "@/features/history/NoteSheet";
import { FamilyScreen } from "@/features/library/FamilyScreen";
import { MakeScreen } from "@/features/library/MakeScreen";
import { VehicleModelScreen } from "@/features/library/VehicleModelScreen";
import { CorrectSerialSheet } from "@/features/result/CorrectSerialSheet";
import { ResultScreen } from "@/features/result/ResultScreen";
import { ToolSourcesSheet } from "@/features/result/ToolSourcesSheet";
import { TypeSerialSheet } from "@/features/scan/TypeSerialSheet";
import { AppearancePickerSheet } from "@/features/settings/AppearancePickerSheet";
import { DatabaseDetailsScreen } from "@/features/settings/DatabaseDetailsScreen";
import { HelpScreen } from "@/features/settings/HelpScreen";
import { LanguagePickerSheet } from "@/features/settings/LanguagePickerSheet";
import { LensPickerSheet } from "@/features/settings/LensPickerSheet";
import { SuggestionsSheet } from "@/features/suggestions/SuggestionsSheet";
import { useTheme } from "@/theme/theme";
import type { RootStackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A sheet draws its own backdrop and animates itself. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
	presentation: "transparentModal",
	animation: "fade",
};

export function RootNavigator() {
	const { colorScheme, colors } = useTheme();
	const navigationTheme = {
		...DefaultTheme,
		dark: colorScheme === "dark",
		colors: { ...DefaultTheme.colors, background: colors.background },
	};
	return (
		<NavigationContainer theme={navigationTheme}>
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				<Stack.Screen name="Tabs" component={TabNavigator} />
				<Stack.Screen name="Result" component={ResultScreen} />
				<Stack.Screen name="Family" component={FamilyScreen} />
				<Stack.Screen name="Make" component={MakeScreen} />
				<Stack.Screen name="VehicleModel" component={VehicleModelScreen} />
				<Stack.Screen name="DatabaseDetails" component={DatabaseDetailsScreen} />
				<Stack.Screen name="Help" component={HelpScreen} />
				<Stack.Group screenOptions={SHEET_OPTIONS}>
					<Stack.Screen name="Suggestions" component={SuggestionsSheet} />
					<Stack.Screen name="TypeSerial" component={TypeSerialSheet} />
					<Stack.Screen name="CorrectSerial" component={CorrectSerialSheet} />
					<Stack.Screen name="ToolSources" component={ToolSourcesSheet} />
					<Stack.Screen name="Note" component={NoteSheet} />
					<Stack.Screen name="ClearHistory" component={ClearHistorySheet} />
					<Stack.Screen name="LensPicker" component={LensPickerSheet} />
					<Stack.Screen name="AppearancePicker" component={AppearancePickerSheet} />
					<Stack.Screen name="LanguagePicker" component={LanguagePickerSheet} />
				</Stack.Group>
			</Stack.Navigator>
		</NavigationContainer>
	);
}
