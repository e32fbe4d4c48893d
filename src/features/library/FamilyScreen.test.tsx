import { renderTab } from "@test/renderScreens";
import { listUnitSerials } from "@test/screenActions";
import { screen } from "@testing-library/react-native";

async function openFamily(familyId) {
	const app = await renderTab("Library");
	await app.pressButton(new RegExp(`^${familyId},`));
	return app;
}

it("shows the facts, the makes and the units of the family", async () => {
	await openFamily("EDC17C46");
	for (const label of ["Series, EDC17", "Type, Diesel ECU", "Processor, TC1767"]) {
		expect(screen.getByLabelText(label)).toBeOnTheScreen();
	}
	expect(screen.getByText("Audi, Škoda, Volkswagen")).toBeOnTheScreen();
	expect(listUnitSerials()).toEqual(["0281017946", "0281018510", "0281019877"]);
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
