import type { en } from "../en";

export const common: typeof en.common = {
	back: "Zurück",
	close: "Schließen",
	closeHint: "Kehrt zur vorherigen Ansicht zurück",
	done: "Fertig",
	cancel: "Abbrechen",
	tryAgain: "Erneut versuchen",
	clearSearch: "Suche löschen",
	noMatches: "Keine Treffer",
	today: "Heute",
	yesterday: "Gestern",
	writeFailed: "Speichern fehlgeschlagen. Geben Sie Speicherplatz frei.",
	tabs: {
		scan: "Scannen",
		library: "Bibliothek",
		history: "Verlauf",
		settings: "Einstellungen",
	},
	scanModes: {
		auto: "Auto",
		text: "Nur Text",
		code: "Nur Code",
	},
	lenses: {
		ultraWide: "Ultraweitwinkel",
		wide: "Weitwinkel",
		tele: "Tele",
	},
};
