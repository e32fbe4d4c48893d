import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Cable from "lucide-react-native/icons/cable";
import Car from "lucide-react-native/icons/car";
import CircuitBoard from "lucide-react-native/icons/circuit-board";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SupportCell } from "@/components/catalog/SupportCell";
import type { ToolSupportTarget } from "@/components/catalog/ToolsGrid";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { resolveToolSupport } from "@/domain/catalog/toolSupport";
import { CONNECTION_MODES, SUPPORT_STATES, type ToolSupport } from "@/domain/catalog/types";
import { useCatalog } from "@/stores/CatalogContext";
import { spacing } from "@/theme/layout";

const MODE_ICONS = { obd: Car, bench: Cable, boot: CircuitBoard };

export function ToolSourcesSheet({ route }: StaticScreenProps<ToolSupportTarget>) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const catalog = useCatalog();
	return (
		<Sheet title={t("catalog.sourcesAndModes")} description={t("result.sources.description")}>
			<View>
				<SectionLabel title={t("result.sources.modesHeading")} />
				<RowGroup>
					{CONNECTION_MODES.map((mode) => (
						<Row
							key={mode}
							leading={<IconTile icon={MODE_ICONS[mode]} />}
							title={t(`catalog.modes.${mode}`)}
							subtitle={t(`result.sources.modes.${mode}`)}
						/>
					))}
				</RowGroup>
				<SectionLabel title={t("result.sources.sourcesHeading")} />
				<RowGroup>
					{resolveToolSupport(catalog, route.params).map((support) => (
						<ToolSourceRow key={support.tool} support={support} />
					))}
				</RowGroup>
				<SectionLabel title={t("result.sources.statesHeading")} />
				<RowGroup>
					{SUPPORT_STATES.map((state) => (
						<Row
							key={state}
							title={<Text variant="bodySmall">{t(`result.sources.states.${state}`)}</Text>}
							detail={<SupportCell state={state} style={styles.cell} />}
						/>
					))}
				</RowGroup>
			</View>
			<Button variant="secondary" label={t("common.done")} onPress={() => navigation.goBack()} />
		</Sheet>
	);
}

function ToolSourceRow({ support: { tool, evidenceType, sources } }: { support: ToolSupport }) {
	const { t } = useTranslation();
	const subtitle = (
		<>
			<Text variant="secondary">{t(`result.sources.evidenceTypes.${evidenceType ?? "none"}`)}</Text>
			{sources.map(({ id, title }) => (
				<Text key={id} variant="secondary" color="textSecondary">
					{title}
				</Text>
			))}
		</>
	);
	return <Row title={t(`catalog.tools.${tool}`)} subtitle={subtitle} />;
}

const styles = StyleSheet.create({
	cell: { minWidth: 84, paddingHorizontal: spacing.sm, marginVertical: spacing.sm },
});
