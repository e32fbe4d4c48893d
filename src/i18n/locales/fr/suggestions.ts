import type { en } from "../en";

export const suggestions: typeof en.suggestions = {
	title: "Quel calculateur\u00A0?",
	reasons: {
		notOnFile:
			"Cette référence n’est pas dans la base. Comparez les chiffres marqués avec l’étiquette.",
		splitVote:
			"La lecture de la référence est incertaine. Comparez ces calculateurs avec l’étiquette.",
		multipleLabels:
			"Plusieurs étiquettes sont visibles. Choisissez le calculateur ou scannez une seule étiquette.",
		partialReading:
			"Seule une partie de la référence est lisible. Comparez ces calculateurs avec l’étiquette.",
		oemConflict:
			"La référence OEM de l’étiquette est celle d’un autre calculateur. Un chiffre est peut-être mal lu.",
		familyConflict:
			"La famille de l’étiquette ne correspond pas à cette référence. Un chiffre est peut-être mal lu.",
		oemOnly:
			"La référence Bosch n’a pas été lue. Ces calculateurs portent la référence OEM de l’étiquette.",
		typedOemNumber:
			"C’est une référence OEM, pas une référence Bosch. Ces calculateurs la portent.",
	},
	readAs: "Lecture",
	typedAs: "Saisie",
	oemMatch: "Même OEM",
	familyMatch: "Même famille",
	noneOfThese: "Aucun de ceux-ci",
	showFamily: "Afficher la famille {{familyId}}",
	continueWithoutUnit: "Continuer sans calculateur",
	rescan: "Rescanner",
};
