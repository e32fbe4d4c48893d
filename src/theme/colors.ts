/** The camera preview is dark in both themes, so the controls over it do not change. */
const cameraColors = {
	cameraBackground: "#232426",
	cameraScrim: "rgba(14, 14, 16, 0.42)",
	cameraControl: "rgba(14, 14, 16, 0.72)",
	cameraControlText: "#FFFFFF",
	cameraControlTrack: "rgba(255, 255, 255, 0.45)",
	cameraHighlight: "#6B7DFF",
	cameraButton: "#FFFFFF",
	cameraButtonText: "#0E0E10",
};

export const lightColors = {
	background: "#F6F6F4",
	surface: "#FFFFFF",
	surfaceMuted: "#F1F1EE",
	surfaceInset: "#EAEAE6",
	surfaceInverse: "#0E0E10",
	textPrimary: "#0E0E10",
	textSecondary: "#66666D",
	textInverse: "#F6F6F4",
	/** Text and icons on `primary` and `error`. */
	textOnFill: "#FFFFFF",
	border: "#E2E2DE",
	divider: "#EFEFEB",
	borderDashed: "#BDBDB7",
	primary: "#2A44FF",
	primaryText: "#2A44FF",
	primaryTextInverse: "#8C9BFF",
	primaryBackground: "#E9ECFF",
	successText: "#18794E",
	successBackground: "#E3F4EA",
	warningText: "#8A5200",
	warningBackground: "#FFF1D6",
	error: "#C4281C",
	errorText: "#C4281C",
	errorBackground: "#FCE8EC",
	backdrop: "rgba(14, 14, 16, 0.45)",
	...cameraColors,
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
	background: "#1C1D1F",
	surface: "#26272A",
	surfaceMuted: "#313236",
	surfaceInset: "#141517",
	surfaceInverse: "#F1F1EE",
	textPrimary: "#F1F1EE",
	textSecondary: "#9C9CA3",
	textInverse: "#1C1D1F",
	textOnFill: "#FFFFFF",
	border: "#3A3B3F",
	divider: "#2F3034",
	borderDashed: "#5C5D62",
	primary: "#4A5FFA",
	primaryText: "#8C9BFF",
	primaryTextInverse: "#2A44FF",
	primaryBackground: "#232A55",
	successText: "#5FC48E",
	successBackground: "#1D3328",
	warningText: "#F0B45A",
	warningBackground: "#3A2D16",
	error: "#C4281C",
	errorText: "#FF6B5E",
	errorBackground: "#3A2226",
	backdrop: "rgba(0, 0, 0, 0.6)",
	...cameraColors,
};

/** Text and background pairs for badges, notices and grid cells. */
export const toneColors = {
	neutral: { text: "textSecondary", background: "surfaceMuted" },
	primary: { text: "primaryText", background: "primaryBackground" },
	success: { text: "successText", background: "successBackground" },
	warning: { text: "warningText", background: "warningBackground" },
	error: { text: "errorText", background: "errorBackground" },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;
