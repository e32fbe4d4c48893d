import type { en } from "../en";

export const history: typeof en.history = {
	search: "Scans suchen",
	noMatchesDescription:
		"Versuchen Sie einen Teil der Nummer, eine Familie oder ein Wort aus Ihrer Notiz.",
	noSerial: "Keine Nummer gelesen",
	edit: "Liste bearbeiten",
	delete: "Löschen",
	deleted: "Gelöscht",
	undo: "Rückgängig",
	clearAll: "Alle löschen",
	clear: {
		title: "Verlauf löschen?",
		description_one:
			"{{count, number}} Scan wird samt Notiz von diesem Telefon gelöscht. Das lässt sich nicht rückgängig machen.",
		description_other:
			"Alle {{count, number}} Scans werden samt Notizen von diesem Telefon gelöscht. Das lässt sich nicht rückgängig machen.",
		confirm: "Alle Scans löschen",
		done: "Verlauf gelöscht",
	},
	empty: {
		title: "Ihre Scans erscheinen hier",
		description: "Sie bleiben auf diesem Telefon.",
		action: "Etikett scannen",
	},
	off: {
		title: "Der Verlauf ist aus",
		description: "Neue Scans werden nicht gespeichert.",
		action: "Einschalten",
	},
	note: {
		title: "Notiz",
		label: "Auftrag oder Fahrzeug",
		placeholder: "Kunde, Kennzeichen oder Auftrag",
		notSaved:
			"Die Notiz ist noch nicht gespeichert. Geben Sie Speicherplatz frei und tippen Sie auf „Fertig“.",
	},
};
