import type { en } from "../en";

export const catalog: typeof en.catalog = {
	fields: {
		serial: "Codice Bosch",
		model: "Modello",
		type: "Tipo",
		manufacturer: "Produttore",
		family: "Famiglia",
		oemNumber: "Codice OEM",
		processor: "Processore",
	},
	fuels: {
		diesel: "ECU diesel",
		petrol: "ECU benzina",
		gas: "ECU gas",
	},
	matchKinds: {
		exact: "Esatto",
		suggested: "Suggerito",
		family: "Solo famiglia",
		manual: "Manuale",
		none: "Non trovato",
	},
	removedUnit: "Centralina non più nel database",
	marks: {
		uncertain_one: "la cifra {{positions}} è incerta",
		uncertain_other: "le cifre {{positions}} sono incerte",
		differing_one: "la cifra {{positions}} è diversa",
		differing_other: "le cifre {{positions}} sono diverse",
	},
	toolsHeading: "Strumenti",
	sourcesAndModes: "Fonti e modalità di connessione",
	tools: {
		KESS3: "KESS3",
		POWERGATE: "Powergate",
		AUTOTUNER: "Autotuner",
	},
	modes: {
		obd: "OBD",
		bench: "Bench",
		boot: "Boot",
	},
	supportStates: {
		yes: "Sì",
		likely: "Probabile",
		no: "No",
		unknown: "Ignoto",
	},
	evidenceTypes: {
		maker_list: "Lista produttore",
		dealer_list: "Lista preparatore",
		vehicle_list: "Lista veicoli",
		predecessor_tool: "KESSv2, K-TAG",
		obd_only_tool: "Solo OBD",
		none: "Nessun dato",
	},
	cautions: {
		locked_from_2020:
			"Le centraline prodotte da metà 2020 circa possono essere bloccate e richiedere prima uno sblocco. Controlla la data sull’etichetta.",
		tuning_protection:
			"Una centralina protetta di questa famiglia può richiedere una lettura in Boot e una patch prima della scrittura via OBD.",
	},
	serialForm: {
		typeSerial: "Digita codice",
		help: "Il codice Bosch inizia con 0\u00A0281, 0\u00A0261 o 0\u00A0280. Per la lettera S, digita\u00A05.",
		lookUp: "Cerca",
		empty: "Digita le 10 cifre del codice.",
		invalidLength: "Un codice ha 10 cifre. Cifre digitate: {{characterCount}}.",
		invalidCharacter: "“{{character}}” non fa parte di un codice. Digita solo le 10 cifre.",
		unreadCharacter: "Sostituisci ogni “?” con la cifra sull’etichetta.",
		correctionHelp:
			"Il codice digitato sostituisce quello di questa scansione. Per la lettera S, digita\u00A05.",
	},
};
