import type { SerialReading } from "@/domain/scan/types";
import type { Serial } from "@/domain/serial/serial";
import type { CodeText } from "./codeReading";
import type { SerialVote } from "./serialVote";

/** The evidence in one frame. Its size is bounded, whatever the size of the frame. */
export type Observation = {
	/** True for an OCR result, and for a code scan in Code only mode. Timeouts count these. */
	isRecognition: boolean;
	hasCodeScan: boolean;
	/** The first decoded code, or null. */
	codeText: CodeText | null;
	/** The best serial in the text. An OCR result votes once. */
	vote: SerialVote | null;
	/** The first serial in a decoded code. */
	codeReading: SerialReading | null;
	/** The unrepaired serials of the text or of the codes when there are several, else empty. */
	competingSerials: Serial[];
	/** Only numbers that are on file. */
	textOemNumbers: string[];
	codeOemNumbers: string[];
	familyIds: string[];
	hasBoschName: boolean;
	/** True when the text has the number or the name of a part that is no ECU. */
	isOtherPart: boolean;
	rawText: string;
	/** The `digits` of the text lines, joined by "\n". */
	digits: string;
};

export function hasFamilyOrOemNumber(observation: Observation): boolean {
	const { familyIds, textOemNumbers, codeOemNumbers } = observation;
	return familyIds.length + textOemNumbers.length + codeOemNumbers.length > 0;
}

/** Returns true when `observation` has a serial, a family or an OEM number. */
export function hasEcuEvidence(observation: Observation): boolean {
	const { vote, codeReading } = observation;
	return vote !== null || codeReading !== null || hasFamilyOrOemNumber(observation);
}

export function listRecognitions(observations: readonly Observation[]): Observation[] {
	return observations.filter((observation) => observation.isRecognition);
}

export function listVotes(observations: readonly Observation[]): SerialVote[] {
	return observations.map((observation) => observation.vote).filter((vote) => vote !== null);
}

export function hasCompetingSerials(observation: Observation): boolean {
	return observation.competingSerials.length > 0;
}

/** Returns the serial that was decoded last, or null if codes of two labels are in the box. */
export function findCodeReading(observations: readonly Observation[]): SerialReading | null {
	const decodes = observations.filter((observation) => observation.codeReading !== null);
	return decodes.some(hasCompetingSerials) ? null : (decodes.at(-1)?.codeReading ?? null);
}
