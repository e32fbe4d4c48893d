import { useWindowDimensions } from "react-native";
import { useKeyboardHeight } from "@/components/ui/useKeyboardHeight";

/** The title, the controls and three rows at the default text size. */
const REGULAR_HEIGHT_POINTS = 440;

/** Returns true if the keyboard or large text leaves too little height for the list. */
export function useIsCompactHeight(): boolean {
	const { height, fontScale } = useWindowDimensions();
	return (height - useKeyboardHeight()) / fontScale < REGULAR_HEIGHT_POINTS;
}
