import { repairPrefix } from "./repairPrefix";

it.each([
	["8281812345", "028101"],
	["?281001452", "0281001"],
	["0267206003", "026120"],
	["0231209266", "026120"],
	["0261584735", "0261S0"],
	["0261814793", "0261S1"],
])("repairs %s to the prefix %s", (digits, prefix) => {
	expect(repairPrefix(digits)).toBe(prefix);
});

it.each([
	["an ABS unit", "0265208123"],
	["an airbag unit", "0285010123"],
	["an airbag unit with its 5 illegible", "028?010123"],
	["a sensor whose 7 could be a misread 1", "0281007123"],
	["a sensor with a zero read as 8", "0281082123"],
	["a sensor whose 3 could be a misread 0", "0261230123"],
	["an unread character whose removal gives another prefix", "0281?01899"],
	["a prefix with too many misreadings", "0297812345"],
])("does not repair %s", (_description, digits) => {
	expect(repairPrefix(digits)).toBeNull();
});
