import { createNumberedRecords } from "@test/records";
import { renderTab } from "@test/renderScreens";
import { getHistoryRows, pressButton, swipeHistoryRow } from "@test/screenActions";
import { screen } from "@testing-library/react-native";

const records = createNumberedRecords(3);

it("names the record count, and deletes nothing on Cancel", async () => {
	await renderTab("History", { records });
	pressButton("Clear all");
	expect(screen.getByText(/deletes all 3 scans/)).toBeOnTheScreen();
	pressButton("Cancel");
	expect(getHistoryRows()).toHaveLength(records.length);
});

it("hides a pending Undo, which would cover the confirm button", async () => {
	await renderTab("History", { records });
	await swipeHistoryRow(0);
	pressButton("Clear all");
	expect(screen.queryByText("Undo")).toBeNull();
});

it("reports a failed write instead of success", async () => {
	const { storage } = await renderTab("History", { records });
	storage.failsOnWrite = true;
	pressButton("Clear all");
	pressButton("Delete all scans");
	expect(screen.getByRole("alert")).toHaveTextContent(/Could not save/);
	expect(getHistoryRows()).toHaveLength(records.length);
});
