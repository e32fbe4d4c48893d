import { StackActions, useNavigation } from "@react-navigation/native";
import type { FinalOutcome } from "@/domain/history/recordMatch";
import type { SuggestionsOutcome } from "@/domain/scan/types";
import { useCatalog } from "@/stores/CatalogContext";
import type { LookupOrigin } from "@/stores/lookupStore";
import { useLookupStore } from "@/stores/StoresContext";

/** Returns a function that opens Suggestions, or records the outcome and opens Result. */
export function useOpenOutcome() {
	const navigation = useNavigation();
	const catalog = useCatalog();
	const setSuggestions = useLookupStore((state) => state.setSuggestions);
	const recordOutcome = useLookupStore((state) => state.recordOutcome);

	return function openOutcome(outcome: FinalOutcome | SuggestionsOutcome, origin: LookupOrigin) {
		// The screens of the previous lookup close, so that going back returns to the tabs.
		navigation.dispatch(StackActions.popTo("Tabs"));
		if (outcome.kind === "suggestions") {
			setSuggestions(outcome, origin);
			navigation.navigate("Suggestions");
		} else {
			recordOutcome(catalog, outcome, origin);
			navigation.navigate("Result", { source: "lookup" });
		}
	};
}
