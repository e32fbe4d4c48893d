import { EXACT_LABEL, NEAR_MISS_LABEL, NOT_FOUND_LABEL, PETROL_LABEL } from "@test/labels";
import { readStoredRecords } from "@test/readStoredRecords";
import { renderApp } from "@test/renderApp";
import { openTab, pressButton, toggleSwitch } from "@test/screenActions";
import { act, screen } from "@testing-library/react-native";
import { DUPLICATE_SCAN_WINDOW_MS } from "@/domain/history/retention";

describe("camera activity", () => {
	it.each([
		["under Result", (app) => app.showLabel(EXACT_LABEL)],
		["under Suggestions", (app) => app.showLabel(NEAR_MISS_LABEL)],
		["under Type serial", () => pressButton("Type serial")],
		["on another tab", () => openTab("History")],
		["in the background", (app) => app.setAppState("background")],
	])("stops the camera and the torch %s", async (_description, leaveCamera) => {
		const app = await renderApp();
		toggleSwitch("Torch");
		await leaveCamera(app);
		expect(app.getPreviewProps()).toMatchObject({ isActive: false, isTorchOn: false });
	});

	it("resumes in the foreground", async () => {
		const app = await renderApp();
		await app.setAppState("background");
		await app.setAppState("active");
		app.showLabel(EXACT_LABEL);
		expect(screen.getByText("Exact")).toBeOnTheScreen();
	});

	it("discards the votes from before a pause", async () => {
		const app = await renderApp();
		app.showLabel(EXACT_LABEL, { frameCount: 4 });
		openTab("History");
		openTab("Scan");
		app.showLabel(EXACT_LABEL, { frameCount: 4 });
		expect(screen.queryByText("Exact")).toBeNull();
	});

	it("ignores a frame that arrives after Result has opened", async () => {
		const app = await renderApp();
		const { onFrame } = app.getPreviewProps();
		app.showLabel(EXACT_LABEL);
		act(() =>
			onFrame({
				texts: null,
				codes: [{ format: "qr-code", value: "0261S04390" }],
				lowLight: false,
			}),
		);
		expect(readStoredRecords(app.storage)).toMatchObject([{ matchedSerial: "0281012345" }]);
	});
});

describe("haptic feedback", () => {
	it("fires once on a match", async () => {
		const app = await renderApp();
		app.showLabel(EXACT_LABEL);
		expect(app.deviceLog.hapticCount).toBe(1);
	});

	it("does not fire when the setting is off", async () => {
		const app = await renderApp({ settings: { haptics: false } });
		app.showLabel(EXACT_LABEL);
		expect(app.deviceLog.hapticCount).toBe(0);
	});

	it.each([
		["Suggestions", NEAR_MISS_LABEL],
		["Not found", NOT_FOUND_LABEL],
	])("does not fire for %s", async (_outcomeName, label) => {
		const app = await renderApp();
		app.showLabel(label);
		expect(app.deviceLog.hapticCount).toBe(0);
	});
});

describe("after Scan again", () => {
	async function renderAfterScan() {
		const app = await renderApp();
		app.showLabel(EXACT_LABEL);
		pressButton("Scan again");
		return app;
	}

	it("stays on the camera while the same label is in view", async () => {
		const app = await renderAfterScan();
		app.showLabel(EXACT_LABEL, { frameCount: 60 });
		expect(screen.getByText("Same label")).toBeOnTheScreen();
	});

	it("reopens the same label on Open again", async () => {
		const app = await renderAfterScan();
		app.showLabel(EXACT_LABEL);
		pressButton("Open again");
		expect(screen.getByText("Exact")).toBeOnTheScreen();
	});

	it("opens another label without a tap", async () => {
		const app = await renderAfterScan();
		app.showLabel(PETROL_LABEL);
		expect(screen.getByText("0 261 S04 390")).toBeOnTheScreen();
	});

	it.each([
		[1, DUPLICATE_SCAN_WINDOW_MS - 1],
		[2, DUPLICATE_SCAN_WINDOW_MS],
	])(
		"holds %i record(s) when the same serial is scanned %i ms later",
		async (recordCount, intervalMs) => {
			const app = await renderAfterScan();
			await app.advanceTime(intervalMs);
			app.showEmptyView();
			app.showLabel(EXACT_LABEL);
			expect(screen.getByText("Exact")).toBeOnTheScreen();
			expect(readStoredRecords(app.storage)).toHaveLength(recordCount);
		},
	);
});
