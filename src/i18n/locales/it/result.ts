import type { en } from "../en";

export const result: typeof en.result = {
	scannedAt: "Scansione: {{day}}, {{time}}",
	typedAt: "Digitato: {{day}}, {{time}}",
	serialNotRead: "Non letto",
	correctSerial: "Correggi il codice",
	copySerial: "Copia codice",
	copied: "Copiato",
	copyFailed: "Copia non riuscita. Riprova.",
	scanAgain: "Nuova lettura",
	share: "Condividi",
	shareFailed: "Condivisione non riuscita. Riprova.",
	shareFooter: "Benchtag, database {{version}}",
	evidence: {
		oemNumber: "Codice OEM conforme all’etichetta",
		family: "Famiglia conforme all’etichetta",
		oemNumberAndFamily: "Codice OEM e famiglia conformi all’etichetta",
	},
	cautions: {
		notOnFile: "Questo codice non è nel database.",
		notIdentified: "La centralina esatta non è identificata.",
		familyOnly:
			"La compatibilità degli strumenti è tipica della famiglia, non confermata per questo codice.",
		familyConflict: "L’etichetta scansionata indica un’altra famiglia: {{familyId}}.",
		readAs: "La fotocamera ha letto {{serial}}.",
		suggested: "Verifica il codice sull’etichetta prima di collegarti.",
	},
	vehicles: "Veicoli",
	familyVehicles: "Veicoli con questa famiglia",
	noVehicles: "Nessun veicolo nel database",
	noVehiclesDescription: "Nessuna fonte collega una centralina di questa famiglia a un veicolo.",
	moreVehicles: "+ {{omittedCount}} in più",
	horsepower: "{{horsepower}} CV",
	oemNumbers: "Codici OEM",
	addNote: "Aggiungi una nota",
	editNoteHint: "Modifica la nota di questa scansione",
	unitWithSerial: "Esiste una centralina con questo codice",
	noUnitOnFile: "Nessuna centralina trovata",
	noUnitMatched: "Nessuna centralina identificata",
	missingUnitCauses: {
		unmatched:
			"Questa scansione non ha confermato la centralina con questo codice. Controlla le cifre sull’etichetta.",
		notOnFile:
			"Controlla le cifre sull’etichetta. Se riporta anche una famiglia, come EDC17C46, inquadra anche quella.",
		notEcuSerial:
			"Non è il codice di una centralina Bosch. Cerca vicino al nome Bosch un numero che inizia con 0\u00A0281, 0\u00A0261 o 0\u00A0280.",
		incompleteSerial:
			"Il codice non è stato letto per intero. Pulisci l’etichetta e riprova, oppure digita il codice.",
		removed:
			"Un aggiornamento del database ha rimosso la voce di questa scansione. Strumenti e veicoli non sono più mostrati.",
	},
	searchByFamily: "Cerca la famiglia nel catalogo",
	labelText: "Testo dell’etichetta",
	sources: {
		description:
			"Benchtag non prova gli strumenti. Verifica la modalità nella lista del tuo strumento prima di collegarti.",
		modesHeading: "Modalità di connessione",
		modes: {
			obd: "Dalla presa diagnostica. La centralina resta nel veicolo.",
			bench: "Smontata, con l’involucro chiuso. Ci si collega al connettore.",
			boot: "Con l’involucro aperto, sulla scheda. La modalità più rischiosa.",
		},
		sourcesHeading: "Fonti di questa tabella",
		evidenceTypes: {
			maker_list: "Indicato nella lista del produttore dello strumento.",
			dealer_list: "Indicato nella lista pubblicata da un preparatore.",
			vehicle_list: "Dedotto: lo strumento elenca veicoli con questa famiglia.",
			predecessor_tool: "Dedotto da KESSv2 e K-TAG, che KESS3 sostituisce.",
			obd_only_tool:
				"Secondo un preparatore, lo strumento funziona solo via OBD. Su questa centralina non si sa nulla.",
			none: "Nessuna fonte riporta questa centralina.",
		},
		statesHeading: "Significato delle caselle",
		states: {
			yes: "Una fonte indica questa modalità.",
			likely: "Dedotto da una lista affine, non dichiarato.",
			no: "Una fonte esclude questa modalità.",
			unknown: "Nessuna indicazione. Potrebbe funzionare.",
		},
	},
};
