/** A label has about 150 characters. The history stores this text with each record. */
export const MAX_RAW_TEXT_LENGTH = 300;

/** Returns at most MAX_RAW_TEXT_LENGTH characters of `text`, around `focusIndex`. */
export function excerptRawText(text: string, focusIndex = 0): string {
	const centeredStartIndex = focusIndex - MAX_RAW_TEXT_LENGTH / 2;
	const startIndex = Math.max(0, Math.min(centeredStartIndex, text.length - MAX_RAW_TEXT_LENGTH));
	return text.slice(startIndex, startIndex + MAX_RAW_TEXT_LENGTH);
}
