import { renderApp } from "@test/renderApp";
import { getSerialInput, openTab, pressButton, submitSerial } from "@test/screenActions";
import { fireEvent, screen } from "@testing-library/react-native";
import { CAMERA_START_TIMEOUT_MS } from "./hooks/useCameraStart";

const WAITING_STATUS = "Hold the label in the box";
const FAILURE_TITLE = "The camera is not working";

describe("camera permission", () => {
	it.each([
		["undetermined", "Scan a Bosch ECU label"],
		["denied", "Camera access is off"],
		["blocked", "Camera access is off"],
		["restricted", "The camera is restricted"],
	])("explains the %s state beside typed entry", async (permission, title) => {
		await renderApp({ permission });
		expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
		expect(getSerialInput()).toBeOnTheScreen();
	});

	it("starts the camera when the first request is granted", async () => {
		await renderApp({ permission: "undetermined" });
		pressButton("Continue");
		expect(await screen.findByText(WAITING_STATUS)).toBeOnTheScreen();
	});

	it("asks again after Android's first denial", async () => {
		await renderApp({ permission: "denied" });
		pressButton("Allow camera");
		expect(await screen.findByText(WAITING_STATUS)).toBeOnTheScreen();
	});

	it("opens the system settings after a permanent denial", async () => {
		const app = await renderApp({ permission: "blocked" });
		pressButton("Open Settings");
		expect(app.deviceLog.systemSettingsOpenCount).toBe(1);
	});

	it("starts the camera after a grant in the system settings", async () => {
		const app = await renderApp({ permission: "blocked" });
		await app.setAppState("background");
		app.setPermission("granted");
		await app.setAppState("active");
		expect(screen.getByText(WAITING_STATUS)).toBeOnTheScreen();
	});
});

describe("camera failure", () => {
	it.each([
		["fails to open", { startBehavior: "fails" }],
		["is absent", { lenses: [] }],
	])("falls back to typed entry when the camera %s", async (_description, options) => {
		await renderApp(options);
		expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
		expect(getSerialInput()).toBeOnTheScreen();
	});

	it("falls back when the running camera fails", async () => {
		const app = await renderApp();
		app.failCamera();
		expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
	});

	it("falls back when the camera does not start within the timeout", async () => {
		const app = await renderApp({ startBehavior: "neverStarts" });
		expect(screen.getByText("Starting the camera…")).toBeOnTheScreen();
		await app.advanceTime(CAMERA_START_TIMEOUT_MS);
		expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
	});

	it("does not time out while another tab is open", async () => {
		const app = await renderApp({ startBehavior: "neverStarts", restartBehavior: "starts" });
		openTab("History");
		await app.advanceTime(CAMERA_START_TIMEOUT_MS);
		openTab("Scan");
		expect(screen.getByText(WAITING_STATUS)).toBeOnTheScreen();
	});

	it("starts the camera again on a retry", async () => {
		const app = await renderApp({ startBehavior: "fails", restartBehavior: "starts" });
		pressButton("Try again");
		await app.advanceTime(0);
		expect(screen.getByText(WAITING_STATUS)).toBeOnTheScreen();
	});
});

describe("the inline serial form", () => {
	it("keeps its text when a retry of the camera fails", async () => {
		const app = await renderApp({ lenses: [] });
		fireEvent.changeText(getSerialInput(), "0281012");
		pressButton("Try again");
		await app.advanceTime(0);
		expect(getSerialInput()).toHaveDisplayValue("0 281 012");
	});

	it("is empty after a result", async () => {
		await renderApp({ permission: "blocked" });
		submitSerial("0281012345");
		pressButton("Scan again");
		expect(getSerialInput()).toHaveDisplayValue("");
	});
});
