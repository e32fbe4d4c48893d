import { Easing, type WithTimingConfig } from "react-native-reanimated";

// Reanimated skips these animations when the system's reduce-motion setting is on.
const easing = Easing.bezier(0.2, 0.8, 0.2, 1);

export const standardTiming: WithTimingConfig = { duration: 350, easing };
export const fastTiming: WithTimingConfig = { duration: 120, easing };

export const STAGGER_INTERVAL_MS = 50;
