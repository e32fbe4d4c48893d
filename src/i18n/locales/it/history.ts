import type { en } from "../en";

export const history: typeof en.history = {
	search: "Cerca scansioni",
	noMatchesDescription: "Prova con una parte del codice, una famiglia o una parola della tua nota.",
	noSerial: "Codice non letto",
	edit: "Modifica l’elenco",
	delete: "Elimina",
	deleted: "Eliminata",
	undo: "Annulla",
	clearAll: "Svuota",
	clear: {
		title: "Svuotare la cronologia?",
		description_one:
			"{{count, number}} scansione e la sua nota saranno eliminate da questo telefono. Non potrai annullare.",
		description_other:
			"Le {{count, number}} scansioni e le loro note saranno eliminate da questo telefono. Non potrai annullare.",
		confirm: "Elimina tutte le scansioni",
		done: "Cronologia svuotata",
	},
	empty: {
		title: "Le tue scansioni appaiono qui",
		description: "Restano su questo telefono.",
		action: "Scansiona un’etichetta",
	},
	off: {
		title: "Cronologia disattivata",
		description: "Le nuove scansioni non vengono salvate.",
		action: "Attiva",
	},
	note: {
		title: "Nota",
		label: "Lavoro o veicolo",
		placeholder: "Cliente, targa o numero di commessa",
		notSaved: "La nota non è ancora salvata. Libera spazio, poi tocca Fine.",
	},
};
