import { useNavigation } from "@react-navigation/native";
import Car from "lucide-react-native/icons/car";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Cpu from "lucide-react-native/icons/cpu";
import { type ReactElement, use } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/IconTile";
import { joinDetails } from "@/components/ui/joinDetails";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { EcuFamily } from "@/domain/catalog/types";
import { countFamilyUnits } from "@/domain/library/families";
import type { Make, VehicleModel } from "@/domain/library/makes";
import { useCatalog } from "@/stores/CatalogContext";
import { useLayoutClass } from "@/theme/useLayoutClass";
import { SearchContext } from "../SearchContext";
import { HighlightedParts } from "./HighlightedParts";

export function FamilyRow({ family }: { family: EcuFamily }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const catalog = useCatalog();
	return (
		<GroupRow
			tile={<IconTile icon={Cpu} />}
			title={family.id}
			subtitle={joinDetails([
				...family.aliases,
				t(`catalog.fuels.${family.fuel}`),
				family.makes.join(", "),
			])}
			unitCount={countFamilyUnits(catalog, family)}
			onPress={() => navigation.navigate("Family", { familyId: family.id })}
		/>
	);
}

export function MakeRow({ make: { make, models, unitCount } }: { make: Make }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const hasModels = models.length > 0;
	return (
		<GroupRow
			tile={<IconTile letter={make.charAt(0)} />}
			title={make}
			subtitle={
				hasModels ? t("library.modelCount", { count: models.length }) : t("library.unknownModel")
			}
			unitCount={unitCount}
			onPress={() =>
				hasModels
					? navigation.navigate("Make", { make })
					: navigation.navigate("VehicleModel", { make, model: null })
			}
		/>
	);
}

type ModelRowProps = { model: VehicleModel; title: string };

export function ModelRow({ model: { make, model, unitIndexes }, title }: ModelRowProps) {
	const navigation = useNavigation();
	return (
		<GroupRow
			tile={<IconTile icon={Car} />}
			title={title}
			unitCount={unitIndexes.length}
			onPress={() => navigation.navigate("VehicleModel", { make, model })}
		/>
	);
}

export function UnknownModelRow({ make: { make, unitIndexesWithoutModel } }: { make: Make }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<GroupRow
			tile={<IconTile icon={CircleQuestionMark} />}
			title={t("library.unknownModel")}
			subtitle={t("library.unknownModelDescription")}
			unitCount={unitIndexesWithoutModel.length}
			onPress={() => navigation.navigate("VehicleModel", { make, model: null })}
		/>
	);
}

type GroupRowProps = {
	tile: ReactElement;
	title: string;
	subtitle?: string;
	unitCount: number;
	onPress: () => void;
};

/** A row that opens a group of units. */
function GroupRow({ tile, title, subtitle, unitCount, onPress }: GroupRowProps) {
	const { t } = useTranslation();
	const { isLargeText } = useLayoutClass();
	const { highlighter } = use(SearchContext);
	const unitCountLabel = t("library.unitCount", { count: unitCount });
	return (
		<Row
			aria-label={joinDetails([title, unitCountLabel, subtitle], ", ")}
			leading={tile}
			title={
				<Text variant="rowTitle">
					<HighlightedParts parts={highlighter.splitName(title)} />
				</Text>
			}
			subtitle={
				subtitle && (
					<Text variant="secondary" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
						<HighlightedParts parts={highlighter.splitName(subtitle)} />
					</Text>
				)
			}
			detail={
				<Text variant="monoSmall" color="textSecondary">
					{isLargeText ? unitCountLabel : t("library.itemCount", { itemCount: unitCount })}
				</Text>
			}
			onPress={onPress}
		/>
	);
}
