import { flattenSections } from "./flattenSections";

const sections = [
	{ key: "first", title: "First", items: ["a", "b"] },
	{ key: "empty", title: "Empty", items: [] },
	{ key: "last", title: "Last", items: ["a", "c"] },
];

function listEntryKeys(maxItemCount) {
	return flattenSections(sections, maxItemCount, String).map((entry) => entry.key);
}

it("lists the heading and the items of each section that has items", () => {
	expect(listEntryKeys(10)).toEqual(["first", "first/a", "first/b", "last", "last/a", "last/c"]);
});

it("applies maxItemCount across sections", () => {
	expect(listEntryKeys(3)).toEqual(["first", "first/a", "first/b", "last", "last/a"]);
});

it("does not mark an item as last when maxItemCount truncates its section", () => {
	expect(flattenSections(sections, 1, String).at(-1)).toMatchObject({
		isFirst: true,
		isLast: false,
	});
});

it("gives the item at an index the same key in any section, without getItemKey", () => {
	const getFirstItemKey = (section) => flattenSections([section], 1).at(-1).key;
	expect(getFirstItemKey(sections[0])).toBe(getFirstItemKey(sections[2]));
});
