import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createSection } from "@/components/ui/createSection";
import { GroupedList } from "@/components/ui/GroupedList";
import type { EcuFamily, EcuUnit } from "@/domain/catalog/types";
import { listFamiliesByUnitCount } from "@/domain/library/families";
import { useCatalog } from "@/stores/CatalogContext";
import { spacing } from "@/theme/layout";
import { ChipGroup } from "./ChipGroup";
import { FamilyRow } from "./GroupRows";
import { UnitRow } from "./UnitRow";

const LIST_NAMES = ["families", "units"] as const;

/** The ECU segment without a query: all families or all units. It needs no search index. */
export function EcuBrowser() {
	const { t } = useTranslation();
	const catalog = useCatalog();
	const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>("families");
	const families = useMemo(() => listFamiliesByUnitCount(catalog), [catalog]);
	const items = listName === "families" ? families : catalog.units;
	const header = (
		<View style={styles.header}>
			<ChipGroup
				label={t("library.segments.ecu")}
				values={LIST_NAMES}
				getLabel={(name) => t(`library.sections.${name}`)}
				selectedValue={listName}
				onSelect={setListName}
			/>
		</View>
	);
	return (
		<GroupedList
			resetKey={listName}
			header={header}
			sections={[createSection<EcuFamily | EcuUnit>(t, t(`library.sortOrders.${listName}`), items)]}
			renderItem={renderItem}
		/>
	);
}

function renderItem(item: EcuFamily | EcuUnit) {
	return "serial" in item ? <UnitRow unit={item} /> : <FamilyRow family={item} />;
}

const styles = StyleSheet.create({
	header: { paddingTop: spacing.sm },
});
