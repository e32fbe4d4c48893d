import type { en } from "../en";

export const suggestions: typeof en.suggestions = {
	title: "Welches Steuergerät?",
	reasons: {
		notOnFile:
			"Diese Nummer ist nicht erfasst. Vergleichen Sie die markierten Ziffern mit dem Etikett.",
		splitVote:
			"Die Nummer wurde nicht sicher gelesen. Vergleichen Sie diese Steuergeräte mit dem Etikett.",
		multipleLabels:
			"Mehrere Etiketten sind im Bild. Wählen Sie das Steuergerät oder scannen Sie nur ein Etikett.",
		partialReading:
			"Nur ein Teil der Nummer ist lesbar. Vergleichen Sie diese Steuergeräte mit dem Etikett.",
		oemConflict:
			"Die OEM-Nummer auf dem Etikett gehört zu einem anderen Steuergerät. Eine Ziffer kann falsch gelesen sein.",
		familyConflict:
			"Die Familie auf dem Etikett passt nicht zu dieser Nummer. Eine Ziffer kann falsch gelesen sein.",
		oemOnly:
			"Die Bosch-Nummer wurde nicht gelesen. Diese Steuergeräte tragen die OEM-Nummer des Etiketts.",
		typedOemNumber: "Das ist eine OEM-Nummer, keine Bosch-Nummer. Diese Steuergeräte tragen sie.",
	},
	readAs: "Gelesen",
	typedAs: "Eingegeben",
	oemMatch: "OEM passt",
	familyMatch: "Familie passt",
	noneOfThese: "Keines davon",
	showFamily: "Familie {{familyId}} anzeigen",
	continueWithoutUnit: "Ohne Steuergerät fortfahren",
	rescan: "Neu scannen",
};
