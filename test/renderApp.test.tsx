import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "./renderApp";
import { getTab } from "./screenActions";

describe("renderApp", () => {
	it("resolves with the camera running in a measured guide box", async () => {
		const app = await renderApp();

		expect(screen.getByText("Hold the label in the box")).toBeOnTheScreen();
		expect(app.getPreviewProps()).toMatchObject({ isActive: true, guideBox: { height: 220 } });
	});

	it("measures a camera that mounts after the start", async () => {
		const app = await renderApp({ permission: "blocked" });
		expect(app.getPreviewProps()).toBeNull();

		app.setPermission("granted");
		await app.setAppState("active");

		expect(app.getPreviewProps()).toMatchObject({ isActive: true });
	});

	it("keeps the storage across a restart", async () => {
		const app = await renderApp();
		app.showLabel(["BOSCH", "0 281 012 345"]);

		await app.restart();
		fireEvent.press(getTab("History"));

		expect(await screen.findByText("0 281 012 345")).toBeOnTheScreen();
	});

	it("lays out the content of a sheet", async () => {
		const app = await renderApp();

		app.showLabel(["BOSCH", "0 281 012 845"]);
		await app.advanceTime(1000);

		expect(screen.getByRole("button", { name: "Rescan" })).toBeOnTheScreen();
	});
});
