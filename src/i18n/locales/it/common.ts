import type { en } from "../en";

export const common: typeof en.common = {
	back: "Indietro",
	close: "Chiudi",
	closeHint: "Torna alla schermata precedente",
	done: "Fine",
	cancel: "Annulla",
	tryAgain: "Riprova",
	clearSearch: "Cancella la ricerca",
	noMatches: "Nessun risultato",
	today: "Oggi",
	yesterday: "Ieri",
	writeFailed: "Salvataggio non riuscito. Libera spazio sul telefono.",
	tabs: {
		scan: "Scansione",
		library: "Catalogo",
		history: "Cronologia",
		settings: "Impostazioni",
	},
	scanModes: {
		auto: "Auto",
		text: "Solo testo",
		code: "Solo codice",
	},
	lenses: {
		ultraWide: "Ultra-grandangolo",
		wide: "Grandangolo",
		tele: "Teleobiettivo",
	},
};
