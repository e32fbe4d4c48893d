/** From the widest field of view to the narrowest. */
export const LENSES = ["ultraWide", "wide", "tele"] as const;
export type Lens = (typeof LENSES)[number];

/** Returns `preferredLens`, or the wide lens when the phone lacks it. */
export function resolveLens(preferredLens: Lens, presentLenses: readonly Lens[]): Lens {
	return presentLenses.includes(preferredLens) ? preferredLens : "wide";
}

/** The exposure slider runs from -MAX_EXPOSURE_EV to +MAX_EXPOSURE_EV. */
export const MAX_EXPOSURE_EV = 2;
