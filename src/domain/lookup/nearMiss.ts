import type { Catalog, EcuUnit } from "@/domain/catalog/types";
import type { Serial } from "@/domain/serial/serial";

const SERIAL_CHARACTERS = [..."0123456789S"];

function listSubstitutions(serial: Serial, index: number): Serial[] {
	const head = serial.slice(0, index);
	const tail = serial.slice(index + 1);
	return SERIAL_CHARACTERS.filter((character) => character !== serial[index]).map(
		(character) => head + character + tail,
	);
}

/**
 * Returns the units that differ from `serial` at one index, or at two of `weakIndexes`.
 * It probes generated neighbors, so its time does not depend on the size of the catalog.
 */
export function findNearMissUnits(
	catalog: Catalog,
	serial: Serial,
	weakIndexes: readonly number[] = [],
): EcuUnit[] {
	const neighbors = [...serial].flatMap((_, index) => listSubstitutions(serial, index));
	for (const firstIndex of weakIndexes) {
		for (const secondIndex of weakIndexes.filter((index) => index > firstIndex)) {
			for (const neighbor of listSubstitutions(serial, firstIndex)) {
				neighbors.push(...listSubstitutions(neighbor, secondIndex));
			}
		}
	}
	return neighbors.flatMap((neighbor) => catalog.unitsBySerial.get(neighbor) ?? []);
}
