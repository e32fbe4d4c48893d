export const common = {
	back: "Back",
	close: "Close",
	closeHint: "Returns to the previous screen",
	done: "Done",
	cancel: "Cancel",
	tryAgain: "Try again",
	clearSearch: "Clear search",
	noMatches: "No matches",
	today: "Today",
	yesterday: "Yesterday",
	writeFailed: "Could not save. Free up storage on this phone.",
	tabs: {
		scan: "Scan",
		library: "Library",
		history: "History",
		settings: "Settings",
	},
	scanModes: {
		auto: "Auto",
		text: "Text only",
		code: "Code only",
	},
	lenses: {
		ultraWide: "Ultra-wide",
		wide: "Wide",
		tele: "Tele",
	},
};
