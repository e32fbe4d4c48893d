import { PETROL_LABEL } from "@test/labels";
import { createNumberedRecords, createRecordAt } from "@test/records";
import { MAX_MOUNTED_ROW_COUNT, renderTab } from "@test/renderScreens";
import {
	dragHistoryRow,
	getHistoryRows,
	getTab,
	openTab,
	pressButton,
	swipeHistoryRow,
} from "@test/screenActions";
import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { State } from "react-native-gesture-handler";
import { MAX_RECORD_COUNT } from "@/domain/history/retention";
import { DAY_POLL_INTERVAL_MS } from "./hooks/useCurrentDay";
import { DOUBLE_TAP_INTERVAL_MS } from "./hooks/useDoubleTapGuard";

const records = [
	createRecordAt("2027-01-15T09:41", { serial: "0281012345", note: "Škoda of Müller" }),
	createRecordAt("2027-01-14T16:05", { serial: "0281017946", matchKind: "manual" }),
	createRecordAt("2027-01-02T11:20", { serial: "0281014061" }),
];
const ROW_LABELS = [
	"0 2 8 1 0 1 2 3 4 5, 09:41, EDC16C2-3.11, Exact, Škoda of Müller",
	"0 2 8 1 0 1 7 9 4 6, 16:05, EDC17C46-3.3, Manual",
	"0 2 8 1 0 1 4 0 6 1, 11:20, EDC16U34-3.42, Exact",
];

const getRowLabels = () => getHistoryRows().map((row) => row.props.accessibilityLabel);
const getDayHeadings = () =>
	screen
		.getAllByRole("heading")
		.slice(1)
		.map((heading) => heading.props.children);

function openHistory(options = {}) {
	return renderTab("History", { records, languageTags: ["en-GB"], ...options });
}

describe("the list", () => {
	it("shows the records newest first, under their day", async () => {
		await openHistory();
		expect(getRowLabels()).toEqual(ROW_LABELS);
		expect(getDayHeadings()).toEqual(["Today", "Yesterday", "2 Jan 2027"]);
	});

	it.each([
		[
			"a unit with a note",
			{ note: "Golf" },
			["0 281 012 345", "09:41 · EDC16C2-3.11", "Golf", "Exact"],
		],
		[
			"a removed unit",
			{ serial: "0281010001" },
			["0 281 010 001", "09:41 · Unit no longer in database", "Exact"],
		],
		[
			"an unknown serial",
			{ serial: "0281039774", matchedSerial: null, matchKind: "none" },
			["0 281 039 774", "09:41", "Not found"],
		],
		[
			"a family without a serial",
			{ serialRead: null, matchedSerial: null, matchKind: "family" },
			["No serial read", "09:41 · EDC16C2", "Family only"],
		],
	])("describes %s", async (_description, fields, expectedTexts) => {
		await openHistory({ records: [createRecordAt("2027-01-15T09:41", fields)] });
		expect(getHistoryRows()[0]).toHaveTextContent(expectedTexts.join(""));
	});

	it("opens a record's Result without a write", async () => {
		const { storage } = await openHistory();
		const { writeCount } = storage;
		fireEvent.press(getHistoryRows()[1]);
		expect(await screen.findByText("Scanned Yesterday, 16:05")).toBeOnTheScreen();
		expect(storage.writeCount).toBe(writeCount);
	});

	it("shows a scan that was made after it was first opened", async () => {
		const app = await openHistory();
		openTab("Scan");
		app.showLabel(PETROL_LABEL);
		pressButton("Scan again");
		openTab("History");
		expect(await screen.findByText("0 261 S04 390")).toBeOnTheScreen();
	});

	it("mounts a bounded number of rows for a full history", async () => {
		await openHistory({ records: createNumberedRecords(MAX_RECORD_COUNT) });
		expect(screen.getByText("Job 0")).toBeOnTheScreen();
		expect(getHistoryRows().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
	});

	it("renames Today when midnight passes", async () => {
		const app = await openHistory({ currentTime: new Date("2027-01-15T23:59:55") });
		await app.advanceTime(DAY_POLL_INTERVAL_MS);
		expect(getDayHeadings()).toEqual(["Yesterday", "14 Jan 2027", "2 Jan 2027"]);
	});

	it("renames Today when the app returns on a later day", async () => {
		const app = await openHistory();
		await app.setAppState("background");
		jest.setSystemTime(new Date("2027-01-20T08:00"));
		await app.setAppState("active");
		expect(getDayHeadings()[0]).toBe("15 Jan 2027");
	});
});

describe("search", () => {
	it("keeps only the matching records", async () => {
		const app = await openHistory();
		await app.typeQuery("muller skoda");
		expect(getRowLabels()).toEqual([ROW_LABELS[0]]);
	});

	it("shows No matches until the query is cleared", async () => {
		const app = await openHistory();
		await app.typeQuery("ferrari");
		expect(screen.getByText("No matches")).toBeOnTheScreen();
		pressButton("Clear search");
		expect(getRowLabels()).toEqual(ROW_LABELS);
	});

	it("dismisses the keyboard when a row opens its Result", async () => {
		await openHistory();
		const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
		fireEvent.press(getHistoryRows()[0]);
		expect(dismissKeyboard).toHaveBeenCalled();
	});
});

describe("deleting", () => {
	const deleteByAction = () =>
		fireEvent(getHistoryRows()[1], "accessibilityAction", {
			nativeEvent: { actionName: "delete" },
		});

	function deleteByButton() {
		pressButton("Edit list");
		pressButton("Delete, 0 2 8 1 0 1 7 9 4 6, 16:05");
	}

	it.each([
		["a swipe", () => swipeHistoryRow(1)],
		["the screen reader action", deleteByAction],
		["the button of edit mode", deleteByButton],
	])("removes a record with %s", async (_description, deleteSecondRecord) => {
		await openHistory();
		await deleteSecondRecord();
		expect(getRowLabels()).toEqual([ROW_LABELS[0], ROW_LABELS[2]]);
		expect(screen.getByRole("alert")).toHaveTextContent("Deleted");
	});

	it.each([
		["short", { translationX: -40 }],
		["cancelled", { translationX: -150, state: State.CANCELLED }],
	])("keeps the row usable after a %s swipe", async (_description, lastEvent) => {
		await openHistory();
		await swipeHistoryRow(1, lastEvent);
		fireEvent.press(getHistoryRows()[1]);
		expect(screen.getByText("Scanned Yesterday, 16:05")).toBeOnTheScreen();
	});

	it("ignores a press on a row that is being swiped", async () => {
		const app = await openHistory();
		dragHistoryRow(1);
		await app.advanceTime(0);
		fireEvent.press(getHistoryRows()[1]);
		expect(screen.queryByText("Scanned Yesterday, 16:05")).toBeNull();
	});

	it("restores the only record with Undo, from the empty state", async () => {
		const app = await openHistory({ records: records.slice(0, 1) });
		await swipeHistoryRow(0);
		await app.pressButton("Undo");
		expect(getRowLabels()).toEqual([ROW_LABELS[0]]);
	});

	it("restores the record with Undo", async () => {
		await openHistory();
		await swipeHistoryRow(1);
		pressButton("Undo");
		expect(getRowLabels()).toContain(ROW_LABELS[1]);
	});

	it("keeps the row and offers no Undo when the write fails", async () => {
		const { storage } = await openHistory();
		storage.failsOnWrite = true;
		await swipeHistoryRow(1);
		expect(getRowLabels()).toEqual(ROW_LABELS);
		expect(screen.getByRole("alert")).toHaveTextContent(/Could not save/);
		expect(screen.queryByText("Undo")).toBeNull();
	});

	it.each([
		[2, DOUBLE_TAP_INTERVAL_MS - 1],
		[1, DOUBLE_TAP_INTERVAL_MS],
	])(
		"leaves %i of 3 records after two taps on the top delete button, %i ms apart",
		async (expectedCount, intervalMs) => {
			const app = await openHistory();
			pressButton("Edit list");
			pressButton(/^Delete, .*09:41$/);
			await app.advanceTime(intervalMs);
			pressButton(/^Delete, .*16:05$/);
			expect(getHistoryRows()).toHaveLength(expectedCount);
		},
	);
});

describe("without records", () => {
	it("leads to Scan", async () => {
		await openHistory({ records: [] });
		pressButton("Scan a label");
		expect(getTab("Scan")).toBeSelected();
	});
});

describe("while the history is off", () => {
	const settings = { keepHistory: false };

	it("says so above the existing records", async () => {
		await openHistory({ settings });
		expect(screen.getByText("History is off")).toBeOnTheScreen();
		expect(getRowLabels()).toEqual(ROW_LABELS);
	});

	it.each([0, 3])("offers to turn it on, with %i records", async (recordCount) => {
		await openHistory({ settings, records: records.slice(0, recordCount) });
		pressButton("Turn on");
		expect(screen.queryByText("History is off")).toBeNull();
	});
});
