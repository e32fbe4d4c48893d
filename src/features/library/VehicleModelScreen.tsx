import type { StaticScreenProps } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createSection } from "@/components/ui/createSection";
import { joinDetails } from "@/components/ui/joinDetails";
import { type GenerationUnit, listGenerations } from "@/domain/library/generations";
import { listModelUnitIndexes } from "@/domain/library/makes";
import { useCatalog } from "@/stores/CatalogContext";
import { ListScreen } from "./components/ListScreen";
import { ListTitle } from "./components/ListTitle";
import { UnitRow } from "./components/UnitRow";
import { useMake } from "./hooks/useMake";

type VehicleModelParams = { make: string; model: string | null };

export function VehicleModelScreen({ route }: StaticScreenProps<VehicleModelParams>) {
	const { t } = useTranslation();
	const catalog = useCatalog();
	const { model } = route.params;
	const make = useMake(route.params.make);
	const generations = useMemo(() => listGenerations(catalog, make, model), [catalog, make, model]);
	const subtitle = joinDetails([
		model === null ? t("library.unknownModel") : make.make,
		t("library.unitCount", { count: listModelUnitIndexes(make, model).length }),
	]);

	function getSectionTitle(generation: string | null): string {
		if (generation !== null) return joinDetails([model, generation]);
		return t(generations.length > 1 ? "library.unknownGeneration" : "library.sections.units");
	}

	return (
		<ListScreen
			header={<ListTitle title={model ?? make.make} subtitle={subtitle} />}
			sections={generations.map(({ generation, units }) =>
				createSection(t, getSectionTitle(generation), units),
			)}
			getItemKey={({ unit }) => unit.serial}
			renderItem={renderUnit}
		/>
	);
}

function renderUnit({ unit, engines }: GenerationUnit) {
	return <UnitRow unit={unit} subtitle={joinDetails([unit.familyId, engines.join(", ")])} />;
}
