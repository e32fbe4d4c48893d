import type { en } from "../en";

export const common: typeof en.common = {
	back: "Retour",
	close: "Fermer",
	closeHint: "Revient à l’écran précédent",
	done: "OK",
	cancel: "Annuler",
	tryAgain: "Réessayer",
	clearSearch: "Effacer la recherche",
	noMatches: "Aucun résultat",
	today: "Aujourd’hui",
	yesterday: "Hier",
	writeFailed: "Enregistrement impossible. Libérez de l’espace sur ce téléphone.",
	tabs: {
		scan: "Scanner",
		library: "Catalogue",
		history: "Historique",
		settings: "Réglages",
	},
	scanModes: {
		auto: "Auto",
		text: "Texte seul",
		code: "Code seul",
	},
	lenses: {
		ultraWide: "Ultra grand-angle",
		wide: "Grand-angle",
		tele: "Téléobjectif",
	},
};
