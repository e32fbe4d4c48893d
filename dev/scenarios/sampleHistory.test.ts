import { loadBundledCatalog } from "@test/catalogs";
import { resolveRecord } from "@/domain/history/resolveRecord";
import { MATCH_KINDS } from "@/domain/history/types";
import { createSampleHistory } from "./sampleHistory";

describe("createSampleHistory", () => {
	const records = createSampleHistory(new Date());

	it("has every match kind", () => {
		expect(new Set(records.map((record) => record.matchKind))).toEqual(new Set(MATCH_KINDS));
	});

	it("has exactly one unit that is not in the bundled catalog", () => {
		const targets = records.map((record) => resolveRecord(loadBundledCatalog(), record));

		expect(targets.filter((target) => target.kind === "removed")).toHaveLength(1);
	});
});
