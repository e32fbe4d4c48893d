import { EXACT_LABEL, NEAR_MISS_LABEL } from "@test/labels";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { Text } from "@/components/ui/Text";

// Wraps the real component, to record each render.
jest.mock("@/components/ui/Text", () => ({
	Text: jest.fn(jest.requireActual("@/components/ui/Text").Text),
}));

async function renderSplitVote() {
	const app = await renderApp();
	app.emitFrame({ texts: EXACT_LABEL });
	app.emitFrame({ texts: NEAR_MISS_LABEL });
}

it("marks a digit on which the frames disagree", async () => {
	await renderSplitVote();
	expect(screen.getByLabelText(/^0 2 8 1 0 1 2 [38] 4 5, digit 8 is uncertain$/)).toBeOnTheScreen();
});

it("shows the mean vote share as the confidence", async () => {
	await renderSplitVote();
	expect(screen.getByRole("progressbar", { name: "Confidence" })).toHaveAccessibilityValue({
		now: 95,
	});
});

it("names the family once it is read", async () => {
	const app = await renderApp();
	app.showLabel(["BOSCH", "DIESEL EDC17C46"], { frameCount: 4 });
	expect(screen.getByText("EDC17C46")).toBeOnTheScreen();
});

it("is all that a camera frame re-renders", async () => {
	const app = await renderApp();
	app.emitFrame({ texts: EXACT_LABEL });
	const previewProps = app.getPreviewProps();
	Text.mockClear();

	app.emitFrame({ texts: NEAR_MISS_LABEL });

	const renderedText = Text.mock.calls.map(([props]) => props.children).join("");
	expect(renderedText).toMatch(/^Reading0281012[38]4595%$/);
	expect(app.getPreviewProps()).toBe(previewProps);
});
