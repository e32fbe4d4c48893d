import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { FactGrid } from "@/components/ui/FactGrid";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import type { Source } from "@/domain/catalog/types";
import { formatDate } from "@/i18n/dates";
import { useCatalog } from "@/stores/CatalogContext";
import { DetailScreen } from "./components/DetailScreen";
import { Footnote } from "./components/Footnote";

export function DatabaseDetailsScreen() {
	const { t, i18n } = useTranslation();
	const { meta, families, vehicles, sources } = useCatalog();
	const formatCount = (count: number) => count.toLocaleString(i18n.language);
	return (
		<DetailScreen title={t("settings.database.title")}>
			<Card variant="raised">
				<FactGrid
					facts={[
						{ label: t("settings.database.version"), value: meta.version },
						{ label: t("settings.database.date"), value: formatDate(i18n, parseISO(meta.builtAt)) },
						{ label: t("settings.database.units"), value: formatCount(meta.unitCount) },
						{ label: t("settings.database.families"), value: formatCount(families.length) },
						{ label: t("settings.database.vehicles"), value: formatCount(vehicles.length) },
						{ label: t("settings.database.sources"), value: formatCount(sources.length) },
					]}
				/>
			</Card>
			<Footnote text={t("settings.database.updates")} />
			<Footnote text={t("settings.database.provenance")} />
			<SectionLabel title={t("settings.database.credits")} />
			<RowGroup>
				{sources.map((source) => (
					<SourceRow key={source.id} source={source} />
				))}
			</RowGroup>
		</DetailScreen>
	);
}

/** The URL is text and not a link, because the app opens no network connection. */
function SourceRow({ source: { title, licence, url } }: { source: Source }) {
	const { t } = useTranslation();
	const subtitle = (
		<>
			<Text variant="secondary" color="textSecondary">
				{t("settings.database.licence", { licence })}
			</Text>
			<Text selectable variant="caption" color="textSecondary">
				{url}
			</Text>
		</>
	);
	return <Row title={title} subtitle={subtitle} />;
}
