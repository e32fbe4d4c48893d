import { screen } from "@testing-library/react-native";
import { renderApp } from "../renderApp";
import { openTab, selectOption } from "../screenActions";

it("10. lists only the unit that Powergate supports in Boot mode", async () => {
	const app = await renderApp();
	openTab("Library");
	selectOption("Tool");
	selectOption("Powergate");
	selectOption("Boot");
	await app.advanceTime(100);

	expect(screen.getByText(/^0 2\d\d /)).toHaveTextContent("0 261 207 952");
});
