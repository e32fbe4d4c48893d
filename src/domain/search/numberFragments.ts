import { normalizeTypedSerial } from "@/domain/serial/typedSerial";
import { listMixedQueries } from "./mixedQueries";
import { hasDisplacement, type SearchQuery } from "./parseQuery";
import { normalizeSearchText } from "./searchText";

/** A shorter fragment occurs in too many numbers to mean anything. */
const MIN_FRAGMENT_LENGTH = 3;
/** The start of every ECU serial. */
const SERIAL_START = "02";

type NumberFragments = { serial: string; oemNumber: string };

/** Reads the query as part of a serial and of an OEM number. Returns null if it is neither. */
export function getNumberFragments(query: SearchQuery): NumberFragments | null {
	const text = normalizeSearchText(query.tokenText).toUpperCase();
	if (text.length < MIN_FRAGMENT_LENGTH || !/\d/.test(text) || hasDisplacement(query)) return null;
	// Letters that resemble digits are replaced only from the start of a serial: "S60" is a Volvo.
	const serial = normalizeTypedSerial(text);
	return { serial: serial.startsWith(SERIAL_START) ? serial : text, oemNumber: text };
}

/** Returns every fragment through which the query can match a number, longest first. */
export function listNumberFragments(query: SearchQuery): string[] {
	const numberQueries = [query, ...listMixedQueries(query).map(({ numberQuery }) => numberQuery)];
	const fragments = numberQueries
		.map(getNumberFragments)
		.flatMap((item) => (item ? [item.serial, item.oemNumber] : []));
	return [...new Set(fragments)].sort((left, right) => right.length - left.length);
}

/** Keeps a separator only between digits, so that EDC16C3-4.1 differs from EDC16C34-1. */
export function normalizeRevision(text: string): string {
	return text
		.toUpperCase()
		.replace(/(?<!\d)\W|\W(?!\d)/g, "")
		.replace(/\W/g, ".");
}

/** Reads the query as a type with its hardware revision, such as "edc16c2-7.44". */
export function getRevisionFragment({ words }: SearchQuery): string | null {
	const fragment = normalizeRevision(words.join(" "));
	return /^[A-Z]+\d/.test(fragment) ? fragment : null;
}

/** Returns true for "0" and "02", the first keystrokes of any serial. */
export function isSerialStart({ words }: SearchQuery): boolean {
	return SERIAL_START.startsWith(normalizeSearchText(words.join("")));
}
