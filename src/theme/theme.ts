import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { type Colors, darkColors, lightColors } from "./colors";

type ColorScheme = "light" | "dark";

type Theme = {
	colorScheme: ColorScheme;
	colors: Colors;
	/** `boxShadow` values. */
	shadows: { low: string; high: string };
};

const themes: Record<ColorScheme, Theme> = {
	light: {
		colorScheme: "light",
		colors: lightColors,
		shadows: {
			low: "0px 1px 2px rgba(14, 14, 16, 0.08), 0px 3px 8px rgba(14, 14, 16, 0.06)",
			high: "0px 1px 2px rgba(14, 14, 16, 0.04), 0px 8px 22px rgba(14, 14, 16, 0.08)",
		},
	},
	dark: {
		colorScheme: "dark",
		colors: darkColors,
		shadows: {
			low: "0px 2px 6px rgba(0, 0, 0, 0.35)",
			high: "0px 8px 22px rgba(0, 0, 0, 0.3)",
		},
	},
};

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): Theme {
	return themes[use(ColorSchemeContext)];
}

/** Creates one style sheet per color scheme. Components select theirs with `useThemedStyles`. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	defineStyles: (theme: Theme) => Styles,
): Record<ColorScheme, Styles> {
	return {
		light: StyleSheet.create(defineStyles(themes.light)),
		dark: StyleSheet.create(defineStyles(themes.dark)),
	};
}

export function useThemedStyles<Styles>(themedStyles: Record<ColorScheme, Styles>): Styles {
	return themedStyles[use(ColorSchemeContext)];
}
