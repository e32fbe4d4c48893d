import { screen } from "@testing-library/react-native";
import { EXACT_LABEL } from "../labels";
import { renderApp } from "../renderApp";
import { openTab, pressButton, typeQuery } from "../screenActions";

it("5. scans and searches the Library without a network", async () => {
	const accessNetwork = jest.fn(() => {
		throw new Error("The network is unavailable");
	});
	Object.assign(globalThis, {
		fetch: accessNetwork,
		XMLHttpRequest: accessNetwork,
		WebSocket: accessNetwork,
	});
	const app = await renderApp();

	app.showLabel(EXACT_LABEL);
	expect(screen.getByText("Exact")).toBeOnTheScreen();

	pressButton("Back");
	openTab("Library");
	typeQuery("skoda octavia");
	await app.advanceTime(1000);
	expect(screen.getByText(/^0 2\d\d /)).toHaveTextContent("0 281 012 846");
	expect(accessNetwork).not.toHaveBeenCalled();
});
