import { loadFixtureCatalog } from "@test/catalogs";
import { resolveRecord } from "@/domain/history/resolveRecord";
import { createI18n } from "@/i18n/createI18n";
import { listFacts } from "./listFacts";

it("counts the other OEM numbers beside the one that it shows", () => {
	const target = resolveRecord(loadFixtureCatalog(), {
		matchedSerial: "0281013332",
		familyId: null,
	});
	const unit = { ...target.unit, model: target.family.id };
	const [fact] = listFacts(createI18n("en").t, { ...target, unit });
	expect(fact).toEqual({ label: "OEM number", value: "9662633480 +1" });
});
