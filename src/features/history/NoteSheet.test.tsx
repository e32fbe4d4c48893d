import { EXACT_LABEL } from "@test/labels";
import { readStoredRecords } from "@test/readStoredRecords";
import { renderApp } from "@test/renderApp";
import { dismissSheet, pressButton } from "@test/screenActions";
import { fireEvent, screen } from "@testing-library/react-native";

const getField = () => screen.getByLabelText("Job or car");

async function openNoteSheet(typedText) {
	const app = await renderApp();
	app.showLabel(EXACT_LABEL);
	pressButton("Add a note");
	fireEvent.changeText(getField(), typedText);
	return app;
}

describe("NoteSheet", () => {
	it.each([
		["Done", () => pressButton("Done")],
		["the return key", () => fireEvent(getField(), "submitEditing")],
		["a dismissal", () => dismissSheet(getField())],
	])("saves the trimmed note once on %s", async (_description, closeSheet) => {
		const { storage } = await openNoteSheet("  Golf 5, job 88 ");
		const { writeCount } = storage;
		closeSheet();
		expect(screen.getByRole("button", { name: "Golf 5, job 88" })).toBeOnTheScreen();
		expect(storage.writeCount).toBe(writeCount + 1);
	});

	it("saves the note when the app moves to the background", async () => {
		const app = await openNoteSheet("Golf 5 ");
		await app.setAppState("background");
		expect(readStoredRecords(app.storage)[0].note).toBe("Golf 5");
	});

	it("removes the note when the field is emptied", async () => {
		await openNoteSheet("Golf 5");
		pressButton("Done");
		pressButton("Golf 5");
		expect(getField()).toHaveDisplayValue("Golf 5");
		fireEvent.changeText(getField(), "");
		pressButton("Done");
		expect(screen.getByRole("button", { name: "Add a note" })).toBeOnTheScreen();
	});

	it("stays open with an error when the write fails", async () => {
		const { storage } = await openNoteSheet("Golf 5");
		storage.failsOnWrite = true;
		pressButton("Done");
		expect(getField()).toHaveDisplayValue("Golf 5");
		expect(screen.getByText(/This note is not saved yet/)).toBeOnTheScreen();
	});

	it("offers the text again when the write on dismissal failed", async () => {
		const { storage } = await openNoteSheet("Golf 5");
		storage.failsOnWrite = true;
		dismissSheet(getField());
		storage.failsOnWrite = false;
		pressButton("Add a note");
		pressButton("Done");
		expect(screen.getByRole("button", { name: "Golf 5" })).toBeOnTheScreen();
	});
});
