import { Appearance, Dimensions } from "react-native";
import { textVariants } from "@/theme/typography";
import { type LaunchOptions, PHONES, type Phone } from "../launchOptions";

/** Makes the browser behave like a phone. Call once, before the first render. */
export function simulatePhone({ size, appearance, fontScale }: LaunchOptions): void {
	simulateSafeArea(PHONES[size]);
	simulateFontScale(fontScale);
	preventScrollOnFocus();
	Appearance.getColorScheme = () => appearance;
}

/** On the web, SafeAreaProvider reads the insets from the padding of a hidden element. */
function simulateSafeArea({ topInset, bottomInset }: Phone): void {
	const style = document.createElement("style");
	style.textContent = `[style*="safe-area-inset-top"] {
		padding: ${topInset}px 0 ${bottomInset}px !important;
	}`;
	document.head.append(style);
}

/** react-native-web does not scale text, and resets `fontScale` to 1 on each resize. */
function simulateFontScale(fontScale: number): void {
	for (const variant of Object.values(textVariants)) {
		const scale = Math.min(fontScale, variant.maxScale);
		variant.fontSize *= scale;
		variant.lineHeight *= scale;
	}
	const reportFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
	reportFontScale();
	Dimensions.addEventListener("change", reportFontScale);
}

/** A browser scrolls even a clipped container to a focused field, which displaces a sheet. */
function preventScrollOnFocus(): void {
	const { focus } = HTMLElement.prototype;
	HTMLElement.prototype.focus = function focusWithoutScroll() {
		focus.call(this, { preventScroll: true });
	};
}
