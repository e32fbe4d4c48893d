import type { TFunction } from "i18next";
import type { Fact } from "@/components/ui/FactGrid";
import { type EcuFamily, type EcuUnit, MANUFACTURER } from "@/domain/catalog/types";
import type { RecordTarget } from "@/domain/history/resolveRecord";

/** Returns the labelled values of the unit card. */
export function listFacts(
	t: TFunction,
	target: RecordTarget,
	onFamilyPress?: (familyId: string) => void,
): Fact[] {
	if (!("family" in target)) return [];
	const { family } = target;
	const typeFact = { label: t("catalog.fields.type"), value: t(`catalog.fuels.${family.fuel}`) };
	const familyFact = {
		label: t("catalog.fields.family"),
		value: family.id,
		onPress: () => onFamilyPress?.(family.id),
	};
	if (target.kind === "family") return [familyFact, typeFact];
	return [
		getModelFact(t, target.unit, family),
		typeFact,
		{ label: t("catalog.fields.manufacturer"), value: MANUFACTURER },
		familyFact,
	];
}

/** A model that only repeats the family gives its cell to the OEM number or the processor. */
function getModelFact(t: TFunction, unit: EcuUnit, family: EcuFamily): Fact {
	const modelFact = { label: t("catalog.fields.model"), value: unit.model };
	if (unit.model !== family.id) return modelFact;
	const [oemNumber, ...otherOemNumbers] = unit.oemNumbers;
	if (oemNumber !== undefined) {
		// The label may show one of the other numbers.
		const suffix = otherOemNumbers.length > 0 ? ` +${otherOemNumbers.length}` : "";
		return { label: t("catalog.fields.oemNumber"), value: oemNumber + suffix };
	}
	if (family.processor === null) return modelFact;
	return { label: t("catalog.fields.processor"), value: family.processor };
}
