export const WIDE_LENS = { lens: "wide", zoomFactor: 1, hasTorch: true, supportsExposure: true };
