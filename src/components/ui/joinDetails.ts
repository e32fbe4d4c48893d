/** Joins the parts of a subtitle. A missing part is omitted with its separator. */
export function joinDetails(
	parts: readonly (string | null | undefined)[],
	separator = " · ",
): string {
	return parts.filter(Boolean).join(separator);
}
