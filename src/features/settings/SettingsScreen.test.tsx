import { loadBundledCatalog, readBundledCatalogAsset } from "@test/catalogs";
import { EXACT_LABEL } from "@test/labels";
import { WIDE_LENS } from "@test/lenses";
import { createRecord } from "@test/records";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

/** Also waits for the lens list, which Settings loads on each focus. */
async function pressControl(role, name) {
	await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function openSettings(options = {}) {
	const app = await renderApp(options);
	await pressControl("button", "Settings");
	return app;
}

const getOptionNames = () =>
	screen.getAllByRole("radio").map((option) => option.props.accessibilityLabel);

describe("SettingsScreen", () => {
	it("shows the independence notice", async () => {
		await openSettings();
		expect(screen.getByText(/Benchtag is independent/)).toBeOnTheScreen();
	});

	it("starts the camera in the default mode after a restart", async () => {
		const app = await openSettings();
		await pressControl("radio", "Code only");
		await app.restart();
		expect(app.getPreviewProps().mode).toBe("code");
	});

	it("turns the vibration off", async () => {
		const app = await openSettings();
		await pressControl("switch", "Vibrate on match");
		await pressControl("button", "Scan");
		app.showLabel(EXACT_LABEL);
		expect(screen.getByText("Exact")).toBeOnTheScreen();
		expect(app.deviceLog.hapticCount).toBe(0);
	});

	it("deletes no record when the history is turned off", async () => {
		await openSettings({ records: [createRecord({ note: "Golf" })] });
		await pressControl("switch", "Keep history");
		expect(screen.getByRole("switch", { name: "Keep history" })).not.toBeChecked();
		await pressControl("button", "History");
		expect(screen.getByText("Golf")).toBeOnTheScreen();
	});

	it("leaves a switch unchanged and reports a failed write", async () => {
		const { storage } = await openSettings();
		storage.failsOnWrite = true;
		await pressControl("switch", "Keep history");
		expect(screen.getByRole("switch", { name: "Keep history" })).toBeChecked();
		expect(screen.getByRole("alert")).toHaveTextContent(/Could not save/);
	});
});

describe("the lens picker", () => {
	it("sets the camera's lens", async () => {
		const app = await openSettings();
		await pressControl("button", "Default lens, Wide");
		await pressControl("radio", "Tele");
		expect(screen.getByRole("button", { name: "Default lens, Tele" })).toBeOnTheScreen();
		await pressControl("button", "Scan");
		expect(app.getPreviewProps().lens).toBe("tele");
	});

	it("lists only the lenses present, and selects Wide for an absent saved lens", async () => {
		await openSettings({ lenses: [WIDE_LENS], settings: { defaultLens: "tele" } });
		await pressControl("button", "Default lens, Wide");
		expect(getOptionNames()).toEqual(["Wide"]);
		expect(screen.getByRole("radio")).toBeChecked();
	});

	it("says so when there is no camera", async () => {
		await openSettings({ lenses: [] });
		await pressControl("button", /Default lens/);
		expect(screen.getByText(/No camera is available/)).toBeOnTheScreen();
	});
});

describe("the appearance picker", () => {
	it("applies the choice", async () => {
		const app = await openSettings();
		await pressControl("button", "Appearance, System");
		await pressControl("radio", "Dark");
		expect(screen.getByRole("button", { name: "Appearance, Dark" })).toBeOnTheScreen();
		expect(app.deviceLog.systemAppearance).toBe("dark");
	});
});

describe("the language picker", () => {
	it("names each language in that language", async () => {
		await openSettings();
		await pressControl("button", "Language, System");
		expect(getOptionNames()).toEqual(["System", "English", "Français", "Deutsch", "Italiano"]);
	});

	it.each([
		["Français", "Langue, Français"],
		["Deutsch", "Sprache, Deutsch"],
		["Italiano", "Lingua, Italiano"],
	])("translates the app into %s at once", async (languageName, expectedRowName) => {
		await openSettings();
		await pressControl("button", "Language, System");
		await pressControl("radio", languageName);
		expect(screen.getByRole("button", { name: expectedRowName })).toBeOnTheScreen();
	});
});

describe("the database details", () => {
	beforeEach(async () => {
		await openSettings({ catalogAsset: readBundledCatalogAsset() });
		await pressControl("button", /^Database/);
	});

	it("show the version and the unit count", () => {
		const { version, unitCount } = loadBundledCatalog().meta;
		expect(screen.getByLabelText(`Version, ${version}`)).toBeOnTheScreen();
		expect(screen.getByLabelText(`Units, ${unitCount.toLocaleString("en-US")}`)).toBeOnTheScreen();
	});

	it("credit every source with its licence, without a link", () => {
		for (const { title, licence, url } of loadBundledCatalog().sources) {
			expect(screen.root).toHaveTextContent(`${title}Licence: ${licence}${url}`, { exact: false });
		}
		expect(screen.queryByRole("link")).toBeNull();
	});
});

describe("help and privacy", () => {
	it.each([
		["the drawing's legend", "Software number"],
		["scanning tips", "Fit the whole label in the box"],
		["the meaning of the badges", /Only the family is known/],
		["what is stored", /your last 5,000 scans/],
		["the origin of the translations", /model-labelled/],
	])("shows %s", async (_description, expectedText) => {
		await openSettings();
		await pressControl("button", "Help and privacy");
		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});
