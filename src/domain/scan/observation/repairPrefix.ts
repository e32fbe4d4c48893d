import { getMisreadingCost, RARE_MISREADING_COST } from "@/domain/lookup/misreading";
import { DIESEL_PREFIXES, hasEcuPrefix, UNREAD_CHARACTER } from "@/domain/serial/serial";

/** Bosch parts whose numbers resemble an ECU's. They are never repaired into an ECU prefix. */
const OTHER_PART_PREFIXES = [
	// Diesel sensors and glow plug controllers.
	...["0281002", "0281003", "0281004", "0281005", "0281006", "0281007", "0281008"],
	// Petrol sensors and injectors.
	...["026121", "026122", "026123", "0261500", "026154"],
	// Transmission, ABS and airbag controllers.
	...["0260", "0265", "0273", "0285"],
];

/**
 * "0 261 S" is followed by 0, 1 or 2, which makes that position repairable too. The Jetronic
 * prefixes are absent: they are rare, and Delphi's part numbers ("28080762") repair into them.
 */
const REPAIRABLE_PREFIXES = [...DIESEL_PREFIXES, "026120", "0261S0", "0261S1", "0261S2"];

/** The group after "281" or "261" implies its middle digit, which allows a rare misreading. */
const IMPLIED_DIGIT_INDEX = 2;
const UNREAD_CHARACTER_COST = 3;
/** Allows one occasional misreading together with one zero read as 8. */
const MAX_REPAIR_COST = 5.5;

/** Ignores the leading zero, which OCR often drops. */
function getRepairCost(prefix: string, characters: string): number {
	let totalCost = 0;
	for (let index = 1; index < prefix.length; index++) {
		const character = characters.charAt(index);
		const cost =
			character === UNREAD_CHARACTER
				? UNREAD_CHARACTER_COST
				: getMisreadingCost(prefix.charAt(index), character);
		if (cost >= RARE_MISREADING_COST && index !== IMPLIED_DIGIT_INDEX)
			return Number.POSITIVE_INFINITY;
		totalCost += cost;
	}
	return totalCost;
}

export function hasOtherPartPrefix(characters: string): boolean {
	return OTHER_PART_PREFIXES.some((prefix) => characters.startsWith(prefix));
}

/**
 * Returns the ECU prefix that explains the start of `characters` by known misreadings. Returns
 * null when there is none, or when another ECU prefix or another Bosch part explains it as well.
 */
export function repairPrefix(characters: string): string | null {
	const costs = REPAIRABLE_PREFIXES.map((prefix) => getRepairCost(prefix, characters));
	const lowestCost = Math.min(...costs);
	if (lowestCost > MAX_REPAIR_COST) return null;
	const isAmbiguous =
		// The unread character may be a scratch between two digits: "0281/01899".
		(hasEcuPrefix(characters.replace(UNREAD_CHARACTER, "")) && !hasEcuPrefix(characters)) ||
		costs.indexOf(lowestCost) !== costs.lastIndexOf(lowestCost) ||
		OTHER_PART_PREFIXES.some((prefix) => getRepairCost(prefix, characters) <= lowestCost);
	return isAmbiguous ? null : (REPAIRABLE_PREFIXES[costs.indexOf(lowestCost)] ?? null);
}
