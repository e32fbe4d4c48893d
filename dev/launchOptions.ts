import * as v from "valibot";
import { LANGUAGES } from "@/i18n/languages";

/** The path that shows the app alone. Every other path shows it beside the scenario picker. */
export const APP_PATH = "/app";

/** Window sizes and safe-area insets, in points. */
export const PHONES = {
	"320x568": { width: 320, height: 568, topInset: 20, bottomInset: 0 },
	"390x844": { width: 390, height: 844, topInset: 47, bottomInset: 34 },
	"430x932": { width: 430, height: 932, topInset: 59, bottomInset: 34 },
};
type PhoneSize = keyof typeof PHONES;
export type Phone = (typeof PHONES)[PhoneSize];
export const PHONE_SIZES = Object.keys(PHONES) as PhoneSize[];

export const APPEARANCES = ["light", "dark"] as const;

const launchOptionsSchema = v.object({
	/** Comma-separated ids: at most one label scenario and one device scenario. */
	scenario: v.optional(v.string(), ""),
	appearance: v.optional(v.picklist(APPEARANCES), "light"),
	language: v.optional(v.picklist(LANGUAGES), "en"),
	size: v.optional(v.picklist(PHONE_SIZES), "390x844"),
	fontScale: v.optional(v.pipe(v.string(), v.toNumber(), v.minValue(1), v.maxValue(3)), "1"),
});

/** The URL parameters of the development entry. */
export type LaunchOptions = v.InferOutput<typeof launchOptionsSchema>;

export function parseLaunchOptions(parameters: Record<string, string | undefined>): LaunchOptions {
	const result = v.safeParse(launchOptionsSchema, parameters);
	if (result.success) return result.output;
	throw new Error(
		result.issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`).join("\n"),
	);
}

export function formatLaunchQuery(options: Partial<LaunchOptions>): string {
	const parameters = Object.entries(options)
		.filter(([, value]) => value !== undefined && value !== "")
		.map(([name, value]) => [name, String(value)]);
	return `?${new URLSearchParams(parameters)}`;
}
