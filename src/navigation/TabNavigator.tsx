import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { HistoryScreen } from "@/features/history/HistoryScreen";
import { LibraryScreen } from "@/features/library/LibraryScreen";
import { ScanScreen } from "@/features/scan/ScanScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
	return (
		<Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
			<Tab.Screen name="Scan" component={ScanScreen} />
			<Tab.Screen name="Library" component={LibraryScreen} />
			<Tab.Screen name="History" component={HistoryScreen} />
			<Tab.Screen name="Settings" component={SettingsScreen} />
		</Tab.Navigator>
	);
}
