export type ListSection<Item> = {
	key: string;
	title: string;
	/** Right-aligned in the heading, such as a count. */
	detail?: string;
	items: readonly Item[];
};

export type ListEntry<Item> =
	| { type: "heading"; key: string; title: string; detail?: string }
	| { type: "item"; key: string; item: Item; isFirst: boolean; isLast: boolean };

/**
 * Returns the headings and the first `maxItemCount` items. Empty sections are omitted. Without
 * `getItemKey`, an item's key is its index in the result, whichever section it is in.
 */
export function flattenSections<Item>(
	sections: readonly ListSection<Item>[],
	maxItemCount: number,
	getItemKey?: (item: Item) => string,
): ListEntry<Item>[] {
	const entries: ListEntry<Item>[] = [];
	let remainingItemCount = maxItemCount;
	for (const { key, title, detail, items } of sections) {
		const includedItems = items.slice(0, remainingItemCount);
		if (includedItems.length === 0) continue;
		remainingItemCount -= includedItems.length;
		entries.push({ type: "heading", key, title, detail });
		includedItems.forEach((item, index) => {
			entries.push({
				type: "item",
				key: getItemKey ? `${key}/${getItemKey(item)}` : `index/${entries.length}`,
				item,
				isFirst: index === 0,
				isLast: index === items.length - 1,
			});
		});
		if (remainingItemCount === 0) break;
	}
	return entries;
}
