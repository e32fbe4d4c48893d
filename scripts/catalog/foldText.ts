/** Removes case and accents: "Škoda" gives "skoda". */
export function foldText(text: string): string {
	return text
		.normalize("NFD")
		.replace(/\p{Mark}/gu, "")
		.toLowerCase();
}
