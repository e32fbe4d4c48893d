import { EXACT_LABEL } from "@test/labels";
import { renderApp } from "@test/renderApp";
import { openTab, selectOption } from "@test/screenActions";
import { screen } from "@testing-library/react-native";

it("ignores a code in Text only mode", async () => {
	const app = await renderApp();
	selectOption("Text only");
	app.showLabel(EXACT_LABEL, { codes: [{ format: "qr-code", value: "0261S04390" }] });
	expect(screen.getByText("0 281 012 345")).toBeOnTheScreen();
});

it("ignores text in Code only mode", async () => {
	const app = await renderApp();
	selectOption("Code only");
	app.showLabel(EXACT_LABEL);
	expect(screen.getByText("Hold the code in the box")).toBeOnTheScreen();
});

it("follows a change of the default mode", async () => {
	const app = await renderApp();
	selectOption("Text only");
	openTab("Settings");
	await app.advanceTime(0);
	selectOption("Code only");
	openTab("Scan");
	expect(screen.getByRole("radio", { name: "Code only" })).toBeChecked();
});
