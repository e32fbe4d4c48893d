import { loadBundledCatalog, loadFixtureCatalog } from "@test/catalogs";
import fc from "fast-check";
import { findDifferingIndexes } from "@/domain/serial/serial";
import { findCompletionUnits, findNearMissUnits } from "./nearMiss";

const catalog = loadFixtureCatalog();
const listSerials = (units) => units.map((unit) => unit.serial).sort();

it("finds the same units as a linear scan", () => {
	const bundledCatalog = loadBundledCatalog();
	const property = fc.property(
		fc.stringMatching(/^(028101|026120|0261S0)\d{4}$/),
		fc.subarray([4, 6, 7, 8, 9]),
		(serial, uncertainIndexes) => {
			const expectedUnits = bundledCatalog.units.filter((unit) => {
				const indexes = findDifferingIndexes(serial, unit.serial);
				const areUncertain = indexes.every((index) => uncertainIndexes.includes(index));
				return indexes.length === 1 || (indexes.length === 2 && areUncertain);
			});
			expect(listSerials(findNearMissUnits(bundledCatalog, serial, uncertainIndexes))).toEqual(
				listSerials(expectedUnits),
			);
		},
	);
	fc.assert(property, { seed: 1, numRuns: 100 });
});

it("completes two unread positions", () => {
	expect(listSerials(findCompletionUnits(catalog, "0281012?4?"))).toEqual([
		"0281012345",
		"0281012645",
		"0281012846",
	]);
});

it("does not complete three unread positions", () => {
	expect(findCompletionUnits(catalog, "0281012???")).toEqual([]);
});
