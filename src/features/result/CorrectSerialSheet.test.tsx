import { EXACT_LABEL, FAMILY_ONLY_LABEL } from "@test/labels";
import { readStoredRecords } from "@test/readStoredRecords";
import { createRecord } from "@test/records";
import { renderScanOutcome, renderTab } from "@test/renderScreens";
import {
	dismissSheet,
	getHistoryRows,
	getSerialInput,
	pressButton,
	submitSerial,
} from "@test/screenActions";
import { fireEvent, screen } from "@testing-library/react-native";

async function openCorrection(label, options?) {
	const app = await renderScanOutcome(label, options);
	pressButton("Correct serial");
	return app;
}

it("starts with the serial of the result", async () => {
	await openCorrection(EXACT_LABEL);
	expect(getSerialInput()).toHaveDisplayValue("0 281 012 345");
});

it("replaces the wrong record instead of adding one", async () => {
	const app = await openCorrection(EXACT_LABEL);
	submitSerial("0281012645");
	expect(screen.getByText("0 281 012 645")).toBeOnTheScreen();
	expect(readStoredRecords(app.storage)).toMatchObject([
		{ matchedSerial: "0281012645", matchKind: "manual" },
	]);
});

it("replaces the record also by way of Suggestions", async () => {
	const app = await openCorrection(EXACT_LABEL);
	submitSerial("0281012845");
	pressButton(/^EDC16U34/);
	expect(readStoredRecords(app.storage)).toMatchObject([
		{ matchedSerial: "0281012846", matchKind: "suggested" },
	]);
});

it("uses the family on the label for a corrected serial that is not on file", async () => {
	await openCorrection(FAMILY_ONLY_LABEL);
	submitSerial("0281039775");
	expect(screen.getByText("0 281 039 775")).toBeOnTheScreen();
	expect(screen.getByLabelText("Family, EDC17C46")).toBeOnTheScreen();
});

it("keeps the time, the note and the label text of a History record", async () => {
	const record = createRecord({ note: "Blue Sprinter" });
	const app = await renderTab("History", { records: [record] });
	fireEvent.press(getHistoryRows()[0]);
	pressButton("Correct serial");
	submitSerial("0281012645");

	const { createdAt, note, rawText } = record;
	expect(readStoredRecords(app.storage)).toMatchObject([
		{ matchedSerial: "0281012645", createdAt, note, rawText },
	]);
});

it("does not apply the family on the label to the serial of another label", async () => {
	await openCorrection(FAMILY_ONLY_LABEL);
	submitSerial("0261S99871");
	expect(screen.getByText("Not found")).toBeOnTheScreen();
});

it("keeps the label text for the serial of another label", async () => {
	const app = await openCorrection(FAMILY_ONLY_LABEL);
	submitSerial("0261S04390");
	expect(readStoredRecords(app.storage)[0].rawText).toBe(FAMILY_ONLY_LABEL.join("\n"));
});

it("warns when the label names another family than that of the typed unit", async () => {
	await openCorrection([...EXACT_LABEL, "EDC16C2"]);
	submitSerial("0281012645");
	expect(screen.getByText("The scanned label names another family: EDC16C2.")).toBeOnTheScreen();
});

it.each([
	["Exact", EXACT_LABEL],
	["Family only", FAMILY_ONLY_LABEL],
])(
	"leaves a scan with the badge %s unchanged when its serial is submitted unchanged",
	async (badge, label) => {
		const app = await openCorrection(label);
		const expectedRecords = readStoredRecords(app.storage);
		pressButton("Look up");
		expect(screen.getByText(badge)).toBeOnTheScreen();
		expect(readStoredRecords(app.storage)).toEqual(expectedRecords);
	},
);

it("returns to the result when Suggestions is closed without a choice", async () => {
	await openCorrection(EXACT_LABEL);
	submitSerial("0281012845");
	dismissSheet(screen.getByText("Which unit is it?"));
	expect(screen.getByText("Exact")).toBeOnTheScreen();
});

it("writes nothing while the history is off", async () => {
	const app = await openCorrection(EXACT_LABEL, { settings: { keepHistory: false } });
	submitSerial("0281012645");
	expect(screen.getByText("Manual")).toBeOnTheScreen();
	expect(readStoredRecords(app.storage)).toEqual([]);
});

it("corrects the record of a repeated scan, and keeps its note", async () => {
	const app = await renderScanOutcome(EXACT_LABEL);
	pressButton("Add a note");
	fireEvent.changeText(screen.getByLabelText("Job or car"), "Job 88");
	pressButton("Done");
	pressButton("Scan again");
	app.showLabel(EXACT_LABEL);
	pressButton("Open again");
	pressButton("Correct serial");
	submitSerial("0281012645");
	expect(readStoredRecords(app.storage)).toMatchObject([
		{ matchedSerial: "0281012645", note: "Job 88" },
	]);
});

it("is not offered for a unit from the Library", async () => {
	const app = await renderTab("Library");
	await app.typeQuery("012 345");
	await app.pressButton(/0 281 012 345/);
	expect(screen.getByRole("button", { name: "Copy serial" })).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Correct serial" })).toBeNull();
});
