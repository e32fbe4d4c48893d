import type { TFunction } from "i18next";
import type { ListSection } from "./flattenSections";

/** Creates a section whose heading shows its item count. `title` must be unique in its list. */
export function createSection<Item>(
	t: TFunction,
	title: string,
	items: readonly Item[],
): ListSection<Item> {
	return { key: title, title, detail: t("library.itemCount", { itemCount: items.length }), items };
}
