import { EXACT_LABEL, FAMILY_ONLY_LABEL, NOT_FOUND_LABEL, PETROL_LABEL } from "@test/labels";
import { renderApp } from "@test/renderApp";
import { renderScanOutcome } from "@test/renderScreens";
import { pressButton } from "@test/screenActions";
import { screen } from "@testing-library/react-native";

describe("unit card", () => {
	it("shows the model, type, manufacturer and family", async () => {
		await renderScanOutcome(EXACT_LABEL);
		for (const fact of [
			"Model, EDC16C2-3.11",
			"Type, Diesel ECU",
			"Manufacturer, Bosch",
			"Family, EDC16C2",
		]) {
			expect(screen.getByLabelText(fact)).toBeOnTheScreen();
		}
	});

	it.each([
		["OEM number, 03C906016", PETROL_LABEL],
		["Processor, MPC556", ["BOSCH", "0 281 011 234"]],
	])("shows '%s' instead of a model that equals the family", async (fact, label) => {
		await renderScanOutcome(label);
		expect(screen.getByLabelText(fact)).toBeOnTheScreen();
	});

	it.each([
		["OEM number matches the label", ["A 646 150 12 34"]],
		["Family matches the label", ["EDC16C2"]],
		["OEM number and family match the label", ["A 646 150 12 34", "EDC16C2"]],
	])("says '%s'", async (message, lines) => {
		await renderScanOutcome([...EXACT_LABEL, ...lines]);
		expect(screen.getByText(message)).toBeOnTheScreen();
	});

	it("opens the family screen", async () => {
		await renderScanOutcome(EXACT_LABEL);
		pressButton("Family, EDC16C2");
		expect(screen.getByRole("heading", { name: "EDC16C2" })).toBeOnTheScreen();
	});
});

describe("tools grid", () => {
	it.each([
		["side by side", { width: 390 }],
		["stacked", { width: 320 }],
	])("reads each cell as tool, mode and state when %s", async (_layout, window) => {
		await renderScanOutcome(EXACT_LABEL, { window });
		expect(screen.getAllByRole("img").map((cell) => cell.props["aria-label"])).toEqual([
			"KESS3, OBD, Likely",
			"KESS3, Bench, Unknown",
			"KESS3, Boot, Likely",
			"Powergate, OBD, Yes",
			"Powergate, Bench, No",
			"Powergate, Boot, No",
			"Autotuner, OBD, Yes",
			"Autotuner, Bench, Yes",
			"Autotuner, Boot, Unknown",
		]);
	});

	it("prefers the unit's own row to its family's", async () => {
		await renderScanOutcome(["BOSCH", "0 281 018 510"]);
		expect(screen.getByLabelText("Autotuner, OBD, Unknown")).toBeOnTheScreen();
	});

	it("names the evidence type of a tool", async () => {
		await renderScanOutcome(EXACT_LABEL);
		expect(screen.getByText("KESSv2, K-TAG 2017")).toBeOnTheScreen();
	});

	it("explains the modes and the evidence in a sheet", async () => {
		await renderScanOutcome(EXACT_LABEL);
		pressButton("Sources and connection modes");
		expect(screen.getByText(/The riskiest mode/)).toBeOnTheScreen();
		expect(screen.getByText(/Inferred from KESSv2 and K-TAG/)).toBeOnTheScreen();
	});

	it("shows the family's caution", async () => {
		await renderScanOutcome(["BOSCH", "0 281 036 420"]);
		expect(screen.getByText(/may be locked/)).toBeOnTheScreen();
	});
});

describe("vehicles", () => {
	it("shows the name, engine, years and power", async () => {
		await renderScanOutcome(PETROL_LABEL);
		for (const text of ["Volkswagen Golf VI", "1.4 TSI · 2008–2012", "90 kW", "122 PS"]) {
			expect(screen.getByText(text)).toBeOnTheScreen();
		}
	});

	it("lists the family's vehicles, as such, for a unit without its own", async () => {
		await renderScanOutcome(["BOSCH", "0 281 019 877"]);
		expect(screen.getByRole("heading", { name: "Vehicles with this family" })).toBeOnTheScreen();
		expect(screen.getByText("Audi A4 B8")).toBeOnTheScreen();
	});

	it("says so when the family has none either", async () => {
		await renderScanOutcome(["BOSCH", "0 261 S99 871", "MED17.5.25"]);
		expect(screen.getByText("No vehicles on file")).toBeOnTheScreen();
	});
});

describe("Not found", () => {
	it("shows the text on the label", async () => {
		await renderScanOutcome(NOT_FOUND_LABEL);
		expect(screen.getByText(NOT_FOUND_LABEL.join("\n"))).toBeOnTheScreen();
	});

	it("offers to search the Library by family", async () => {
		await renderScanOutcome(NOT_FOUND_LABEL);
		pressButton("Search the Library by family");
		expect(
			await screen.findByRole("searchbox", { name: "Serial, family or OEM number" }),
		).toBeOnTheScreen();
	});
});

describe("actions", () => {
	it("copies the serial without spaces", async () => {
		const app = await renderScanOutcome(PETROL_LABEL);
		pressButton("Copy serial");
		expect(await screen.findByRole("alert")).toHaveTextContent("Copied");
		expect(app.deviceLog.clipboardText).toBe("0261S04390");
	});

	it("shares the result as text", async () => {
		const app = await renderScanOutcome(EXACT_LABEL);
		pressButton("Share");
		expect(app.deviceLog.sharedTexts[0].split("\n")).toEqual([
			"0 281 012 345 · Exact",
			"Model: EDC16C2-3.11",
			"Type: Diesel ECU",
			"Manufacturer: Bosch",
			"Family: EDC16C2",
			"",
			"KESS3: OBD likely, Bench unknown, Boot likely (KESSv2, K-TAG 2017)",
			"Powergate: OBD yes, Bench no, Boot no (Tuner’s list 2026)",
			"Autotuner: OBD yes, Bench yes, Boot unknown (Maker’s list 2026)",
			"",
			"Vehicles:",
			"Mercedes-Benz C-Class W203 · C 220 CDI · 2004–2007",
			"Mercedes-Benz E-Class W211 · E 220 CDI · 2005–2006",
			"",
			"Benchtag, database 2027.01",
		]);
	});

	it("keeps the cautions in shared text", async () => {
		const app = await renderScanOutcome(FAMILY_ONLY_LABEL);
		pressButton("Share");
		expect(app.deviceLog.sharedTexts[0]).toMatch(
			/not confirmed for this serial.*may need a Boot read/s,
		);
	});

	it("offers no note while the history is off", async () => {
		await renderScanOutcome(EXACT_LABEL, { settings: { keepHistory: false } });
		expect(screen.getByText("Exact")).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: "Add a note" })).toBeNull();
	});

	it("still shows the result, and reports it, when saving fails", async () => {
		const app = await renderApp();
		app.storage.failsOnWrite = true;
		app.showLabel(EXACT_LABEL);
		expect(screen.getByText("Exact")).toBeOnTheScreen();
		expect(screen.getByRole("alert")).toHaveTextContent(/Could not save/);
	});
});
