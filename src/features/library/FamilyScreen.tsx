import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createSection } from "@/components/ui/createSection";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useCatalog } from "@/stores/CatalogContext";
import { FamilySummary } from "./components/FamilySummary";
import { ListScreen } from "./components/ListScreen";
import { UnitRow } from "./components/UnitRow";

export function FamilyScreen({ route }: StaticScreenProps<{ familyId: string }>) {
	const { t } = useTranslation();
	const catalog = useCatalog();
	const family = catalog.familiesById.get(route.params.familyId);
	const units = catalog.unitsByFamilyId.get(route.params.familyId) ?? [];
	return (
		<ListScreen
			header={family && <FamilySummary family={family} />}
			footer={units.length === 0 ? <NoUnits /> : undefined}
			sections={[createSection(t, t("library.sections.units"), units)]}
			getItemKey={(unit) => unit.serial}
			renderItem={(unit) => <UnitRow unit={unit} />}
		/>
	);
}

function NoUnits() {
	const { t } = useTranslation();
	return (
		<View>
			<SectionLabel title={t("library.sections.units")} />
			<RowGroup>
				<Row title={t("library.noUnits")} subtitle={t("library.family.noUnitsDescription")} />
			</RowGroup>
		</View>
	);
}
