import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { radii, SCREEN_MARGIN, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { Divider } from "./Divider";
import { flattenSections, type ListEntry, type ListSection } from "./flattenSections";
import { SectionLabel } from "./SectionLabel";
import { useKeyboardHeight } from "./useKeyboardHeight";

/** LegendList does work for each entry on each data change, so it receives them in pages. */
const PAGE_ITEM_COUNT = 100;
/** LegendList sizes its pool of containers from this, so it is a low estimate. */
const ESTIMATED_ROW_HEIGHT_POINTS = 52;
/** Scrolling closes the keyboard, and the first tap on a row presses that row. */
const OPEN_KEYBOARD_PROPS = {
	keyboardDismissMode: "on-drag",
	keyboardShouldPersistTaps: "handled",
} as const;

type GroupedListProps<Item> = {
	sections: readonly ListSection<Item>[];
	/** Defaults to the index, so that new items re-render the rows instead of mounting new ones. */
	getItemKey?: (item: Item) => string;
	renderItem: (item: Item) => ReactElement;
	/** A change of this value, such as a new query, returns the list to its top. */
	resetKey?: string;
	/** Scrolls with the list. */
	header?: ReactElement;
	footer?: ReactElement;
	/** Extra space after the last row, such as the home bar. The keyboard is handled. */
	bottomInset?: number;
};

/** A virtualized list that draws each section as a card. */
export function GroupedList<Item>({
	sections,
	getItemKey,
	renderItem,
	resetKey,
	header,
	footer,
	bottomInset = 0,
}: GroupedListProps<Item>) {
	const styles = useThemedStyles(themedStyles);
	const keyboardHeight = useKeyboardHeight();
	const [maxItemCount, setMaxItemCount] = useState(PAGE_ITEM_COUNT);
	const entries = useMemo(
		() => flattenSections(sections, maxItemCount, getItemKey),
		[sections, maxItemCount, getItemKey],
	);

	const listRef = useRef<LegendListRef>(null);
	useEffect(() => {
		if (resetKey === undefined) return;
		listRef.current?.scrollToOffset({ offset: 0, animated: false });
		setMaxItemCount(PAGE_ITEM_COUNT);
	}, [resetKey]);

	function appendPage() {
		const itemCount = sections.reduce((sum, section) => sum + section.items.length, 0);
		if (maxItemCount < itemCount) setMaxItemCount(maxItemCount + PAGE_ITEM_COUNT);
	}

	function renderEntry({ item: entry }: { item: ListEntry<Item> }) {
		if (entry.type === "heading") return <SectionLabel title={entry.title} detail={entry.detail} />;
		return (
			<CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
				{renderItem(entry.item)}
			</CardSegment>
		);
	}

	return (
		<LegendList
			ref={listRef}
			data={entries}
			extraData={renderItem}
			renderItem={renderEntry}
			keyExtractor={(entry) => entry.key}
			getItemType={(entry) => entry.type}
			estimatedItemSize={ESTIMATED_ROW_HEIGHT_POINTS}
			drawDistance={2 * ESTIMATED_ROW_HEIGHT_POINTS}
			recycleItems={false}
			onEndReached={appendPage}
			onEndReachedThreshold={3}
			ListHeaderComponent={header}
			ListFooterComponent={footer}
			{...(keyboardHeight > 0 && OPEN_KEYBOARD_PROPS)}
			style={styles.list}
			contentContainerStyle={{
				paddingLeft: SCREEN_MARGIN,
				paddingRight: SCREEN_MARGIN,
				paddingBottom: spacing.xl + Math.max(bottomInset, keyboardHeight),
			}}
		/>
	);
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactElement };

/** One row's part of the card outline. */
function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
			{!isFirst && <Divider isInset />}
			{children}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	list: { flex: 1 },
	segment: {
		overflow: "hidden",
		borderLeftWidth: 1,
		borderRightWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	firstSegment: {
		borderTopWidth: 1,
		borderTopLeftRadius: radii.card,
		borderTopRightRadius: radii.card,
	},
	lastSegment: {
		borderBottomWidth: 1,
		borderBottomLeftRadius: radii.card,
		borderBottomRightRadius: radii.card,
	},
}));
