import { isDistinctiveFamilyName } from "@/domain/lookup/familyNames";
import { hasFamilyOrOemNumber, type Observation } from "@/domain/scan/observation/observation";
import { isVerbatimVote } from "@/domain/scan/observation/serialVote";
import { fuseVotes } from "@/domain/scan/voting/voteFusion";

const FUEL_PUMP_VOTE_PREFIX = "0261S20";
const LETTER_S_PREFIX_PATTERN = /261\W*[S$]/i;

/**
 * Fuel pumps are numbered "0 261 520", and OCR often reads the S of the ECU prefix "0 261 S20" as
 * 5. One read of the letter, a family, an OEM number or a decoded serial identifies the ECU.
 */
function isFuelPump(observations: readonly Observation[]): boolean {
	// The first test spares nearly every label the cost of the second.
	if (!observations.some(({ vote }) => vote?.serial.startsWith(FUEL_PUMP_VOTE_PREFIX)))
		return false;
	if (!fuseVotes(observations)?.serial.startsWith(FUEL_PUMP_VOTE_PREFIX)) return false;
	return !observations.some(
		(observation) =>
			LETTER_S_PREFIX_PATTERN.test(observation.rawText) ||
			observation.codeReading !== null ||
			hasFamilyOrOemNumber(observation),
	);
}

/** Returns true when at least as many frames show another Bosch part as a serial or a family. */
function isOtherBoschPart(observations: readonly Observation[]): boolean {
	const ecuReads = observations.filter(({ vote, familyIds }) => vote || familyIds.length > 0);
	const otherPartReads = observations.filter(
		({ isOtherPart, vote }) => isOtherPart && !(vote && isVerbatimVote(vote)),
	);
	return otherPartReads.length > 0 && otherPartReads.length >= ecuReads.length;
}

/** Other suppliers' labels also yield repaired serials, OEM numbers and short family names. */
function hasBoschEvidence(observations: readonly Observation[]): boolean {
	const hasOnlyCodes = observations.every((observation) => observation.rawText === "");
	return observations.some(
		({ vote, hasBoschName, familyIds, codeReading, codeOemNumbers }) =>
			hasBoschName ||
			(vote && isVerbatimVote(vote)) ||
			familyIds.some(isDistinctiveFamilyName) ||
			codeReading ||
			(codeOemNumbers.length > 0 && hasOnlyCodes),
	);
}

/** Returns false for other suppliers' units and for other Bosch parts. */
export function isBoschEcu(observations: readonly Observation[]): boolean {
	return (
		hasBoschEvidence(observations) && !isOtherBoschPart(observations) && !isFuelPump(observations)
	);
}
