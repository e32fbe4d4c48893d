import type { en } from "../en";

export const scan: typeof en.scan = {
	mode: "Modalità di scansione",
	shortModes: {
		auto: "Auto",
		text: "Testo",
		code: "Codice",
	},
	lens: "Obiettivo",
	shortLenses: {
		ultraWide: "Ultra",
		wide: "1×",
		tele: "Tele",
	},
	zoomFactor: "{{zoomFactor, number(maximumFractionDigits: 1)}}×",
	torch: "Torcia",
	exposure: "Esposizione",
	darker: "Più scuro",
	brighter: "Più chiaro",
	exposureValue: "{{sign}}{{exposureEv, number(minimumFractionDigits: 1)}} EV",
	confidence: "Affidabilità",
	openAgain: "Riapri",
	status: {
		starting: "Avvio fotocamera…",
		waitingForLabel: "Inquadra l’etichetta",
		waitingForCode: "Inquadra il codice",
		reading: "Lettura",
		sameLabel: "Stessa etichetta",
	},
	hints: {
		lowLight: "Poca luce. Accendi la torcia",
		lowLightWithoutTorch: "Poca luce. Illumina l’etichetta",
		noBoschLabel: "Nessun codice ECU Bosch. Avvicinati o pulisci l’etichetta",
		turnPhone: "Etichetta girata? Ruota il telefono",
		multipleLabels: "Inquadra una sola etichetta",
		switchToAuto: "Questo codice non indica una centralina. Passa ad Auto",
	},
	fallback: {
		undetermined: {
			title: "Scansiona un’etichetta Bosch",
			description:
				"Benchtag usa la fotocamera per leggere le etichette. Non scatta foto e non invia nulla.",
			action: "Continua",
		},
		denied: {
			title: "Accesso alla fotocamera negato",
			description:
				"Senza fotocamera Benchtag non può leggere le etichette. Non scatta foto e non invia nulla.",
			action: "Consenti fotocamera",
		},
		blocked: {
			title: "Accesso alla fotocamera negato",
			description:
				"Benchtag legge le etichette su questo telefono. Non scatta foto e non invia nulla.",
			action: "Apri Impostazioni",
		},
		restricted: {
			title: "La fotocamera è limitata",
			description:
				"Tempo di utilizzo o un profilo aziendale blocca la fotocamera. Puoi comunque digitare il codice.",
			action: "Apri Impostazioni",
		},
		failed: {
			title: "La fotocamera non risponde",
			description: "Forse la sta usando un’altra app. Chiudila e riprova, oppure digita il codice.",
			action: "Riprova",
		},
	},
};
