import { NEAR_MISS_LABEL } from "@test/labels";
import { readStoredRecords } from "@test/readStoredRecords";
import { renderScanOutcome } from "@test/renderScreens";
import { pressButton } from "@test/screenActions";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

const SHEET_TITLE = "Which unit is it?";
/** The serial is that of one unit, and the OEM number that of its neighbor 0281012645. */
const OEM_CONFLICT_LABEL = ["BOSCH", "0 281 012 345", "96 626 334 80"];

it.each([
	[/This serial is not on file/, NEAR_MISS_LABEL],
	[/OEM number on the label belongs to another unit/, OEM_CONFLICT_LABEL],
	[/family on the label does not fit/, ["BOSCH", "0 281 012 345", "EDC16C34"]],
	[/The serial was not read/, ["BOSCH", "03G 906 021 AB"]],
])("says why it opened: %s", async (reason, label) => {
	await renderScanOutcome(label);
	expect(screen.getByText(reason)).toBeOnTheScreen();
});

it("marks the digit of a unanimous reading that the best candidate changes", async () => {
	await renderScanOutcome(NEAR_MISS_LABEL);
	expect(screen.getByLabelText("0 2 8 1 0 1 2 8 4 5, digit 8 is uncertain")).toBeOnTheScreen();
});

it.each([
	["OEM match", "96 626 334 80"],
	["Family match", "EDC16C34"],
])("shows %s on the candidate that the label confirms", async (badge, line) => {
	await renderScanOutcome([...NEAR_MISS_LABEL, line]);
	expect(screen.getAllByRole("button", { name: badge })[0]).toHaveTextContent(/^0281012645/);
});

it("saves nothing before the user chooses", async () => {
	const app = await renderScanOutcome(NEAR_MISS_LABEL);
	expect(readStoredRecords(app.storage)).toEqual([]);
});

it("opens a candidate as Suggested, with the serial that the camera read", async () => {
	await renderScanOutcome(NEAR_MISS_LABEL);
	pressButton(/^EDC16C2/);
	expect(screen.getByText("Suggested")).toBeOnTheScreen();
	expect(screen.getByText("0 281 012 345")).toBeOnTheScreen();
	expect(screen.getByText(/The camera read 0 281 012 845/)).toBeOnTheScreen();
});

it.each([
	["Family only", [...NEAR_MISS_LABEL, "EDC16C2"]],
	["Not found", NEAR_MISS_LABEL],
])("continues to %s with the serial as read on None of these", async (badge, label) => {
	await renderScanOutcome(label);
	pressButton("None of these");
	expect(screen.getByText(badge)).toBeOnTheScreen();
	expect(screen.getByRole("heading", { name: "0 281 012 845" })).toBeOnTheScreen();
});

it("does not claim that a rejected unit's serial is not on file", async () => {
	await renderScanOutcome(OEM_CONFLICT_LABEL);
	pressButton("None of these");
	expect(
		screen.getByRole("button", { name: "A unit with this serial is on file" }),
	).toBeOnTheScreen();
	expect(screen.queryByText(/No unit on file|not on file/)).toBeNull();
});

it("stays closed after Rescan while the same label is in view", async () => {
	const app = await renderScanOutcome(NEAR_MISS_LABEL);
	pressButton("Rescan");
	app.showLabel(NEAR_MISS_LABEL);
	expect(screen.queryByText(SHEET_TITLE)).toBeNull();
	expect(app.getPreviewProps().isActive).toBe(true);
});

it("closes on Android's back button", async () => {
	const addBackListener = jest.spyOn(BackHandler, "addEventListener");
	await renderScanOutcome(NEAR_MISS_LABEL);
	expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();

	const [, pressBackButton] = addBackListener.mock.lastCall;
	act(() => void pressBackButton());
	expect(screen.queryByText(SHEET_TITLE)).toBeNull();
});

it("saves one record for a double tap on None of these without a serial", async () => {
	const app = await renderScanOutcome(["BOSCH", "03G 906 021 AB"]);
	const button = screen.getByRole("button", { name: "None of these" });
	act(() => {
		fireEvent.press(button);
		fireEvent.press(button);
	});
	expect(readStoredRecords(app.storage)).toHaveLength(1);
});
