import type { en } from "../en";

export const scan: typeof en.scan = {
	mode: "Mode de scan",
	shortModes: {
		auto: "Auto",
		text: "Texte",
		code: "Code",
	},
	lens: "Objectif",
	shortLenses: {
		ultraWide: "Ultra",
		wide: "1×",
		tele: "Télé",
	},
	zoomFactor: "{{zoomFactor, number(maximumFractionDigits: 1)}}×",
	torch: "Lampe",
	exposure: "Exposition",
	darker: "Plus sombre",
	brighter: "Plus clair",
	exposureValue: "{{sign}}{{exposureEv, number(minimumFractionDigits: 1)}} EV",
	confidence: "Confiance",
	openAgain: "Rouvrir",
	status: {
		starting: "Démarrage…",
		waitingForLabel: "Cadrez l’étiquette",
		waitingForCode: "Cadrez le code",
		reading: "Lecture",
		sameLabel: "Même étiquette",
	},
	hints: {
		lowLight: "Trop sombre. Allumez la lampe",
		lowLightWithoutTorch: "Trop sombre. Éclairez l’étiquette",
		noBoschLabel: "Aucune réf. d’ECU Bosch. Approchez ou essuyez",
		turnPhone: "Étiquette de côté\u00A0? Tournez le téléphone",
		multipleLabels: "Cadrez une seule étiquette",
		switchToAuto: "Ce code ne désigne aucun calculateur. Passez en Auto",
	},
	fallback: {
		undetermined: {
			title: "Scannez une étiquette Bosch",
			description:
				"Benchtag a besoin de la caméra pour lire les étiquettes. Aucune photo n’est prise et rien n’est envoyé.",
			action: "Continuer",
		},
		denied: {
			title: "Accès à la caméra désactivé",
			description:
				"Sans la caméra, Benchtag ne peut pas lire les étiquettes. Aucune photo n’est prise et rien n’est envoyé.",
			action: "Autoriser la caméra",
		},
		blocked: {
			title: "Accès à la caméra désactivé",
			description:
				"Benchtag lit les étiquettes sur ce téléphone. Aucune photo n’est prise et rien n’est envoyé.",
			action: "Ouvrir les réglages",
		},
		restricted: {
			title: "La caméra est restreinte",
			description:
				"Temps d’écran ou un profil d’entreprise bloque la caméra. Vous pouvez saisir la référence.",
			action: "Ouvrir les réglages",
		},
		failed: {
			title: "La caméra ne répond pas",
			description:
				"Une autre app l’utilise peut-être. Fermez-la et réessayez, ou saisissez la référence.",
			action: "Réessayer",
		},
	},
};
