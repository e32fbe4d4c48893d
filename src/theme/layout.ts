export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = {
	tile: 11,
	control: 16,
	card: 18,
	raisedCard: 22,
	sheet: 28,
	cameraPreview: 32,
	full: 999,
} as const;

export const sizes = { minTouchTarget: 44, iconButton: 46, button: 56, row: 56 } as const;

export const SCREEN_MARGIN = spacing.lg;
