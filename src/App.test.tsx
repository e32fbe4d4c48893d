import { readFixtureCatalogAsset } from "@test/catalogs";
import { renderApp } from "@test/renderApp";
import { getTab, pressButton } from "@test/screenActions";
import { screen } from "@testing-library/react-native";

describe("start-up", () => {
	it("opens on Scan", async () => {
		await renderApp();
		expect(getTab("Scan")).toBeSelected();
	});

	it("keeps the splash screen until the catalog has loaded", async () => {
		const readSlowly = () =>
			new Promise((resolve) => setTimeout(resolve, 500, readFixtureCatalogAsset()));
		const app = await renderApp({ catalogAsset: readSlowly });
		expect(app.deviceLog.isSplashScreenVisible).toBe(true);
		await app.advanceTime(500);
		expect(app.deviceLog.isSplashScreenVisible).toBe(false);
	});

	it("uses the device's language", async () => {
		await renderApp({ languageTags: ["de-AT"] });
		expect(getTab("Verlauf")).toBeOnTheScreen();
	});
});

describe("a catalog that fails to load", () => {
	it.each([
		["unreadable", () => Promise.reject(new Error("ENOENT"))],
		["truncated", readFixtureCatalogAsset().slice(0, 200)],
	])("blocks the app when the asset is %s", async (_description, catalogAsset) => {
		await renderApp({ catalogAsset });
		expect(screen.getByText("Database unavailable")).toBeOnTheScreen();
		expect(screen.getByRole("button")).toHaveAccessibleName("Try again");
	});

	it("is read again on each retry", async () => {
		const readCatalogAsset = jest.fn().mockRejectedValue(new Error("ENOENT"));
		const app = await renderApp({ catalogAsset: readCatalogAsset });
		pressButton("Try again");
		await app.advanceTime(0);

		readCatalogAsset.mockResolvedValue(readFixtureCatalogAsset());
		pressButton("Try again");
		await app.advanceTime(0);
		expect(getTab("Scan")).toBeOnTheScreen();
	});
});

describe("an exception in a screen", () => {
	async function renderFailingApp() {
		jest.spyOn(console, "error").mockImplementation(() => {});
		return renderApp({ startBehavior: "throws", restartBehavior: "starts" });
	}

	it("shows the error screen", async () => {
		await renderFailingApp();
		expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
	});

	it("returns to Scan on Restart", async () => {
		await renderFailingApp();
		pressButton("Restart");
		expect(await screen.findByText("Hold the label in the box")).toBeOnTheScreen();
	});
});
