import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { MAX_EXPOSURE_EV } from "@/domain/scan/camera";

const SWIPE_ANIMATION_MS = 300;

export function pressButton(name: string | RegExp) {
	fireEvent.press(screen.getByRole("button", { name }));
}

/** Jest runs as iOS, where a tab has the role "button". */
export function getTab(name: string) {
	return screen.getByRole("button", { name });
}

export function openTab(name: string) {
	fireEvent.press(getTab(name));
}

export function selectOption(name: string | RegExp) {
	fireEvent.press(screen.getByRole("radio", { name }));
}

export function toggleSwitch(name: string | RegExp) {
	fireEvent.press(screen.getByRole("switch", { name }));
}

export function setExposure(exposureEv: number) {
	fireEvent(screen.getByLabelText("Exposure"), "valueChange", exposureEv + MAX_EXPOSURE_EV);
}

export function typeQuery(text: string) {
	fireEvent.changeText(screen.getByRole("searchbox"), text);
}

/** Acts as a drag down, or a tap on the backdrop, of the sheet that contains `element`. */
export function dismissSheet(element) {
	fireEvent(element, "close");
}

/** Returns the serials of the mounted unit rows. */
export function listUnitSerials() {
	return screen
		.queryAllByLabelText(/^0 2 /)
		.map((text) => text.props["aria-label"].replaceAll(" ", ""));
}

export function getSerialInput() {
	return screen.getByPlaceholderText("0 281 …");
}

/** Types into the visible serial form and submits it. */
export function submitSerial(text: string) {
	fireEvent.changeText(getSerialInput(), text);
	pressButton("Look up");
}

/** Returns the rows of History, whose labels start with a serial and a time. */
export function getHistoryRows() {
	return screen.queryAllByLabelText(/^(0|No serial).*, \d+:\d\d/);
}

/** Sends the events of a pan gesture to a row. By default it is long enough to delete the row. */
export function dragHistoryRow(index: number, lastEvent = { translationX: -150 }) {
	let element = getHistoryRows()[index];
	while (!element.props.gesture) element = element.parent;
	fireGestureHandler(element.props.gesture, [
		{ state: State.BEGAN },
		{ state: State.ACTIVE },
		{ state: State.END, ...lastEvent },
	]);
}

/** As `dragHistoryRow`, and waits for the animation that follows. */
export async function swipeHistoryRow(index: number, lastEvent?) {
	dragHistoryRow(index, lastEvent);
	await act(() => jest.advanceTimersByTimeAsync(SWIPE_ANIMATION_MS));
}
