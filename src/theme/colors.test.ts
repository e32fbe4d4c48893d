import { darkColors, lightColors, toneColors } from "./colors";

const WCAG_AA_CONTRAST_RATIO = 4.5;
const SURFACES = ["background", "surface", "surfaceMuted", "surfaceInset"];

const TEXT_AND_BACKGROUND_PAIRS = [
	...["textPrimary", "textSecondary", "primaryText"].flatMap((text) =>
		SURFACES.map((surface) => [text, surface]),
	),
	...Object.values(toneColors).map(({ text, background }) => [text, background]),
	["errorText", "background"],
	["successText", "surface"],
	["textOnFill", "primary"],
	["textOnFill", "error"],
	["textInverse", "surfaceInverse"],
	["primaryTextInverse", "surfaceInverse"],
	["cameraButtonText", "cameraButton"],
];

function computeRelativeLuminance(hexColor) {
	const [red, green, blue] = [1, 3, 5].map((offset) => {
		const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
	const luminances = [firstColor, secondColor].map(computeRelativeLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
	["light", lightColors],
	["dark", darkColors],
])("%s theme", (_colorScheme, colors) => {
	it.each(TEXT_AND_BACKGROUND_PAIRS)("has AA contrast for %s on %s", (text, background) => {
		expect(computeContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
			WCAG_AA_CONTRAST_RATIO,
		);
	});
});
