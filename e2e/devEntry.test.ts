import { createAppDriver } from "@dev/browser/appDriver";
import { dragHorizontally } from "@dev/browser/dragHorizontally";
import { launchChromium } from "@dev/browser/launchChromium";
import { SERVER_START_TIMEOUT_MS, startDevServer } from "@dev/browser/startDevServer";
import clips from "@dev/scenarios/clips.json";
import { formatSerial } from "@/domain/serial/serial";
import { measureBrightness } from "./measureBrightness";

let browser;
let server;
let app;

beforeAll(async () => {
	browser = await launchChromium();
	server = await startDevServer();
}, 2 * SERVER_START_TIMEOUT_MS);

afterAll(() => Promise.all([browser?.close(), server?.stop()]));

beforeEach(async () => {
	app = await createAppDriver(browser, server.url);
});

afterEach(async () => {
	await app.close();
	expect(app.problems).toEqual([]);
});

async function expectVisible(locator) {
	await expect(locator.waitFor()).resolves.toBeUndefined();
}

async function expectHidden(locator) {
	await expect(locator.waitFor({ state: "hidden" })).resolves.toBeUndefined();
}

async function expectResult(serial) {
	await expectVisible(app.getControl("button", "result.copySerial"));
	await expectVisible(app.page.getByRole("heading").filter({ hasText: formatSerial(serial) }));
}

async function scanLabel(scenario) {
	await app.launchApp(scenario);
	await app.pressButton("result.scanAgain");
}

describe("scan", () => {
	it("opens the Result of a recorded label without a tap", async () => {
		const clip = clips.find(({ condition }) => condition === "dirty");

		await app.launchApp(clip.id);

		await expectResult(clip.expectedSerial);
		await expectVisible(app.getText("catalog.matchKinds.exact"));
	});

	it("opens a suggested unit for a misread serial", async () => {
		await app.launchApp("near-miss");

		await app.getSerialRow("0281012345").click();

		await expectResult("0281012345");
		await expectVisible(app.getText("catalog.matchKinds.suggested"));
	});

	it("returns to the camera while the same label is in view", async () => {
		await scanLabel("same-label");

		await expectVisible(app.getText("scan.status.sameLabel"));
	});

	it("brightens the preview when the exposure slider is dragged to +2 EV", async () => {
		await app.launchApp();
		await app.waitForText("scan.status.waitingForLabel");
		const guideBox = app.page.getByTestId("guide-box");
		const initialBrightness = await measureBrightness(guideBox);

		await dragHorizontally(app.page.getByRole("slider"), 130);

		await expectVisible(app.page.getByText("+2.0 EV"));
		expect(await measureBrightness(guideBox)).toBeGreaterThan(initialBrightness * 1.3);
	});

	it("looks up a typed serial without camera permission", async () => {
		await app.launchApp("permission-blocked");

		await app.page.getByRole("textbox").pressSequentially("0261504390");
		await app.pressButton("catalog.serialForm.lookUp");

		await expectResult("0261S04390");
	});
});

describe("library", () => {
	it("opens a unit that a search finds by its OEM number", async () => {
		await app.launchApp();
		await app.openTab("library");

		await app.enterSearch("03g 906 021 an");
		await app.getSerialRow("0281014061").click();

		await expectResult("0281014061");
	});

	it("is available after a failed catalog read is retried", async () => {
		await app.launchApp("catalog-failure");

		await app.pressButton("common.tryAgain");
		await app.openTab("library");

		await expectVisible(app.getText("library.sections.families"));
	});
});

describe("storage", () => {
	it("keeps a scan, and not a swiped one, across a restart", async () => {
		await scanLabel("qr");
		await scanLabel("barcode");
		await app.openTab("history");

		await dragHorizontally(app.getSerialRow("0281012345"), -170);
		await expectVisible(app.getText("history.deleted"));
		await app.launchApp();
		await app.openTab("history");

		await expectVisible(app.getSerialRow("0281013332"));
		await expectHidden(app.getSerialRow("0281012345"));
	});

	it("keeps a setting across a restart", async () => {
		await app.launchApp();
		await app.openTab("settings");
		await app.waitForText("settings.general");
		await app.selectOption("common.scanModes.code");

		await app.launchApp();

		await expectVisible(app.getText("scan.status.waitingForCode"));
	});

	it("keeps the developer's history when a scenario's history is cleared", async () => {
		await scanLabel("qr");
		await app.launchApp("sample-history");
		await app.openTab("history");

		await app.pressButton("history.clearAll");
		await app.pressButton("history.clear.confirm");
		await app.waitForText("history.empty.title");
		await app.launchApp();
		await app.openTab("history");

		await expectVisible(app.getSerialRow("0281012345"));
	});
});

describe("scenario picker", () => {
	it("opens on Scan, and shows the Result of the label that is picked", async () => {
		await app.page.setViewportSize({ width: 1280, height: 900 });
		await app.page.goto("/");
		const phone = app.page.frameLocator("iframe");
		await expectVisible(phone.getByText(app.t("scan.status.waitingForLabel")));

		await app.page.getByRole("button", { name: clips[0].title }).click();

		await expectVisible(phone.getByText(app.t("catalog.matchKinds.exact"), { exact: true }));
	});
});

describe("problem detection", () => {
	it("records a console error", async () => {
		await app.page.evaluate("console.error('example')");

		expect(app.problems.splice(0)).toEqual(["Console error: example"]);
	});

	it("blocks and records a request to another host name", async () => {
		// The name is not in the allowed list, and still resolves to this test's server.
		const url = `${server.url.replace("localhost", "other.localhost")}/`;

		await expect(app.page.goto(url)).rejects.toThrow("ERR_FAILED");

		expect(app.problems.splice(0)).toEqual([`Remote request: ${url}`]);
	});
});
