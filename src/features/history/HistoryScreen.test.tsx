import { PETROL_LABEL } from "@test/labels";
import { createNumberedRecords, createRecord } from "@test/records";
import { renderApp } from "@test/renderApp";
import {
	dragHistoryRow,
	getHistoryRows,
	getTab,
	openTab,
	pressButton,
	swipeHistoryRow,
} from "@test/screenActions";
import { fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { SEARCH_DEBOUNCE_MS } from "@/components/ui/SearchField";
import { MAX_RECORD_COUNT } from "@/domain/history/retention";
import { DAY_POLL_INTERVAL_MS } from "./hooks/useCurrentDay";

const MAX_MOUNTED_ROW_COUNT = 40;

const createRecordAt = (localTime, fields) =>
	createRecord({ createdAt: new Date(localTime).toISOString(), ...fields });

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

async function openHistory(options = {}) {
	const app = await renderApp({ records, languageTags: ["en-GB"], ...options });
	openTab("History");
	await app.advanceTime(100);
	return app;
}

async function typeQuery(app, query) {
	fireEvent.changeText(screen.getByLabelText("Search scans"), query);
	await app.advanceTime(SEARCH_DEBOUNCE_MS);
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
		await typeQuery(await openHistory(), "muller skoda");
		expect(getRowLabels()).toEqual([ROW_LABELS[0]]);
	});

	it("shows No matches until the query is cleared", async () => {
		await typeQuery(await openHistory(), "ferrari");
		expect(screen.getByText("No matches")).toBeOnTheScreen();
		pressButton("Clear search");
		expect(getRowLabels()).toEqual(ROW_LABELS);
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
});

describe("Clear all", () => {
	it("names the record count, and deletes nothing on Cancel", async () => {
		await openHistory();
		pressButton("Clear all");
		expect(screen.getByText(/deletes all 3 scans/)).toBeOnTheScreen();
		pressButton("Cancel");
		expect(getRowLabels()).toEqual(ROW_LABELS);
	});

	it("leaves the empty state and withdraws a pending Undo", async () => {
		await openHistory();
		await swipeHistoryRow(0);
		pressButton("Clear all");
		pressButton("Delete all scans");
		expect(screen.getByText("Scans you make appear here")).toBeOnTheScreen();
		expect(screen.queryByText("Undo")).toBeNull();
	});

	it("reports a failed write instead of success", async () => {
		const { storage } = await openHistory();
		storage.failsOnWrite = true;
		pressButton("Clear all");
		pressButton("Delete all scans");
		expect(screen.getByRole("alert")).toHaveTextContent(/Could not save/);
		expect(getRowLabels()).toEqual(ROW_LABELS);
	});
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
