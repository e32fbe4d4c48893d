import { readBundledCatalogAsset } from "@test/catalogs";
import { renderTab } from "@test/renderScreens";
import { listUnitSerials } from "@test/screenActions";
import { screen, within } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

const SMALL_WINDOW = { width: 320, height: 568 };

function setKeyboardHeight(height) {
	jest
		.mocked(useKeyboardState)
		.mockImplementation((selector) => selector({ isVisible: height > 0, height }));
}

afterEach(() => setKeyboardHeight(0));

async function openTool(tool, mode, options) {
	const app = await renderTab("Library", options);
	for (const name of ["Tool", tool, mode]) await app.selectOption(name);
	return app;
}

it("lists only the units that the tool supports in the mode", async () => {
	await openTool("Powergate", "Boot");
	expect(listUnitSerials()).toEqual(["0261207952"]);
});

it("marks only the inferred units as Likely", async () => {
	await openTool("Powergate", "OBD");
	const getRow = (name) => within(screen.getByRole("button", { name }));
	expect(getRow(/0 281 012 645/).getByText("Likely")).toBeOnTheScreen();
	expect(getRow(/0 281 012 345/).queryByText("Likely")).toBeNull();
});

it("filters the supported units", async () => {
	const app = await openTool("Autotuner", "OBD");
	await app.typeQuery("edc17");
	expect(listUnitSerials()).toEqual(["0281017946", "0281019877"]);
});

it("keeps the chips when the filter matches nothing", async () => {
	const app = await openTool("Autotuner", "OBD");
	await app.typeQuery("bmw");
	expect(screen.getByText("No matches")).toBeOnTheScreen();
	await app.selectOption("KESS3");
	expect(listUnitSerials()).toEqual(["0281010314"]);
});

it("distinguishes unsupported from unknown units when it lists none", async () => {
	await openTool("Powergate", "Bench");
	expect(screen.getByText(/for 9 units\. For the others it is unknown/)).toBeOnTheScreen();
});

it("says unknown when no source covers the mode", async () => {
	await openTool("KESS3", "Bench");
	expect(screen.getByText(/That means unknown, not unsupported/)).toBeOnTheScreen();
});

it("says unsupported when the sources rule out the mode for every unit", async () => {
	await openTool("Powergate", "Boot", { catalogAsset: readBundledCatalogAsset() });
	expect(screen.getByText(/rule out Boot mode with Powergate for every unit/)).toBeOnTheScreen();
});

it("hides the title and the chips while the keyboard covers a small screen", async () => {
	setKeyboardHeight(260);
	const app = await renderTab("Library", { window: SMALL_WINDOW });
	await app.selectOption("Tool");
	expect(screen.queryByRole("heading", { name: "Library" })).toBeNull();
	expect(screen.queryByRole("radio", { name: "KESS3" })).toBeNull();
	expect(screen.getByRole("heading", { name: "KESS3 · OBD" })).toBeOnTheScreen();
});

it("hides only the title at 200% text on a small screen", async () => {
	await openTool("Powergate", "Boot", { window: { ...SMALL_WINDOW, fontScale: 2 } });
	expect(screen.queryByRole("heading", { name: "Library" })).toBeNull();
	expect(screen.getByRole("radio", { name: "Boot" })).toBeChecked();
});
