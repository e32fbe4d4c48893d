import { isDistinctiveFamilyName } from "@/domain/lookup/familyNames";
import { hasFamilyOrOemNumber, type Observation } from "@/domain/scan/observation/observation";
import { isCleanVote } from "@/domain/scan/observation/serialVote";
import { fuseVotes } from "@/domain/scan/voting/voteFusion";

const FUEL_PUMP_VOTE_PREFIX = "0261S20";
const LETTER_S_PREFIX_PATTERN = /261\W*[S$]/i;

/**
 * Fuel pumps are numbered "0 261 520", and OCR often reads the S of the ECU prefix "0 261 S20" as
 * 5. One read of the letter, or any fact besides the serial's text, identifies the ECU.
 */
function isFuelPump(observations: readonly Observation[]): boolean {
	if (!fuseVotes(observations)?.serial.startsWith(FUEL_PUMP_VOTE_PREFIX)) return false;
	return !observations.some(
		(observation) =>
			LETTER_S_PREFIX_PATTERN.test(observation.rawText) ||
			observation.codeReading !== null ||
			hasFamilyOrOemNumber(observation),
	);
}

/**
 * Returns false for other suppliers' units and for other Bosch parts. A repaired serial, an OEM
 * number in text or a short family name is no proof: their labels produce these too.
 */
export function isBoschEcu(observations: readonly Observation[]): boolean {
	const ecuReads = observations.filter(({ vote, familyIds }) => vote || familyIds.length > 0);
	const otherPartReads = observations.filter(
		({ isOtherPart, vote }) => isOtherPart && !(vote && isCleanVote(vote)),
	);
	if (otherPartReads.length > 0 && otherPartReads.length >= ecuReads.length) return false;
	if (isFuelPump(observations)) return false;

	const hasOnlyCodes = observations.every((observation) => observation.rawText === "");
	return observations.some(
		({ vote, hasBoschName, familyIds, codeReading, codeOemNumbers }) =>
			hasBoschName ||
			(vote && isCleanVote(vote)) ||
			familyIds.some(isDistinctiveFamilyName) ||
			codeReading ||
			(codeOemNumbers.length > 0 && hasOnlyCodes),
	);
}
