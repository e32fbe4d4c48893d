import type { TFunction } from "i18next";
import Wrench from "lucide-react-native/icons/wrench";
import { use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import { createSection } from "@/components/ui/createSection";
import { GroupedList } from "@/components/ui/GroupedList";
import { joinDetails } from "@/components/ui/joinDetails";
import { useKeyboardHeight } from "@/components/ui/useKeyboardHeight";
import { getSupportState } from "@/domain/catalog/toolSupport";
import type { EcuUnit } from "@/domain/catalog/types";
import { listSupportedUnits, type SupportedUnits } from "@/domain/library/supportedUnits";
import type { SearchIndex } from "@/domain/search/searchIndex";
import { searchSupportedUnits } from "@/domain/search/searchLibrary";
import { useCatalog } from "@/stores/CatalogContext";
import { useLayoutClass } from "@/theme/useLayoutClass";
import { useIsCompactHeight } from "../hooks/useIsCompactHeight";
import { SearchContext } from "../SearchContext";
import { EmptyResults, NoMatches } from "./EmptyResults";
import { SearchIndexStatus } from "./SearchIndexStatus";
import { ToolPicker, type ToolPickerProps } from "./ToolPicker";
import { UnitRow } from "./UnitRow";

type ToolResultsProps = ToolPickerProps & { index: SearchIndex | null };

/** The Tool segment. Only a search waits for `index`. */
export function ToolResults({ index, selection, onSelect }: ToolResultsProps) {
	const { t } = useTranslation();
	const catalog = useCatalog();
	const keyboardHeight = useKeyboardHeight();
	const { isLargeText } = useLayoutClass();
	const isPickerHidden = useIsCompactHeight() && keyboardHeight > 0;
	const { queryText, hasTerms } = use(SearchContext);
	const { tool, mode } = selection;
	const labels = { tool: t(`catalog.tools.${tool}`), mode: t(`catalog.modes.${mode}`) };
	const supported = useMemo(() => listSupportedUnits(catalog, tool, mode), [catalog, tool, mode]);
	const units = useMemo(() => {
		if (!hasTerms) return supported.units;
		return index && searchSupportedUnits(index, supported, queryText);
	}, [index, supported, queryText, hasTerms]);
	const header = isPickerHidden ? undefined : (
		<ToolPicker selection={selection} onSelect={onSelect} />
	);

	function renderUnit(unit: EcuUnit) {
		const isLikely = getSupportState(catalog, unit, tool, mode) === "likely";
		const badge = isLikely && <Badge tone="neutral" label={t("catalog.supportStates.likely")} />;
		return <UnitRow unit={unit} badge={badge} />;
	}

	if (supported.units.length === 0) {
		return (
			<EmptyResults
				icon={Wrench}
				title={t("library.noUnits")}
				description={explainMissingUnits(t, supported, labels)}
				header={header}
			/>
		);
	}
	if (units === null) return <SearchIndexStatus />;
	if (units.length === 0) return <NoMatches segment="tool" header={header} />;
	const section = createSection(t, joinDetails([labels.tool, labels.mode]), units);
	const detail = isLargeText ? section.detail : t("library.unitCount", { count: units.length });
	return (
		<GroupedList
			resetKey={queryText}
			header={header}
			sections={[{ ...section, detail }]}
			renderItem={renderUnit}
		/>
	);
}

/** Distinguishes what the sources rule out from what they do not cover. */
function explainMissingUnits(
	t: TFunction,
	{ unknownCount, unsupportedCount }: SupportedUnits,
	labels: { tool: string; mode: string },
): string {
	if (unsupportedCount === 0) return t("library.tool.noUnitsUnknown", labels);
	if (unknownCount === 0) return t("library.tool.noUnitsUnsupported", labels);
	const unsupportedUnits = t("library.unitCount", { count: unsupportedCount });
	return t("library.tool.noUnitsMixed", { ...labels, unsupportedUnits });
}
