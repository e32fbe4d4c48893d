import { renderApp } from "@test/renderApp";
import { dismissSheet, getSerialInput, pressButton, submitSerial } from "@test/screenActions";
import { fireEvent, screen } from "@testing-library/react-native";

async function lookUpSerial(text) {
	await renderApp();
	pressButton("Type serial");
	submitSerial(text);
}

it.each([
	["0.281.012.345", "0 281 012 345"],
	["0\u00A0281\u00A0012\u00A0345", "0 281 012 345"],
	["0261s04390", "0 261 S04 390"],
	["0261504390", "0 261 S04 390"],
])("opens %s as a Manual result", async (text, formattedSerial) => {
	await lookUpSerial(text);
	expect(screen.getByText(formattedSerial)).toBeOnTheScreen();
	expect(screen.getByText("Manual")).toBeOnTheScreen();
});

it.each([
	["", "Type the 10 digits of the serial."],
	["03G906021AB", "“G” is not part of a serial. Type only its 10 digits."],
	["0 281 012 34?", "Replace each “?” with the digit on the label."],
])("names the cause of the error in '%s' and keeps the text", async (text, message) => {
	await lookUpSerial(text);
	expect(screen.getByRole("alert")).toHaveTextContent(message);
	expect(getSerialInput()).toHaveDisplayValue(text);
});

it("hides the error when typing continues", async () => {
	await lookUpSerial("0281");
	fireEvent.changeText(getSerialInput(), "0 2810");
	expect(screen.queryByRole("alert")).toBeNull();
});

it("offers the units of an OEM number on file", async () => {
	await lookUpSerial("96 626 334 80");
	expect(screen.getByText(/This is an OEM number/)).toBeOnTheScreen();
	expect(screen.getAllByRole("button", { name: "OEM match" })).toHaveLength(2);
});

it("says where the serial is for ten digits without an ECU prefix", async () => {
	await lookUpSerial("1037360088");
	expect(screen.getByText("Not found")).toBeOnTheScreen();
	expect(screen.getByText(/Look near the Bosch name/)).toBeOnTheScreen();
});

it("keeps the text when the sheet is closed before a lookup", async () => {
	await lookUpSerial("0281012");
	dismissSheet(getSerialInput());
	pressButton("Type serial");
	expect(getSerialInput()).toHaveDisplayValue("0 281 012");
});
