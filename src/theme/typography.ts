import type { FontFamily } from "./fonts";

export const fontFamilies = {
	regular: "Geist_400Regular",
	medium: "Geist_500Medium",
	semibold: "Geist_600SemiBold",
	mono: "GeistMono_400Regular",
	monoMedium: "GeistMono_500Medium",
} as const satisfies Record<string, FontFamily>;

type TextVariantDefinition = {
	fontFamily: FontFamily;
	fontSize: number;
	lineHeight: number;
	letterSpacing?: number;
	textTransform?: "uppercase";
	/** Upper limit for the system's font scale. Text that is already large grows less. */
	maxScale: number;
};

const { regular, medium, semibold, mono, monoMedium } = fontFamilies;

const uppercaseLabel = {
	fontFamily: mono,
	fontSize: 11,
	lineHeight: 16,
	letterSpacing: 0.88,
	textTransform: "uppercase",
} as const;

export const textVariants = {
	screenTitle: {
		fontFamily: semibold,
		fontSize: 36,
		lineHeight: 44,
		letterSpacing: -1.08,
		maxScale: 1.15,
	},
	heading: {
		fontFamily: semibold,
		fontSize: 22,
		lineHeight: 28,
		letterSpacing: -0.44,
		maxScale: 1.5,
	},
	value: { fontFamily: semibold, fontSize: 17, lineHeight: 22, maxScale: 2 },
	button: { fontFamily: semibold, fontSize: 17, lineHeight: 21, maxScale: 1.5 },
	buttonSecondary: { fontFamily: medium, fontSize: 16, lineHeight: 21, maxScale: 1.5 },
	rowTitle: { fontFamily: medium, fontSize: 16, lineHeight: 21, maxScale: 2 },
	body: { fontFamily: regular, fontSize: 15, lineHeight: 21, maxScale: 2 },
	bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20, maxScale: 2 },
	secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
	badge: { fontFamily: medium, fontSize: 13, lineHeight: 18, maxScale: 1.6 },
	caption: { fontFamily: regular, fontSize: 11, lineHeight: 15, maxScale: 2 },
	searchInput: { fontFamily: regular, fontSize: 15, lineHeight: 21, maxScale: 1.3 },
	/** Segments and chips, several of which share one line. */
	control: { fontFamily: medium, fontSize: 15, lineHeight: 20, maxScale: 1.3 },
	/** Text over the camera preview, which must leave the guide box visible. */
	hint: { fontFamily: medium, fontSize: 14, lineHeight: 18, maxScale: 1.3 },
	/** Tab labels and grid cells, whose width is fixed. */
	controlSmall: { fontFamily: medium, fontSize: 11, lineHeight: 14, maxScale: 1.3 },
	sectionLabel: { ...uppercaseLabel, maxScale: 1.6 },
	navigationLabel: { ...uppercaseLabel, maxScale: 1.15 },
	mono: { fontFamily: mono, fontSize: 14, lineHeight: 22, maxScale: 2 },
	monoSmall: { fontFamily: mono, fontSize: 13, lineHeight: 18, maxScale: 1.4 },
	serial: { fontFamily: monoMedium, fontSize: 16, lineHeight: 21, maxScale: 1.75 },
	serialInput: { fontFamily: monoMedium, fontSize: 24, lineHeight: 30, maxScale: 1.3 },
	serialLarge: {
		fontFamily: monoMedium,
		fontSize: 32,
		lineHeight: 40,
		letterSpacing: -0.5,
		maxScale: 1,
	},
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof textVariants;
