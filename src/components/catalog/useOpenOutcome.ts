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

	/** Going back from the next screen then returns to the tabs. */
	function closePreviousLookup() {
		navigation.dispatch(StackActions.popTo("Tabs"));
	}

	return function openOutcome(outcome: FinalOutcome | SuggestionsOutcome, origin: LookupOrigin) {
		// A second tap can arrive after the first one has opened a screen.
		if (!navigation.isFocused()) return;
		if (outcome.kind !== "suggestions") {
			closePreviousLookup();
			recordOutcome(catalog, outcome, origin);
			navigation.navigate("Result", { source: "lookup" });
			return;
		}
		// The result under a correction stays, because the user may close Suggestions without a choice.
		if (origin.kind === "correction") navigation.goBack();
		else closePreviousLookup();
		setSuggestions(outcome, origin);
		navigation.navigate("Suggestions");
	};
}
