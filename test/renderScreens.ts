import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { SEARCH_DEBOUNCE_MS } from "@/components/ui/SearchField";
import { type RenderAppOptions, renderApp } from "./renderApp";
import { openTab, pressButton, selectOption, typeQuery } from "./screenActions";

/** A list lays out its rows on timers that its render sets. */
const LIST_LAYOUT_DURATION_MS = 100;
/** A virtualized list stays below this on a phone screen. */
export const MAX_MOUNTED_ROW_COUNT = 40;

/** Renders the app and scans a label with these text `lines`. */
export async function renderScanOutcome(lines: string[], options?: RenderAppOptions) {
	const app = await renderApp(options);
	app.showLabel(lines);
	await app.advanceTime(LIST_LAYOUT_DURATION_MS);
	return app;
}

/** Renders the app on a tab. The returned actions also wait for the search and the list. */
export async function renderTab(tabName: "Library" | "History", options?: RenderAppOptions) {
	const app = await renderApp(options);

	function addListWait(action) {
		return async (argument) => {
			action(argument);
			await app.advanceTime(SEARCH_DEBOUNCE_MS);
			await app.advanceTime(LIST_LAYOUT_DURATION_MS);
		};
	}

	const actions = {
		openTab: addListWait(openTab),
		pressButton: addListWait(pressButton),
		selectOption: addListWait(selectOption),
		typeQuery: addListWait(typeQuery),
		scrollTo: addListWait(scrollListTo),
	};
	await actions.openTab(tabName);
	return { ...app, ...actions };
}

function scrollListTo(offsetY: number) {
	fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView).at(-1), {
		nativeEvent: {
			contentOffset: { x: 0, y: offsetY },
			layoutMeasurement: { width: 390, height: 700 },
		},
	});
}
