import type { en } from "../en";

export const errors: typeof en.errors = {
	database: {
		title: "Datenbank nicht verfügbar",
		description:
			"Die Datenbank konnte nicht geladen werden. Scannen und Bibliothek sind deshalb aus. Ihr Verlauf bleibt erhalten.",
		loading: "Wird geladen …",
	},
	unexpected: {
		title: "Ein Fehler ist aufgetreten",
		description:
			"Benchtag konnte diese Ansicht nicht anzeigen. Verlauf und Einstellungen bleiben erhalten.",
		restart: "Neu starten",
	},
};
