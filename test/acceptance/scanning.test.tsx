import { screen, within } from "@testing-library/react-native";
import { readBundledCatalogAsset, readFixtureCatalogAsset } from "../catalogs";
import { EXACT_LABEL, FAMILY_ONLY_LABEL, NEAR_MISS_LABEL, PETROL_LABEL } from "../labels";
import { readStoredRecords } from "../readStoredRecords";
import { renderApp } from "../renderApp";
import { setExposure } from "../screenActions";

/** Three seconds on a slow phone, which recognizes three frames per second. */
const FRAME_COUNT_IN_THREE_SECONDS = 9;

describe.each([
	["fixture", readFixtureCatalogAsset()],
	["bundled", readBundledCatalogAsset()],
])("with the %s catalog", (_catalogName, catalogAsset) => {
	it("1. opens an Exact result with tools and vehicles, without a tap", async () => {
		const app = await renderApp({ catalogAsset });
		app.showLabel(EXACT_LABEL, { frameCount: FRAME_COUNT_IN_THREE_SECONDS });

		expect(screen.getByText("0 281 012 345")).toBeOnTheScreen();
		expect(screen.getByText("Exact")).toBeOnTheScreen();
		expect(
			screen.getAllByLabelText(/^(KESS3|Powergate|Autotuner), (OBD|Bench|Boot), /),
		).toHaveLength(9);
		expect(await screen.findAllByText(/^Mercedes-Benz /)).not.toHaveLength(0);
	});

	it("3. suggests the right unit first for a near miss, with the differing digit marked", async () => {
		const app = await renderApp({ catalogAsset });
		app.showLabel(NEAR_MISS_LABEL);

		const [firstCandidate] = screen.getAllByRole("button", { name: /differs/ });
		expect(within(firstCandidate).getByRole("img")).toHaveAccessibleName(
			"0 2 8 1 0 1 2 3 4 5, digit 8 differs",
		);
	});

	it("4. falls back to the family, with the caution, for an unknown serial", async () => {
		const app = await renderApp({ catalogAsset });
		app.showLabel(FAMILY_ONLY_LABEL);

		expect(screen.getByText("Family only")).toBeOnTheScreen();
		expect(screen.getByLabelText("Family, EDC17C46")).toBeOnTheScreen();
		expect(
			screen.getByText(/typical for the family, not confirmed for this serial/),
		).toBeOnTheScreen();
	});
});

it("2. prefers a QR code to the text in Auto mode", async () => {
	const app = await renderApp();
	app.showLabel(PETROL_LABEL, { codes: [{ format: "qr-code", value: "0281012345" }] });

	expect(screen.getByText("0 281 012 345")).toBeOnTheScreen();
	expect(readStoredRecords(app.storage)).toMatchObject([{ source: "qr", confidence: 1 }]);
});

it("12. applies the exposure to the preview and stores it on the next record", async () => {
	const app = await renderApp();
	setExposure(2);
	expect(app.getPreviewProps().exposureEv).toBe(2);

	app.showLabel(EXACT_LABEL);
	expect(readStoredRecords(app.storage)).toMatchObject([{ exposureEv: 2 }]);
});
