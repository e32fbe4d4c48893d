/** From the widest field of view to the narrowest. */
export const LENSES = ["ultraWide", "wide", "tele"] as const;
export type Lens = (typeof LENSES)[number];

/** The exposure slider runs from -MAX_EXPOSURE_EV to +MAX_EXPOSURE_EV. */
export const MAX_EXPOSURE_EV = 2;
