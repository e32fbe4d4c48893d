import type { en } from "../en";

export const catalog: typeof en.catalog = {
	fields: {
		serial: "Bosch-Nummer",
		model: "Modell",
		type: "Typ",
		manufacturer: "Hersteller",
		family: "Familie",
		oemNumber: "OEM-Nummer",
		processor: "Prozessor",
	},
	fuels: {
		diesel: "Diesel-ECU",
		petrol: "Benzin-ECU",
		gas: "Gas-ECU",
	},
	matchKinds: {
		exact: "Exakt",
		suggested: "Vorschlag",
		family: "Nur Familie",
		manual: "Manuell",
		none: "Kein Treffer",
	},
	removedUnit: "Nicht mehr in der Datenbank",
	marks: {
		uncertain_one: "Stelle {{positions}} ist unsicher",
		uncertain_other: "Stellen {{positions}} sind unsicher",
		differing_one: "Stelle {{positions}} weicht ab",
		differing_other: "Stellen {{positions}} weichen ab",
	},
	toolsHeading: "Tools",
	sourcesAndModes: "Quellen und Anschlussarten",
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
		yes: "Ja",
		likely: "Vermutlich",
		no: "Nein",
		unknown: "Unbekannt",
	},
	evidenceTypes: {
		maker_list: "Herstellerliste",
		dealer_list: "Tuner-Liste",
		vehicle_list: "Fahrzeugliste",
		predecessor_tool: "KESSv2, K-TAG",
		obd_only_tool: "Reines OBD-Tool",
		none: "Keine Daten",
	},
	cautions: {
		locked_from_2020:
			"Steuergeräte ab etwa Mitte 2020 können gesperrt sein und müssen erst entsperrt werden. Prüfen Sie das Datum auf dem Etikett.",
		tuning_protection:
			"Mit Tuningschutz können vor dem Schreiben über OBD ein Auslesen per Boot und ein Patch nötig sein.",
	},
	serialForm: {
		typeSerial: "Nummer eingeben",
		help: "Die Bosch-Nummer beginnt mit 0\u00A0281, 0\u00A0261 oder 0\u00A0280. Für den Buchstaben S tippen Sie\u00A05.",
		lookUp: "Suchen",
		empty: "Geben Sie die 10 Stellen der Nummer ein.",
		invalidLength: "Die Nummer hat 10 Stellen. Eingegeben: {{characterCount}}.",
		invalidCharacter: "„{{character}}“ gehört nicht zur Nummer. Geben Sie nur die 10 Stellen ein.",
		unreadCharacter: "Ersetzen Sie jedes „?“ durch die Ziffer auf dem Etikett.",
		correctionHelp:
			"Ihre Eingabe ersetzt die Nummer dieses Scans. Für den Buchstaben S tippen Sie\u00A05.",
	},
};
