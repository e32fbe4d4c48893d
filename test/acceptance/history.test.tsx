import { fireEvent, screen } from "@testing-library/react-native";
import { EXACT_LABEL, FAMILY_ONLY_LABEL, PETROL_LABEL } from "../labels";
import { renderApp } from "../renderApp";
import {
	getHistoryRows,
	openTab,
	pressButton,
	swipeHistoryRow,
	toggleSwitch,
} from "../screenActions";

function scanLabel(app, label) {
	openTab("Scan");
	app.showLabel(label);
	pressButton("Scan again");
}

async function openHistory(app) {
	openTab("History");
	await app.advanceTime(100);
}

async function renderHistoryOfTwoScans() {
	const app = await renderApp();
	scanLabel(app, EXACT_LABEL);
	scanLabel(app, PETROL_LABEL);
	await openHistory(app);
	return app;
}

function getListedSerials() {
	return getHistoryRows().map((row) =>
		row.props.accessibilityLabel.split(",")[0].replaceAll(" ", ""),
	);
}

it("6. lists two scans newest first", async () => {
	await renderHistoryOfTwoScans();
	expect(getListedSerials()).toEqual(["0261S04390", "0281012345"]);
});

it("6. reopens the Result of a tapped entry", async () => {
	await renderHistoryOfTwoScans();
	fireEvent.press(getHistoryRows()[1]);
	expect(screen.getByRole("heading", { name: "0 281 012 345" })).toBeOnTheScreen();
});

it("7. deletes a swiped entry, also across a restart", async () => {
	const app = await renderHistoryOfTwoScans();
	await swipeHistoryRow(0);
	expect(getListedSerials()).toEqual(["0281012345"]);

	await app.restart();
	await openHistory(app);
	expect(getListedSerials()).toEqual(["0281012345"]);
});

it("7. shows the empty state after a confirmed Clear all", async () => {
	await renderHistoryOfTwoScans();
	pressButton("Clear all");
	pressButton("Delete all scans");
	expect(screen.getByText("Scans you make appear here")).toBeOnTheScreen();
});

it("8. leaves the history unchanged while Keep history is off", async () => {
	const app = await renderHistoryOfTwoScans();
	openTab("Settings");
	toggleSwitch("Keep history");
	scanLabel(app, FAMILY_ONLY_LABEL);
	await openHistory(app);
	expect(getListedSerials()).toEqual(["0261S04390", "0281012345"]);
});
