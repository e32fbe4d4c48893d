import { EXACT_LABEL } from "@test/labels";
import { WIDE_LENS } from "@test/lenses";
import { readStoredRecords } from "@test/readStoredRecords";
import { renderApp } from "@test/renderApp";
import { pressButton, selectOption, setExposure, toggleSwitch } from "@test/screenActions";
import { screen } from "@testing-library/react-native";

const LENS_WITHOUT_CONTROLS = {
	lens: "ultraWide",
	zoomFactor: null,
	hasTorch: false,
	supportsExposure: false,
};

it("turns the torch on", async () => {
	const app = await renderApp();
	toggleSwitch("Torch");
	expect(app.getPreviewProps().isTorchOn).toBe(true);
});

it("stores the selected lens on the record", async () => {
	const app = await renderApp();
	selectOption("Tele");
	app.showLabel(EXACT_LABEL);
	expect(readStoredRecords(app.storage)).toMatchObject([{ lens: "tele" }]);
});

it("starts with the default lens", async () => {
	const app = await renderApp({ settings: { defaultLens: "ultraWide" } });
	expect(app.getPreviewProps().lens).toBe("ultraWide");
});

it("falls back to the wide lens when the default lens is absent", async () => {
	const app = await renderApp({
		settings: { defaultLens: "tele" },
		lenses: [LENS_WITHOUT_CONTROLS, WIDE_LENS],
	});
	expect(app.getPreviewProps().lens).toBe("wide");
});

it.each(["Lens", "Torch", "Exposure"])(
	"hides the %s control when it is unavailable",
	async (label) => {
		await renderApp({ lenses: [LENS_WITHOUT_CONTROLS] });
		expect(screen.queryByLabelText(label)).toBeNull();
	},
);

it("applies neither torch nor exposure to a lens that lacks them", async () => {
	const app = await renderApp({ lenses: [LENS_WITHOUT_CONTROLS, WIDE_LENS] });
	toggleSwitch("Torch");
	setExposure(1);
	selectOption("Ultra-wide");
	expect(app.getPreviewProps()).toMatchObject({ isTorchOn: false, exposureEv: 0 });
});

it.each([
	["Brighter", 0, 0.5],
	["Darker", 0, -0.5],
	["Brighter", 2, 2],
	["Darker", -2, -2],
])("steps the exposure with %s from %s to %s EV", async (buttonName, initialEv, expectedEv) => {
	const app = await renderApp();
	setExposure(initialEv);
	pressButton(buttonName);
	expect(app.getPreviewProps().exposureEv).toBe(expectedEv);
});
