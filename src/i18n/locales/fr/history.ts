import type { en } from "../en";

export const history: typeof en.history = {
	search: "Chercher un scan",
	noMatchesDescription: "Essayez une partie de la référence, une famille ou un mot de votre note.",
	noSerial: "Référence non lue",
	edit: "Modifier la liste",
	delete: "Supprimer",
	deleted: "Supprimé",
	undo: "Annuler",
	clearAll: "Tout effacer",
	clear: {
		title: "Effacer l’historique\u00A0?",
		description_one:
			"{{count, number}} scan et sa note seront supprimés de ce téléphone. Cette action est irréversible.",
		description_other:
			"Les {{count, number}} scans et leurs notes seront supprimés de ce téléphone. Cette action est irréversible.",
		confirm: "Supprimer tous les scans",
		done: "Historique effacé",
	},
	empty: {
		title: "Vos scans s’affichent ici",
		description: "Ils restent sur ce téléphone.",
		action: "Scanner une étiquette",
	},
	off: {
		title: "Historique désactivé",
		description: "Les nouveaux scans ne sont pas enregistrés.",
		action: "Activer",
	},
	note: {
		title: "Note",
		label: "Intervention ou véhicule",
		placeholder: "Client, plaque ou numéro de dossier",
		notSaved: "Cette note n’est pas encore enregistrée. Libérez de l’espace, puis touchez OK.",
	},
};
