import { loadBundledCatalog, loadFixtureCatalog, readBundledCatalogAsset } from "@test/catalogs";
import { NOT_FOUND_LABEL } from "@test/labels";
import { renderApp } from "@test/renderApp";
import { MAX_MOUNTED_ROW_COUNT, renderTab } from "@test/renderScreens";
import { listUnitSerials, typeQuery } from "@test/screenActions";
import { screen } from "@testing-library/react-native";
import { Keyboard, ScrollView } from "react-native";
import { SEARCH_DEBOUNCE_MS } from "@/components/ui/SearchField";
import { serializeSearchIndex } from "@/domain/search/serializeSearchIndex";
import { sizes } from "@/theme/layout";
import { fontFamilies } from "@/theme/typography";

describe("ECU segment", () => {
	it("lists the units by serial", async () => {
		const app = await renderTab("Library");
		await app.selectOption("Units");
		expect(listUnitSerials().slice(0, 2)).toEqual(["0261207952", "0261S04390"]);
	});

	it("lists families with their type, makes and unit count", async () => {
		await renderTab("Library");
		const name = "EDC16U34, 2 units, Diesel ECU · Škoda, Volkswagen";
		expect(screen.getByRole("button", { name })).toBeOnTheScreen();
	});

	it("lists the matching families and units", async () => {
		const app = await renderTab("Library");
		await app.typeQuery("edc17 c46");
		expect(screen.getAllByRole("button", { name: /^EDC.*units?,/ })).toHaveLength(1);
		expect(listUnitSerials()).toEqual(["0281017946", "0281018510", "0281019877"]);
	});

	it("does not search before the debounce interval has passed", async () => {
		const app = await renderTab("Library");
		typeQuery("sid807");
		await app.advanceTime(SEARCH_DEBOUNCE_MS - 1);
		expect(screen.queryByText("No matches")).toBeNull();
		await app.advanceTime(1);
		expect(screen.getByText("No matches")).toBeOnTheScreen();
	});

	it("marks a matched name in bold", async () => {
		const app = await renderTab("Library");
		await app.typeQuery("octav");
		expect(screen.getByText("Octav")).toHaveStyle({ fontFamily: fontFamilies.semibold });
	});

	it("underlines the matched digits of a serial", async () => {
		const app = await renderTab("Library");
		await app.typeQuery("012 345");
		expect(screen.getByText("345")).toHaveStyle({ textDecorationLine: "underline" });
		expect(screen.getByText("281")).not.toHaveStyle({ textDecorationLine: "underline" });
	});

	it("shows the OEM number and the vehicle through which a unit matches", async () => {
		const app = await renderTab("Library");
		await app.typeQuery("golf 03g 906 021");
		const subtitle = "03G906021AB · EDC16U34 · Volkswagen Golf V 1.9 TDI +1 more";
		expect(screen.getByText(subtitle)).toBeOnTheScreen();
	});

	it("opens a unit's Result without adding a History record", async () => {
		const app = await renderTab("Library");
		await app.typeQuery("012 345");
		await app.pressButton(/0 281 012 345/);
		expect(screen.getByText("EDC16C2-3.11")).toBeOnTheScreen();
		await app.pressButton("Back");
		await app.openTab("History");
		expect(screen.getByText(/Scans you make appear here/)).toBeOnTheScreen();
	});

	it("dismisses the keyboard when a row opens another screen", async () => {
		const app = await renderTab("Library");
		const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
		await app.pressButton(/^EDC16C2,/);
		expect(dismissKeyboard).toHaveBeenCalled();
	});

	it("returns with an empty query on each navigation from Not found", async () => {
		const app = await renderTab("Library");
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

	it("switches from units to families on a navigation from Not found", async () => {
		const app = await renderTab("Library");
		await app.selectOption("Units");
		await app.openTab("Scan");
		app.showLabel(NOT_FOUND_LABEL);
		await app.pressButton("Search the Library by family");
		expect(screen.getByRole("radio", { name: "Families" })).toBeChecked();
	});
});

describe("Vehicle segment", () => {
	it("leads from a make through a model to its units by generation", async () => {
		const app = await renderTab("Library");
		await app.selectOption("Vehicle");
		await app.pressButton("Volkswagen, 5 units, 3 models");
		await app.pressButton("Golf, 3 units");
		expect(listUnitSerials()).toEqual(["0281012846", "0261S04390", "0281036420"]);
		expect(screen.getByRole("heading", { name: "Golf · VI" })).toBeOnTheScreen();
		expect(screen.getByText("MED17.5.5 · 1.4 TSI")).toBeOnTheScreen();
	});

	it("lists the units whose model is unknown under their make", async () => {
		const app = await renderTab("Library", { catalogAsset: readBundledCatalogAsset() });
		await app.selectOption("Vehicle");
		await app.pressButton(/^BMW, /);
		await app.scrollTo(400);
		await app.pressButton(/^Model unknown/);
		expect(listUnitSerials()).toContain("0261200001");
	});

	it("opens the units at once for a make without models", async () => {
		const app = await renderTab("Library");
		await app.selectOption("Vehicle");
		await app.pressButton("Fiat, 1 unit, Model unknown");
		expect(listUnitSerials()).toEqual(["0281013593"]);
	});

	it("applies the query of the previous segment to makes, models and units", async () => {
		const app = await renderTab("Library");
		await app.typeQuery("citroen");
		await app.selectOption("Vehicle");
		expect(screen.getByRole("button", { name: "Citroën, 1 unit, 1 model" })).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Citroën C4, 1 unit" })).toBeOnTheScreen();
		expect(listUnitSerials()).toEqual(["0281012645"]);
	});
});

describe("long lists", () => {
	it.each(["ECU", "Vehicle", "Tool"])("mounts a bounded number of rows in %s", async (segment) => {
		const app = await renderTab("Library", { catalogAsset: readBundledCatalogAsset() });
		await app.selectOption(segment);
		expect(screen.getAllByRole("button").length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
	});

	it("reaches the last unit by scrolling, with a bounded number of rows", async () => {
		const units = loadBundledCatalog().units.filter((unit) => unit.familyId.startsWith("EDC15P"));
		const app = await renderTab("Library", { catalogAsset: readBundledCatalogAsset() });
		await app.typeQuery("edc15p");
		const mountedSerials = new Set();
		for (let rowIndex = 0; rowIndex < units.length; rowIndex += 10) {
			await app.scrollTo(rowIndex * sizes.row);
			expect(listUnitSerials().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
			for (const serial of listUnitSerials()) mountedSerials.add(serial);
		}
		expect([...mountedSerials].sort()).toEqual(units.map((unit) => unit.serial));
	});

	it("returns to the top for a new query", async () => {
		const app = await renderTab("Library", { catalogAsset: readBundledCatalogAsset() });
		await app.typeQuery("edc15");
		await app.scrollTo(3000);
		ScrollView.prototype.scrollTo.mockClear();
		await app.typeQuery("edc16");
		expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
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
		await renderTab("Library", { readSearchIndexAsset: readSlowly });
		expect(screen.getByRole("button", { name: /^EDC16C2,/ })).toBeOnTheScreen();
	});

	it("answers a query that was typed while it loaded", async () => {
		const app = await renderTab("Library", { readSearchIndexAsset: readSlowly });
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
		const app = await renderTab("Library", { readSearchIndexAsset });
		await app.selectOption("Vehicle");
		await app.pressButton("Try again");
		expect(screen.getByRole("button", { name: /^Audi,/ })).toBeOnTheScreen();
	});
});
