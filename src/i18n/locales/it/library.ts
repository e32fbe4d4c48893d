import type { en } from "../en";

export const library: typeof en.library = {
	browseBy: "Sfoglia per",
	segments: { ecu: "ECU", vehicle: "Veicolo", tool: "Tool" },
	placeholders: {
		ecu: "Codice o famiglia",
		vehicle: "Marca, modello o motore",
		tool: "Filtra le centraline",
	},
	sections: { makes: "Marche", models: "Modelli", families: "Famiglie", units: "Centraline" },
	sortOrders: { families: "Per dimensione", units: "Per codice" },
	itemCount: "{{itemCount, number}}",
	unitCount_one: "{{count, number}} centralina",
	unitCount_other: "{{count, number}} centraline",
	modelCount_one: "{{count, number}} modello",
	modelCount_other: "{{count, number}} modelli",
	otherVehicles: "+{{vehicleCount}}\u00A0in\u00A0più",
	preparingSearch: "Preparazione della ricerca…",
	searchUnavailable: "Ricerca non disponibile",
	searchUnavailableDescription:
		"Impossibile caricare l’indice di ricerca. Scansione e digitazione del codice funzionano ancora.",
	noMatchesHints: {
		ecu: "Il database contiene centraline motore Bosch. Prova con un codice Bosch, una famiglia o un codice OEM.",
		vehicle:
			"Di molte centraline è nota solo la marca. Prova con meno parole o con il codice sull’etichetta.",
		tool: "Una centralina che manca qui potrebbe funzionare. Cercala in ECU per vedere cosa è noto.",
	},
	noUnits: "Nessuna centralina nel database",
	unknownModel: "Modello sconosciuto",
	unknownModelDescription: "Le fonti indicano solo la marca",
	otherUnits: "Altre centraline",
	unknownGeneration: "Generazione sconosciuta",
	tool: {
		toolLabel: "Strumento di programmazione",
		modeLabel: "Modalità di connessione",
		noUnitsUnknown:
			"Nessuna fonte indica una centralina per {{tool}} in modalità {{mode}}. Non è noto, ma non è escluso: controlla la lista del tuo strumento.",
		noUnitsUnsupported:
			"Le fonti escludono la modalità {{mode}} con {{tool}} per tutte le centraline. Prova un altro strumento o un’altra modalità.",
		noUnitsMixed:
			"Le fonti escludono la modalità {{mode}} con {{tool}} per {{unsupportedUnits}}. Per le altre non è noto, ma non è escluso. Prova un altro strumento o un’altra modalità.",
	},
	family: {
		series: "Serie",
		aliases: "Altro nome",
		usedBy: "Usata da",
		typicalSupport:
			"La compatibilità degli strumenti è tipica della famiglia. Una singola centralina può differire.",
		noUnitsDescription: "La famiglia è nota, ma nessuno dei suoi codici.",
	},
};
