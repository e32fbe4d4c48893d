import { useFocusEffect } from "@react-navigation/native";
import { startOfDay } from "date-fns/startOfDay";
import { useCallback, useState } from "react";
import { useServices } from "@/services/ServicesContext";
import { subscribeToAppState } from "@/services/subscribeToAppState";

/** Polling also detects a change of the clock or the time zone, which a midnight timer misses. */
export const DAY_POLL_INTERVAL_MS = 10_000;

/** Returns the timestamp of today's local midnight, and re-renders when it changes. */
export function useCurrentDay(): number {
	const { getCurrentTime } = useServices();
	const [dayStartMs, setDayStartMs] = useState(() => startOfDay(getCurrentTime()).getTime());

	useFocusEffect(
		useCallback(() => {
			const updateDay = () => setDayStartMs(startOfDay(getCurrentTime()).getTime());
			updateDay();
			const intervalId = setInterval(updateDay, DAY_POLL_INTERVAL_MS);
			const unsubscribe = subscribeToAppState(updateDay);
			return () => {
				clearInterval(intervalId);
				unsubscribe();
			};
		}, [getCurrentTime]),
	);

	return dayStartMs;
}
