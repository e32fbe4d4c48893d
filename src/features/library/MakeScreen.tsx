import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { createSection } from "@/components/ui/createSection";
import type { ListSection } from "@/components/ui/flattenSections";
import type { Make, VehicleModel } from "@/domain/library/makes";
import { ModelRow, UnknownModelRow } from "./components/GroupRows";
import { ListScreen } from "./components/ListScreen";
import { ListTitle } from "./components/ListTitle";
import { useMake } from "./hooks/useMake";

export function MakeScreen({ route }: StaticScreenProps<{ make: string }>) {
	const { t } = useTranslation();
	const make = useMake(route.params.make);
	const sections: ListSection<VehicleModel | Make>[] = [
		createSection(t, t("library.sections.models"), make.models),
		{
			key: "otherUnits",
			title: t("library.otherUnits"),
			items: make.unitIndexesWithoutModel.length > 0 ? [make] : [],
		},
	];
	return (
		<ListScreen
			header={
				<ListTitle title={make.make} subtitle={t("library.unitCount", { count: make.unitCount })} />
			}
			sections={sections}
			renderItem={renderItem}
		/>
	);
}

function renderItem(item: VehicleModel | Make) {
	if ("models" in item) return <UnknownModelRow make={item} />;
	return <ModelRow model={item} title={item.model} />;
}
