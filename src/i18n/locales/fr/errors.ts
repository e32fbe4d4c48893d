import type { en } from "../en";

export const errors: typeof en.errors = {
	database: {
		title: "Base de données indisponible",
		description:
			"La base des calculateurs n’a pas pu être chargée\u00A0: le scan et le catalogue sont désactivés. Votre historique est intact.",
		loading: "Chargement…",
	},
	unexpected: {
		title: "Une erreur s’est produite",
		description:
			"Benchtag n’a pas pu afficher cet écran. Votre historique et vos réglages sont intacts.",
		restart: "Redémarrer",
	},
};
