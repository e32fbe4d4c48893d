import type { Catalog, EcuUnit } from "@/domain/catalog/types";
import { type Serial, UNREAD_CHARACTER } from "@/domain/serial/serial";

const DIGITS = [..."0123456789"];
/** The only index at which a catalog serial can have a letter: "0 261 S04 390". */
const LETTER_INDEX = 4;
const LETTER_INDEX_CHARACTERS = [...DIGITS, "S"];
/** With more unread positions, hundreds of units fit and any five of them would be arbitrary. */
const MAX_COMPLETED_POSITION_COUNT = 2;

function listSubstitutions(serial: Serial, index: number): Serial[] {
	const head = serial.slice(0, index);
	const tail = serial.slice(index + 1);
	const substitutions: Serial[] = [];
	for (const character of index === LETTER_INDEX ? LETTER_INDEX_CHARACTERS : DIGITS) {
		if (character !== serial[index]) substitutions.push(head + character + tail);
	}
	return substitutions;
}

export function findUnits(catalog: Catalog, serials: readonly Serial[]): EcuUnit[] {
	return serials
		.map((serial) => catalog.unitsBySerial.get(serial))
		.filter((unit) => unit !== undefined);
}

/**
 * Returns the units that differ from `serial` at one index, or at two of `uncertainIndexes`.
 * It probes generated neighbors, so its time does not depend on the size of the catalog.
 */
export function findNearMissUnits(
	catalog: Catalog,
	serial: Serial,
	uncertainIndexes: readonly number[] = [],
): EcuUnit[] {
	const neighbors: Serial[] = [];
	for (let index = 0; index < serial.length; index++) {
		const substitutions = listSubstitutions(serial, index);
		neighbors.push(...substitutions);
		if (!uncertainIndexes.includes(index)) continue;
		for (const secondIndex of uncertainIndexes.filter((otherIndex) => otherIndex > index)) {
			for (const neighbor of substitutions)
				neighbors.push(...listSubstitutions(neighbor, secondIndex));
		}
	}
	return findUnits(catalog, neighbors);
}

/** Returns the units that equal `serial` at every position that was read. */
export function findCompletionUnits(catalog: Catalog, serial: Serial): EcuUnit[] {
	const unreadIndexes = [...serial].flatMap((character, index) =>
		character === UNREAD_CHARACTER ? [index] : [],
	);
	if (unreadIndexes.length > MAX_COMPLETED_POSITION_COUNT) return [];
	let completions = [serial];
	for (const index of unreadIndexes) {
		completions = completions.flatMap((completion) => listSubstitutions(completion, index));
	}
	return findUnits(catalog, completions);
}
