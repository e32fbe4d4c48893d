import { screen } from "@testing-library/react-native";
import { readStoredRecords } from "../readStoredRecords";
import { renderApp } from "../renderApp";
import { pressButton, submitSerial } from "../screenActions";

it("9. explains a denied camera, and opens a typed serial as Manual", async () => {
	await renderApp({ permission: "undetermined", permissionAnswer: "blocked" });
	pressButton("Continue");
	expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();

	submitSerial("0281012345");
	expect(screen.getByText("0 281 012 345")).toBeOnTheScreen();
	expect(screen.getByText("Manual")).toBeOnTheScreen();
});

it("11. rejects 12345 inline, without a lookup", async () => {
	const app = await renderApp();
	pressButton("Type serial");
	submitSerial("12345");

	expect(screen.getByRole("alert")).toHaveTextContent("A serial has 10 digits. You typed 5.");
	expect(readStoredRecords(app.storage)).toEqual([]);
});
