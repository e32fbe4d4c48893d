import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GroupedList } from "@/components/ui/GroupedList";
import { NavigationBar } from "@/components/ui/NavigationBar";
import { Screen } from "@/components/ui/Screen";

/** A stacked screen of the Library: a back button above one list. */
export function ListScreen<Item>(listProps: ComponentProps<typeof GroupedList<Item>>) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	return (
		<Screen>
			<NavigationBar label={t("common.tabs.library")} />
			<GroupedList bottomInset={insets.bottom} {...listProps} />
		</Screen>
	);
}
