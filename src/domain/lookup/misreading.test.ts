import { getMisreadingCost, isLikelyMisreading } from "./misreading";

it("costs nothing to read a character as itself", () => {
	expect(getMisreadingCost("4", "4")).toBe(0);
});

it("ranks 0 read as 8 likelier than 3 read as 8, and that likelier than 8 read as 0", () => {
	expect(getMisreadingCost("0", "8")).toBeLessThan(getMisreadingCost("3", "8"));
	expect(getMisreadingCost("3", "8")).toBeLessThan(getMisreadingCost("8", "0"));
});

it("treats a misreading as likely in one direction only", () => {
	expect(isLikelyMisreading("1", "7")).toBe(true);
	expect(isLikelyMisreading("7", "1")).toBe(false);
});
