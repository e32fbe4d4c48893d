import type { en } from "../en";

export const suggestions: typeof en.suggestions = {
	title: "Quale centralina è?",
	reasons: {
		notOnFile: "Questo codice non è nel database. Confronta le cifre evidenziate con l’etichetta.",
		splitVote: "La lettura del codice è incerta. Confronta queste centraline con l’etichetta.",
		multipleLabels:
			"Sono inquadrate più etichette. Scegli la centralina o inquadra una sola etichetta.",
		partialReading:
			"Solo una parte del codice è leggibile. Confronta queste centraline con l’etichetta.",
		oemConflict:
			"Il codice OEM sull’etichetta appartiene a un’altra centralina. Una cifra potrebbe essere errata.",
		familyConflict:
			"La famiglia sull’etichetta non corrisponde a questo codice. Una cifra potrebbe essere errata.",
		oemOnly:
			"Il codice Bosch non è stato letto. Queste centraline hanno il codice OEM dell’etichetta.",
		typedOemNumber: "È un codice OEM, non un codice Bosch. Lo riportano queste centraline.",
	},
	readAs: "Lettura",
	typedAs: "Digitato",
	oemMatch: "OEM ok",
	familyMatch: "Famiglia ok",
	noneOfThese: "Nessuna di queste",
	showFamily: "Mostra la famiglia {{familyId}}",
	continueWithoutUnit: "Continua senza centralina",
	rescan: "Ripeti la scansione",
};
