import type { en } from "../en";

export const result: typeof en.result = {
	scannedAt: "Gescannt: {{day}}, {{time}}",
	typedAt: "Eingegeben: {{day}}, {{time}}",
	serialNotRead: "Nicht gelesen",
	correctSerial: "Nummer korrigieren",
	copySerial: "Nr. kopieren",
	copied: "Kopiert",
	copyFailed: "Kopieren fehlgeschlagen. Versuchen Sie es erneut.",
	scanAgain: "Neuer Scan",
	share: "Teilen",
	shareFailed: "Teilen fehlgeschlagen. Versuchen Sie es erneut.",
	shareFooter: "Benchtag, Datenbank {{version}}",
	evidence: {
		oemNumber: "OEM-Nummer passt zum Etikett",
		family: "Familie passt zum Etikett",
		oemNumberAndFamily: "OEM-Nummer und Familie passen zum Etikett",
	},
	cautions: {
		notOnFile: "Diese Nummer ist nicht erfasst.",
		notIdentified: "Das genaue Steuergerät ist nicht bestimmt.",
		familyOnly:
			"Die Tool-Angaben sind typisch für die Familie, für diese Nummer aber nicht bestätigt.",
		familyConflict: "Das gescannte Etikett nennt eine andere Familie: {{familyId}}.",
		readAs: "Die Kamera hat {{serial}} gelesen.",
		suggested: "Vergleichen Sie die Nummer vor dem Anschließen mit dem Etikett.",
	},
	vehicles: "Fahrzeuge",
	familyVehicles: "Fahrzeuge mit dieser Familie",
	noVehicles: "Keine Fahrzeuge erfasst",
	noVehiclesDescription: "Keine Quelle nennt ein Fahrzeug für ein Steuergerät dieser Familie.",
	moreVehicles: "+ {{omittedCount}} weitere",
	horsepower: "{{horsepower}} PS",
	oemNumbers: "OEM-Nummern",
	addNote: "Notiz hinzufügen",
	editNoteHint: "Bearbeitet die Notiz dieses Scans",
	unitWithSerial: "Ein Steuergerät mit dieser Nummer ist erfasst",
	noUnitOnFile: "Kein Steuergerät erfasst",
	noUnitMatched: "Kein Steuergerät zugeordnet",
	missingUnitCauses: {
		unmatched:
			"Dieser Scan hat das Steuergerät mit dieser Nummer nicht bestätigt. Vergleichen Sie die Ziffern mit dem Etikett.",
		notOnFile:
			"Vergleichen Sie die Ziffern mit dem Etikett. Steht dort auch eine Familie wie EDC17C46, halten Sie sie mit in den Rahmen.",
		notEcuSerial:
			"Das ist keine Nummer eines Bosch-Steuergeräts. Suchen Sie beim Namen Bosch eine Nummer, die mit 0\u00A0281, 0\u00A0261 oder 0\u00A0280 beginnt.",
		incompleteSerial:
			"Die Nummer war nicht vollständig lesbar. Wischen Sie das Etikett ab und scannen Sie erneut, oder geben Sie die Nummer ein.",
		removed:
			"Ein Update der Datenbank hat den Eintrag zu diesem Scan entfernt. Tools und Fahrzeuge werden nicht mehr angezeigt.",
	},
	searchByFamily: "In der Bibliothek nach Familie suchen",
	labelText: "Text auf dem Etikett",
	sources: {
		description:
			"Benchtag testet keine Tools. Prüfen Sie die Anschlussart vorher in der Liste Ihres Tools.",
		modesHeading: "Anschlussarten",
		modes: {
			obd: "Über die Diagnosebuchse. Das Steuergerät bleibt im Fahrzeug.",
			bench: "Ausgebaut, bei geschlossenem Gehäuse. Angeschlossen wird am Stecker.",
			boot: "Bei geöffnetem Gehäuse, direkt auf der Platine. Das höchste Risiko.",
		},
		sourcesHeading: "Quellen dieser Tabelle",
		evidenceTypes: {
			maker_list: "Steht in der Liste des Tool-Herstellers.",
			dealer_list: "Steht in der veröffentlichten Liste eines Tuners.",
			vehicle_list: "Abgeleitet: Das Tool listet Fahrzeuge mit dieser Familie.",
			predecessor_tool: "Abgeleitet von KESSv2 und K-TAG, den Vorgängern des KESS3.",
			obd_only_tool:
				"Laut einem Tuner arbeitet das Tool nur über OBD. Zu diesem Steuergerät ist nichts bekannt.",
			none: "Keine Quelle nennt dieses Steuergerät.",
		},
		statesHeading: "Bedeutung der Felder",
		states: {
			yes: "Eine Quelle nennt diese Anschlussart.",
			likely: "Aus einer verwandten Liste abgeleitet.",
			no: "Eine Quelle schließt sie aus.",
			unknown: "Keine Angabe. Es kann trotzdem gehen.",
		},
	},
};
