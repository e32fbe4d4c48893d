import type { NavigatorScreenParams } from "@react-navigation/native";
import type { ToolSupportTarget } from "@/components/catalog/ToolsGrid";
import type { ResultParams } from "@/features/result/hooks/useResult";

export type TabParamList = {
	Scan: undefined;
	/** With `ecuQuery`, the Library shows the ECU segment with that search text. */
	Library: { ecuQuery: string } | undefined;
	History: undefined;
	Settings: undefined;
};

export type RootStackParamList = {
	Tabs: NavigatorScreenParams<TabParamList> | undefined;
	Result: ResultParams;
	Family: { familyId: string };
	Make: { make: string };
	/** `model` is null for the units of a make whose model is unknown. */
	VehicleModel: { make: string; model: string | null };
	DatabaseDetails: undefined;
	Help: undefined;

	Suggestions: undefined;
	TypeSerial: undefined;
	CorrectSerial: ResultParams;
	ToolSources: ToolSupportTarget;
	Note: { recordId: string };
	ClearHistory: undefined;
	LensPicker: undefined;
	AppearancePicker: undefined;
	LanguagePicker: undefined;
};

// Types `useNavigation()` in the features, which do not import this layer.
declare global {
	namespace ReactNavigation {
		interface RootParamList extends RootStackParamList {}
	}
}
