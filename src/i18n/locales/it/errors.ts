import type { en } from "../en";

export const errors: typeof en.errors = {
	database: {
		title: "Database non disponibile",
		description:
			"Impossibile caricare il database delle centraline: scansione e catalogo sono disattivati. La cronologia è al sicuro.",
		loading: "Caricamento…",
	},
	unexpected: {
		title: "Si è verificato un errore",
		description:
			"Benchtag non ha potuto mostrare questa schermata. Cronologia e impostazioni sono al sicuro.",
		restart: "Riavvia",
	},
};
