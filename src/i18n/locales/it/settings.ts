import type { en } from "../en";

export const settings: typeof en.settings = {
	defaultMode: "Modalità predefinita",
	general: "Generali",
	about: "Informazioni",
	defaultLens: "Obiettivo predefinito",
	haptics: "Vibra al rilevamento",
	keepHistory: "Salva la cronologia",
	appearance: "Aspetto",
	appearances: {
		system: "Sistema",
		light: "Chiaro",
		dark: "Scuro",
	},
	language: "Lingua",
	systemLanguage: "Sistema",
	systemDescription: "“Sistema” segue l’impostazione del telefono.",
	databaseVersion: "Database {{version}}",
	independenceNotice:
		"Benchtag è indipendente e non è affiliato al produttore delle centraline né ad alcun produttore di strumenti. I marchi servono solo a descrivere l’hardware.",
	lensPicker: {
		description: "La scansione parte con questo obiettivo.",
		noCamera: "Nessuna fotocamera disponibile. Apri Scansione per sapere cosa fare.",
		uses: {
			ultraWide: "Per un’etichetta molto vicina al telefono",
			wide: "Ideale per quasi tutte le etichette",
			tele: "Per un’etichetta in fondo al vano motore",
		},
	},
	database: {
		title: "Database",
		version: "Versione",
		date: "Data",
		units: "Centraline",
		families: "Famiglie",
		vehicles: "Veicoli",
		sources: "Fonti",
		updates: "Il database fa parte dell’app. Le nuove centraline arrivano con gli aggiornamenti.",
		provenance:
			"I dati provengono dalle fonti qui sotto. Le grafie e la rimozione delle voci non plausibili sono state decise da un modello di IA. Verifica la modalità nella lista del tuo strumento prima di collegarti.",
		credits: "Crediti delle fonti",
		licence: "Licenza: {{licence}}",
	},
	diagram: {
		description:
			"Disegno dell’etichetta di una centralina, con il codice Bosch evidenziato tra altri tre numeri",
		serial: {
			title: "Codice Bosch",
			description:
				"Quello che ti serve. Ha 10 caratteri e inizia con 0\u00A0281, 0\u00A0261 o 0\u00A0280.",
		},
		oemNumber: {
			title: "Codice OEM",
			description: "Il codice ricambio della casa automobilistica.",
		},
		family: {
			title: "Famiglia",
			description: "Comune a molte centraline. Non è su tutte le etichette.",
		},
		softwareNumber: {
			title: "Numero software",
			description: "Sempre 10 caratteri, spesso 1037… o 1039…",
		},
	},
	help: {
		title: "Aiuto e privacy",
		serialHeading: "Dove si trova il codice",
		tipsHeading: "Consigli per la scansione",
		badgesHeading: "Significato dei badge",
		privacyHeading: "Privacy",
		badges: {
			exact: "Il codice sull’etichetta è nel database.",
			suggested:
				"Hai scelto questa centralina tra risultati simili. Verifica il codice sull’etichetta.",
			family:
				"È nota solo la famiglia. La compatibilità degli strumenti è quella tipica, non confermata per questa centralina.",
			manual: "Hai digitato il codice, ed è nel database.",
			none: "Non è stata identificata né una centralina né una famiglia.",
		},
		topics: {
			framing: {
				title: "Inquadra tutta l’etichetta",
				description:
					"Puliscila e tieni fermo il telefono. Codice OEM e famiglia aiutano a confermare la lettura.",
			},
			light: {
				title: "Cura la luce",
				description:
					"Al buio usa la torcia. Contro i riflessi, inclina il telefono o riduci l’esposizione.",
			},
			distance: {
				title: "Etichetta poco accessibile?",
				description:
					"Usa due dita per lo zoom e tocca per mettere a fuoco. Ruota il telefono finché il testo è dritto.",
			},
			damage: {
				title: "Etichetta troppo rovinata?",
				description: "Digita il codice, oppure cerca il codice OEM o la famiglia nel catalogo.",
			},
			network: {
				title: "Nulla lascia questo telefono",
				description:
					"Benchtag funziona offline, senza account e senza tracciamento. Solo tu puoi copiare o condividere un risultato.",
			},
			photos: {
				title: "Nessuna foto",
				description: "L’immagine della fotocamera viene letta sul telefono e mai salvata.",
			},
			storedData: {
				title: "Cosa viene salvato",
				description:
					"Le impostazioni e le ultime {{maxRecordCount, number}} scansioni: ora, testo dell’etichetta, risultato, regolazioni della fotocamera e nota. Sono escluse dai backup nel cloud.",
			},
			deletion: {
				title: "Eliminare le scansioni",
				description:
					"In Cronologia, scorri una scansione verso sinistra o tocca Svuota. Se disattivi “Salva la cronologia”, le nuove scansioni non vengono salvate.",
			},
		},
		translations:
			"I testi in francese, tedesco e italiano sono stati tradotti da un modello di IA.",
	},
};
