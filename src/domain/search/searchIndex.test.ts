import { createTestCatalog, loadFixtureCatalog } from "@test/catalogs";
import { parseSearchIndex } from "./searchIndex";
import { serializeSearchIndex } from "./serializeSearchIndex";

it("rejects the index of a catalog with another unit count", () => {
	const assetText = serializeSearchIndex(createTestCatalog({ units: [] }));
	expect(() => parseSearchIndex(loadFixtureCatalog(), assetText)).toThrow("has unitCount 0");
});
