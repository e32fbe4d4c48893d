import fc from "fast-check";
import { createHighlighter } from "./highlight";
import { parseQuery } from "./parseQuery";

function formatParts(parts) {
	return parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("");
}

const removeBrackets = (text) => text.replace(/[[\]]/g, "");

it.each([
	["edc17 c4", "[EDC17C4]6"],
	["edc15p+", "[EDC15P+]"],
	["med17 5 5", "[MED17.5.5]"],
	["tdi skoda 1,9", "[Škoda] Octavia [1.9] [TDI]"],
	["citroen", "[Citroën] C4"],
	["2.0", "Peugeot 206 [2.0] HDi"],
	["c class", "EDC16C2 · [C-Class] CDI"],
	["320 d bmw", "[BMW] E46 [320d]"],
	["olf", "Golf"],
	["", "Golf"],
])("marks '%s' in a name as '%s'", (queryText, expected) => {
	const { splitName } = createHighlighter(parseQuery(queryText));
	expect(formatParts(splitName(removeBrackets(expected)))).toBe(expected);
});

it.each([
	["12345", "0 281 0[12 345]"],
	["0261504", "[0 261 S04] 390"],
	["golf 03g 906", "[03G906]021AB"],
	["1.9", "0 281 019 877"],
])("marks '%s' in a number as '%s'", (queryText, expected) => {
	const { splitNumber } = createHighlighter(parseQuery(queryText));
	expect(formatParts(splitNumber(removeBrackets(expected)))).toBe(expected);
});

it("preserves the text for any query", () => {
	const texts = fc.oneof(fc.string({ unit: "binary" }), fc.string());
	fc.assert(
		fc.property(texts, texts, (queryText, otherText) => {
			const text = otherText + queryText;
			const parts = createHighlighter(parseQuery(queryText)).splitName(text);
			expect(parts.map((part) => part.text).join("")).toBe(text);
		}),
		{ seed: 1, numRuns: 1000 },
	);
});
