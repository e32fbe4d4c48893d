import { useWindowDimensions } from "react-native";

const NARROW_WIDTH_POINTS = 350;
const LARGE_FONT_SCALE = 1.3;

type LayoutClass = {
	/** Little text fits on a line, because the screen is small or the text is large. */
	isNarrow: boolean;
	/** Content that normally sits side by side must stack. */
	isLargeText: boolean;
};

export function useLayoutClass(): LayoutClass {
	const { width, fontScale } = useWindowDimensions();
	const isLargeText = fontScale > LARGE_FONT_SCALE;
	return { isNarrow: isLargeText || width / fontScale < NARROW_WIDTH_POINTS, isLargeText };
}
