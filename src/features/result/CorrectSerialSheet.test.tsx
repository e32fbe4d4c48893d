import { EXACT_LABEL, FAMILY_ONLY_LABEL } from "@test/labels";
import { readStoredRecords } from "@test/readStoredRecords";
import { createRecord } from "@test/records";
import { renderApp } from "@test/renderApp";
import {
	getHistoryRows,
	getSerialInput,
	openTab,
	pressButton,
	submitSerial,
} from "@test/screenActions";
import { fireEvent, screen } from "@testing-library/react-native";

async function openCorrection(label) {
	const app = await renderApp();
	app.showLabel(label);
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
	const app = await renderApp({ records: [record] });
	openTab("History");
	await app.advanceTime(100);
	fireEvent.press(getHistoryRows()[0]);
	pressButton("Correct serial");
	submitSerial("0281012645");

	const { createdAt, note, rawText } = record;
	expect(readStoredRecords(app.storage)).toMatchObject([
		{ matchedSerial: "0281012645", createdAt, note, rawText },
	]);
});
