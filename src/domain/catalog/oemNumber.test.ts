import { normalizeOemNumber } from "./oemNumber";

it.each([
	["03g 906 021 ab", "03G906021AB"],
	["944.618.111.00", "94461811100"],
	["3M51-12A650-NB", "3M5112A650NB"],
	["96\u00a0626\u00a0334\u00a080", "9662633480"],
])("normalizes %s to %s", (text, expected) => {
	expect(normalizeOemNumber(text)).toBe(expected);
});
