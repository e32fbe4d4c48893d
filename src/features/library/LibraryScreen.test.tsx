import { loadBundledCatalog, loadFixtureCatalog, readBundledCatalogAsset } from "@test/catalogs";
import { renderApp } from "@test/renderApp";
import { openTab, pressButton, selectOption } from "@test/screenActions";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Keyboard, ScrollView } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { SEARCH_DEBOUNCE_MS } from "@/components/ui/SearchField";
import { serializeSearchIndex } from "@/domain/search/serializeSearchIndex";
import { sizes } from "@/theme/layout";
import { fontFamilies } from "@/theme/typography";

const MAX_MOUNTED_ROW_COUNT = 40;
const SMALL_WINDOW = { width: 320, height: 568 };

const listSerials = () =>
	screen.queryAllByLabelText(/^0 2 /).map((text) => text.props["aria-label"].replaceAll(" ", ""));

async function openLibrary(options) {
	const app = await renderApp(options);
	const runAction = (action) => async (argument) => {
		action(argument);
		await app.advanceTime(SEARCH_DEBOUNCE_MS);
		// The list lays out its rows on timers that the render has only just set.
		await app.advanceTime(100);
	};
	await runAction(openTab)("Library");
	return {
		...app,
		openTab: runAction(openTab),
		pressButton: runAction(pressButton),
		selectOption: runAction(selectOption),
		typeQuery: runAction((text) => fireEvent.changeText(screen.getByRole("searchbox"), text)),
		scrollTo: runAction((y) =>
			fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView).at(-1), {
				nativeEvent: { contentOffset: { x: 0, y }, layoutMeasurement: { width: 390, height: 700 } },
			}),
		),
	};
}

function setKeyboardHeight(height) {
	jest
		.mocked(useKeyboardState)
		.mockImplementation((selector) => selector({ isVisible: height > 0, height }));
}

afterEach(() => setKeyboardHeight(0));

describe("ECU segment", () => {
	it("lists the units by serial", async () => {
		const app = await openLibrary();
		await app.selectOption("Units");
		expect(listSerials().slice(0, 2)).toEqual(["0261207952", "0261S04390"]);
	});

	it("lists families with their type, makes and unit count", async () => {
		await openLibrary();
		const name = "EDC16U34, 2 units, Diesel ECU · Škoda, Volkswagen";
		expect(screen.getByRole("button", { name })).toBeOnTheScreen();
	});

	it("lists the matching families and units", async () => {
		const app = await openLibrary();
		await app.typeQuery("edc17 c46");
		expect(screen.getAllByRole("button", { name: /^EDC.*units?,/ })).toHaveLength(1);
		expect(listSerials()).toEqual(["0281017946", "0281018510", "0281019877"]);
	});

	it("does not search before the debounce interval has passed", async () => {
		const app = await openLibrary();
		fireEvent.changeText(screen.getByRole("searchbox"), "sid807");
		await app.advanceTime(SEARCH_DEBOUNCE_MS - 1);
		expect(screen.queryByText("No matches")).toBeNull();
		await app.advanceTime(1);
		expect(screen.getByText("No matches")).toBeOnTheScreen();
	});

	it("marks a matched name in bold", async () => {
		const app = await openLibrary();
		await app.typeQuery("octav");
		expect(screen.getByText("Octav")).toHaveStyle({ fontFamily: fontFamilies.semibold });
	});

	it("underlines the matched digits of a serial", async () => {
		const app = await openLibrary();
		await app.typeQuery("012 345");
		expect(screen.getByText("345")).toHaveStyle({ textDecorationLine: "underline" });
		expect(screen.getByText("281")).not.toHaveStyle({ textDecorationLine: "underline" });
	});

	it("shows the OEM number and the vehicle through which a unit matches", async () => {
		const app = await openLibrary();
		await app.typeQuery("golf 03g 906 021");
		const subtitle = "03G906021AB · EDC16U34 · Volkswagen Golf V 1.9 TDI +1 more";
		expect(screen.getByText(subtitle)).toBeOnTheScreen();
	});

	it("opens a unit's Result without adding a History record", async () => {
		const app = await openLibrary();
		await app.typeQuery("012 345");
		await app.pressButton(/0 281 012 345/);
		expect(screen.getByText("EDC16C2-3.11")).toBeOnTheScreen();
		await app.pressButton("Back");
		await app.openTab("History");
		expect(screen.getByText(/Scans you make appear here/)).toBeOnTheScreen();
	});

	it("dismisses the keyboard when a row opens another screen", async () => {
		const app = await openLibrary();
		const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
		await app.pressButton(/^EDC16C2,/);
		expect(dismissKeyboard).toHaveBeenCalled();
	});

	it("returns with an empty query on each navigation from Not found", async () => {
		const app = await openLibrary();
		for (const serial of ["0 281 039 774", "0 281 038 551"]) {
			await app.selectOption("Vehicle");
			await app.typeQuery("golf");
			await app.openTab("Scan");
			app.showLabel([serial]);
			await app.advanceTime(500);
			await app.pressButton("Search the Library by family");
			expect(screen.getByRole("radio", { name: "ECU" })).toBeChecked();
			expect(screen.getByRole("searchbox")).toHaveDisplayValue("");
			expect(screen.getByRole("heading", { name: "Most units first" })).toBeOnTheScreen();
		}
	});
});

describe("Vehicle segment", () => {
	it("leads from a make through a model to its units by generation", async () => {
		const app = await openLibrary();
		await app.selectOption("Vehicle");
		await app.pressButton("Volkswagen, 5 units, 3 models");
		await app.pressButton("Golf, 3 units");
		expect(listSerials()).toEqual(["0281012846", "0261S04390", "0281036420"]);
		expect(screen.getByRole("heading", { name: "Golf · VI" })).toBeOnTheScreen();
		expect(screen.getByText("MED17.5.5 · 1.4 TSI")).toBeOnTheScreen();
	});

	it("lists the units whose model is unknown under their make", async () => {
		const app = await openLibrary({ catalogAsset: readBundledCatalogAsset() });
		await app.selectOption("Vehicle");
		await app.pressButton(/^BMW, /);
		await app.scrollTo(400);
		await app.pressButton(/^Model unknown/);
		expect(listSerials()).toContain("0261200001");
	});

	it("opens the units at once for a make without models", async () => {
		const app = await openLibrary();
		await app.selectOption("Vehicle");
		await app.pressButton("Fiat, 1 unit, Model unknown");
		expect(listSerials()).toEqual(["0281013593"]);
	});

	it("applies the query of the previous segment to makes, models and units", async () => {
		const app = await openLibrary();
		await app.typeQuery("citroen");
		await app.selectOption("Vehicle");
		expect(screen.getByRole("button", { name: "Citroën, 1 unit, 1 model" })).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Citroën C4, 1 unit" })).toBeOnTheScreen();
		expect(listSerials()).toEqual(["0281012645"]);
	});
});

describe("Tool segment", () => {
	async function openTool(tool, mode, options) {
		const app = await openLibrary(options);
		for (const name of ["Tool", tool, mode]) await app.selectOption(name);
		return app;
	}

	it("lists only the units that the tool supports in the mode", async () => {
		await openTool("Powergate", "Boot");
		expect(listSerials()).toEqual(["0261207952"]);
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
		expect(listSerials()).toEqual(["0281017946", "0281019877"]);
	});

	it("keeps the chips when the filter matches nothing", async () => {
		const app = await openTool("Autotuner", "OBD");
		await app.typeQuery("bmw");
		expect(screen.getByText("No matches")).toBeOnTheScreen();
		await app.selectOption("KESS3");
		expect(listSerials()).toEqual(["0281010314"]);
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
		const app = await openLibrary({ window: SMALL_WINDOW });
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
});

describe("Family screen", () => {
	async function openFamily(familyId) {
		const app = await openLibrary();
		await app.pressButton(new RegExp(`^${familyId},`));
		return app;
	}

	it("shows the facts, the makes and the units of the family", async () => {
		await openFamily("EDC17C46");
		for (const label of ["Series, EDC17", "Type, Diesel ECU", "Processor, TC1767"]) {
			expect(screen.getByLabelText(label)).toBeOnTheScreen();
		}
		expect(screen.getByText("Audi, Škoda, Volkswagen")).toBeOnTheScreen();
		expect(listSerials()).toEqual(["0281017946", "0281018510", "0281019877"]);
	});

	it("shows the tools grid as typical, with the caution", async () => {
		await openFamily("EDC17C46");
		expect(screen.getByLabelText("Autotuner, OBD, Yes")).toBeOnTheScreen();
		expect(screen.getByText(/typical for the family/)).toBeOnTheScreen();
		expect(screen.getByText(/may need a Boot read/)).toBeOnTheScreen();
	});

	it("says that a family has no units", async () => {
		await openFamily("MED17.5.25");
		expect(screen.getByText("No units on file")).toBeOnTheScreen();
	});

	it("goes back through each Result and Family screen", async () => {
		const app = await openFamily("EDC17C46");
		for (const name of [/0 281 017 946/, "Family, EDC17C46", /0 281 018 510/]) {
			await app.pressButton(name);
		}
		expect(screen.getByText("EDC17C46-3.4")).toBeOnTheScreen();
		await app.pressButton("Back");
		expect(screen.getByRole("heading", { name: "EDC17C46" })).toBeOnTheScreen();
		await app.pressButton("Back");
		expect(screen.getByText("EDC17C46-3.3")).toBeOnTheScreen();
	});
});

describe("long lists", () => {
	it.each(["ECU", "Vehicle", "Tool"])("mounts a bounded number of rows in %s", async (segment) => {
		const app = await openLibrary({ catalogAsset: readBundledCatalogAsset() });
		await app.selectOption(segment);
		expect(screen.getAllByRole("button").length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
	});

	it("reaches the last unit by scrolling, with a bounded number of rows", async () => {
		const units = loadBundledCatalog().units.filter((unit) => unit.familyId.startsWith("EDC15P"));
		const app = await openLibrary({ catalogAsset: readBundledCatalogAsset() });
		await app.typeQuery("edc15p");
		const mountedSerials = new Set();
		for (let rowIndex = 0; rowIndex < units.length; rowIndex += 10) {
			await app.scrollTo(rowIndex * sizes.row);
			expect(listSerials().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
			for (const serial of listSerials()) mountedSerials.add(serial);
		}
		expect([...mountedSerials].sort()).toEqual(units.map((unit) => unit.serial));
	});
});

describe("search index", () => {
	const indexText = serializeSearchIndex(loadFixtureCatalog());
	const READ_DURATION_MS = 5000;
	const readSlowly = () =>
		new Promise((resolve) => setTimeout(resolve, READ_DURATION_MS, indexText));

	it("is not read before the Library opens", async () => {
		const readSearchIndexAsset = jest.fn();
		const app = await renderApp({ readSearchIndexAsset });
		await app.advanceTime(1000);
		expect(readSearchIndexAsset).not.toHaveBeenCalled();
	});

	it("is not needed to browse ECUs", async () => {
		await openLibrary({ readSearchIndexAsset: readSlowly });
		expect(screen.getByRole("button", { name: /^EDC16C2,/ })).toBeOnTheScreen();
	});

	it("answers a query that was typed while it loaded", async () => {
		const app = await openLibrary({ readSearchIndexAsset: readSlowly });
		await app.typeQuery("octavia");
		expect(screen.getByText("Preparing search…")).toBeOnTheScreen();
		await app.advanceTime(READ_DURATION_MS);
		expect(await screen.findByText("0 281 012 846")).toBeOnTheScreen();
	});

	it("is read again on a retry after a failure", async () => {
		const readSearchIndexAsset = jest
			.fn()
			.mockRejectedValueOnce(new Error("ENOENT"))
			.mockResolvedValue(indexText);
		const app = await openLibrary({ readSearchIndexAsset });
		await app.selectOption("Vehicle");
		await app.pressButton("Try again");
		expect(screen.getByRole("button", { name: /^Audi,/ })).toBeOnTheScreen();
	});
});
