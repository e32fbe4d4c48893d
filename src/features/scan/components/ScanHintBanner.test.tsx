import { renderApp } from "@test/renderApp";
import { pressButton, selectOption } from "@test/screenActions";
import { screen } from "@testing-library/react-native";

it("turns the torch on from the low-light hint", async () => {
	const app = await renderApp();
	app.showLabel([], { lowLight: true });
	pressButton("Low light. Turn on the torch");
	expect(app.getPreviewProps().isTorchOn).toBe(true);
});

it("does not suggest a torch that the lens lacks", async () => {
	const app = await renderApp({
		lenses: [{ lens: "wide", zoomFactor: 1, hasTorch: false, supportsExposure: true }],
	});
	app.showLabel([], { lowLight: true });
	expect(screen.getByText("Low light. Add more light")).toBeOnTheScreen();
});

it("says what to try for another supplier's label", async () => {
	const app = await renderApp();
	app.showLabel(["SIEMENS VDO SID 803", "5WS40199F-T", "Made in France"]);
	expect(screen.getByText(/No Bosch ECU serial in view/)).toBeOnTheScreen();
});

it("switches to Auto from the hint for a code that identifies nothing", async () => {
	const app = await renderApp();
	selectOption("Code only");
	app.showLabel([], { codes: [{ format: "data-matrix", value: "065814090146140411230703" }] });
	pressButton(/Switch to Auto/);
	expect(app.getPreviewProps().mode).toBe("auto");
});
