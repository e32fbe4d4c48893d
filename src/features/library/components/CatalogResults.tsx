import { use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createSection } from "@/components/ui/createSection";
import { GroupedList } from "@/components/ui/GroupedList";
import type { SearchIndex } from "@/domain/search/searchIndex";
import { searchEcus, searchVehicles, type VehicleResults } from "@/domain/search/searchLibrary";
import { SearchContext } from "../SearchContext";
import { EcuBrowser } from "./EcuBrowser";
import { NoMatches } from "./EmptyResults";
import { FamilyRow, MakeRow, ModelRow } from "./GroupRows";
import { SearchIndexStatus } from "./SearchIndexStatus";
import { UnitRow } from "./UnitRow";

const SECTION_KEYS = ["makes", "models", "families", "units"] as const;

type Results = Partial<VehicleResults>;
type ResultItem = VehicleResults[keyof VehicleResults][number];
type CatalogResultsProps = { index: SearchIndex | null; segment: "ecu" | "vehicle" };

/** The list of the ECU or the Vehicle segment. */
export function CatalogResults({ index, segment }: CatalogResultsProps) {
	const { t } = useTranslation();
	const { queryText, hasTerms } = use(SearchContext);
	const results = useMemo((): Results | null => {
		if (index === null) return null;
		return segment === "ecu" ? searchEcus(index, queryText) : searchVehicles(index, queryText);
	}, [index, segment, queryText]);

	if (segment === "ecu" && !hasTerms) return <EcuBrowser />;
	if (results === null) return <SearchIndexStatus />;
	const sections = SECTION_KEYS.map((key) =>
		createSection<ResultItem>(t, t(`library.sections.${key}`), results[key] ?? []),
	);
	if (sections.every(({ items }) => items.length === 0)) return <NoMatches segment={segment} />;
	return <GroupedList resetKey={queryText} sections={sections} renderItem={renderItem} />;
}

function renderItem(item: ResultItem) {
	if ("serial" in item) return <UnitRow unit={item} />;
	if ("series" in item) return <FamilyRow family={item} />;
	if ("models" in item) return <MakeRow make={item} />;
	return <ModelRow model={item} title={`${item.make} ${item.model}`} />;
}
