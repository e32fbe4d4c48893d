const SEPARATOR_PATTERN = /[^A-Z0-9]/g;

/** Returns the form in which OEM numbers are compared: "03g 906 021" gives "03G906021". */
export function normalizeOemNumber(text: string): string {
	return text.toUpperCase().replace(SEPARATOR_PATTERN, "");
}
