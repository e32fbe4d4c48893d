import type { en } from "../en";

export const settings: typeof en.settings = {
	defaultMode: "Mode de scan par défaut",
	general: "Général",
	about: "À propos",
	defaultLens: "Objectif par défaut",
	haptics: "Vibrer à la détection",
	keepHistory: "Garder l’historique",
	appearance: "Apparence",
	appearances: {
		system: "Système",
		light: "Clair",
		dark: "Sombre",
	},
	language: "Langue",
	systemLanguage: "Système",
	systemDescription: "«\u00A0Système\u00A0» suit le réglage de ce téléphone.",
	databaseVersion: "Base de données {{version}}",
	independenceNotice:
		"Benchtag est indépendant et n’est affilié ni au fabricant des calculateurs ni à aucun fabricant d’outils. Les marques ne servent qu’à décrire le matériel.",
	lensPicker: {
		description: "Le scan démarre avec cet objectif.",
		noCamera: "Aucune caméra n’est disponible. L’onglet Scanner indique quoi faire.",
		uses: {
			ultraWide: "Pour une étiquette très proche du téléphone",
			wide: "Idéal pour la plupart des étiquettes",
			tele: "Pour une étiquette au fond du compartiment moteur",
		},
	},
	database: {
		title: "Base de données",
		version: "Version",
		date: "Date",
		units: "Calculateurs",
		families: "Familles",
		vehicles: "Véhicules",
		sources: "Sources",
		updates:
			"La base fait partie de l’app. Les nouveaux calculateurs arrivent avec ses mises à jour.",
		provenance:
			"Ses données viennent des sources ci-dessous. Un modèle d’IA a décidé des graphies et du retrait des entrées invraisemblables. Vérifiez le mode dans la liste de votre outil avant de vous connecter.",
		credits: "Crédits des sources",
		licence: "Licence\u00A0: {{licence}}",
	},
	diagram: {
		description:
			"Dessin d’une étiquette de calculateur, où la référence est repérée parmi trois autres numéros",
		serial: {
			title: "Référence Bosch",
			description:
				"Celle qu’il vous faut. Elle compte 10 caractères et commence par 0\u00A0281, 0\u00A0261 ou 0\u00A0280.",
		},
		oemNumber: {
			title: "Référence OEM",
			description: "La référence propre au constructeur.",
		},
		family: {
			title: "Famille",
			description: "Commune à de nombreux calculateurs. Parfois absente.",
		},
		softwareNumber: {
			title: "Numéro de logiciel",
			description: "10 caractères aussi, souvent 1037… ou 1039…",
		},
	},
	help: {
		title: "Aide et confidentialité",
		serialHeading: "Où trouver la référence",
		tipsHeading: "Conseils de scan",
		badgesHeading: "Signification des badges",
		privacyHeading: "Confidentialité",
		badges: {
			exact: "La référence de l’étiquette est dans la base.",
			suggested:
				"Vous avez choisi ce calculateur parmi des résultats proches. Vérifiez sa référence sur l’étiquette.",
			family:
				"Seule la famille est connue. La compatibilité des outils en est typique, non confirmée pour ce calculateur.",
			manual: "Vous avez saisi la référence, et elle est dans la base.",
			none: "Ni calculateur ni famille n’ont été identifiés.",
		},
		topics: {
			framing: {
				title: "Cadrez toute l’étiquette",
				description:
					"Essuyez-la et ne bougez pas. La référence OEM et la famille aident à confirmer la lecture.",
			},
			light: {
				title: "Soignez l’éclairage",
				description:
					"Allumez la lampe dans l’obscurité. Contre les reflets, inclinez le téléphone ou baissez l’exposition.",
			},
			distance: {
				title: "Étiquette peu accessible\u00A0?",
				description:
					"Pincez pour zoomer et touchez pour faire la mise au point. Tournez le téléphone pour redresser le texte.",
			},
			damage: {
				title: "Étiquette trop usée\u00A0?",
				description:
					"Saisissez la référence, ou cherchez la référence OEM ou la famille dans le catalogue.",
			},
			network: {
				title: "Rien ne quitte ce téléphone",
				description:
					"Benchtag fonctionne hors ligne, sans compte ni suivi. Un résultat n’est copié ou partagé qu’à votre demande.",
			},
			photos: {
				title: "Aucune photo",
				description: "L’image de la caméra est lue sur ce téléphone et jamais enregistrée.",
			},
			storedData: {
				title: "Ce qui est enregistré",
				description:
					"Vos réglages et vos {{maxRecordCount, number}} derniers scans\u00A0: heure, texte de l’étiquette, résultat, réglages de la caméra et note. Ils sont exclus des sauvegardes dans le cloud.",
			},
			deletion: {
				title: "Supprimer des scans",
				description:
					"Dans l’historique, balayez un scan vers la gauche ou touchez «\u00A0Tout effacer\u00A0». Sans «\u00A0Garder l’historique\u00A0», aucun nouveau scan n’est enregistré.",
			},
		},
		translations: "Les textes français, allemands et italiens ont été traduits par un modèle d’IA.",
	},
};
