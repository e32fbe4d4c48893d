import type { en } from "../en";

export const settings: typeof en.settings = {
	defaultMode: "Standard-Scanmodus",
	general: "Allgemein",
	about: "Info",
	defaultLens: "Standard-Objektiv",
	haptics: "Bei Treffer vibrieren",
	keepHistory: "Verlauf speichern",
	appearance: "Darstellung",
	appearances: {
		system: "System",
		light: "Hell",
		dark: "Dunkel",
	},
	language: "Sprache",
	systemLanguage: "System",
	systemDescription: "„System“ folgt der Einstellung dieses Telefons.",
	databaseVersion: "Datenbank {{version}}",
	independenceNotice:
		"Benchtag ist unabhängig und weder mit dem Hersteller der Steuergeräte noch mit einem Tool-Hersteller verbunden. Markennamen dienen nur zur Beschreibung der Hardware.",
	lensPicker: {
		description: "Das Scannen beginnt mit diesem Objektiv.",
		noCamera: "Keine Kamera verfügbar. Unter „Scannen“ sehen Sie, was zu tun ist.",
		uses: {
			ultraWide: "Für Etiketten ganz nah am Telefon",
			wide: "Ideal für die meisten Etiketten",
			tele: "Für Etiketten tief im Motorraum",
		},
	},
	database: {
		title: "Datenbank",
		version: "Version",
		date: "Stand",
		units: "Steuergeräte",
		families: "Familien",
		vehicles: "Fahrzeuge",
		sources: "Quellen",
		updates: "Die Datenbank ist Teil der App. Neue Steuergeräte kommen mit App-Updates.",
		provenance:
			"Die Angaben stammen aus den Quellen unten. Über Schreibweisen und das Entfernen unplausibler Einträge hat ein KI-Modell entschieden. Prüfen Sie die Anschlussart vorher in der Liste Ihres Tools.",
		credits: "Quellennachweis",
		licence: "Lizenz: {{licence}}",
	},
	diagram: {
		description:
			"Zeichnung eines Etiketts, auf dem die Bosch-Nummer zwischen drei anderen Nummern markiert ist",
		serial: {
			title: "Bosch-Nummer",
			description:
				"Diese brauchen Sie. Sie hat 10 Stellen und beginnt mit 0\u00A0281, 0\u00A0261 oder 0\u00A0280.",
		},
		oemNumber: {
			title: "OEM-Nummer",
			description: "Die Teilenummer des Autoherstellers.",
		},
		family: {
			title: "Familie",
			description: "Gilt für viele Steuergeräte. Steht nicht auf jedem Etikett.",
		},
		softwareNumber: {
			title: "Software-Nummer",
			description: "Auch 10 Stellen, oft 1037… oder 1039…",
		},
	},
	help: {
		title: "Hilfe und Datenschutz",
		serialHeading: "Wo die Nummer steht",
		tipsHeading: "Tipps zum Scannen",
		badgesHeading: "Was die Markierungen bedeuten",
		privacyHeading: "Datenschutz",
		badges: {
			exact: "Die Nummer auf dem Etikett ist erfasst.",
			suggested:
				"Sie haben dieses Steuergerät aus ähnlichen Treffern gewählt. Vergleichen Sie die Nummer mit dem Etikett.",
			family:
				"Nur die Familie ist bekannt. Die Tool-Angaben sind typisch für sie, für dieses Steuergerät aber nicht bestätigt.",
			manual: "Sie haben die Nummer eingegeben, und sie ist erfasst.",
			none: "Weder Steuergerät noch Familie wurden erkannt.",
		},
		topics: {
			framing: {
				title: "Das ganze Etikett in den Rahmen",
				description:
					"Wischen Sie es ab und halten Sie still. OEM-Nummer und Familie helfen, die Nummer zu bestätigen.",
			},
			light: {
				title: "Für gutes Licht sorgen",
				description:
					"Schalten Sie im Dunkeln das Licht ein. Wenn es spiegelt, neigen Sie das Telefon oder senken Sie die Belichtung.",
			},
			distance: {
				title: "Etikett schwer erreichbar?",
				description:
					"Zoomen Sie mit zwei Fingern und tippen Sie zum Scharfstellen. Drehen Sie das Telefon, bis der Text aufrecht steht.",
			},
			damage: {
				title: "Etikett zu abgenutzt?",
				description:
					"Geben Sie die Nummer ein oder suchen Sie in der Bibliothek nach OEM-Nummer oder Familie.",
			},
			network: {
				title: "Nichts verlässt dieses Telefon",
				description:
					"Benchtag arbeitet offline, ohne Konto und ohne Tracking. Nur Sie können ein Ergebnis kopieren oder teilen.",
			},
			photos: {
				title: "Keine Fotos",
				description: "Das Kamerabild wird auf diesem Telefon gelesen und nie gespeichert.",
			},
			storedData: {
				title: "Was gespeichert wird",
				description:
					"Ihre Einstellungen und die letzten {{maxRecordCount, number}} Scans: Zeit, Text des Etiketts, Ergebnis, Kamerawerte und Notiz. Cloud-Backups enthalten sie nicht.",
			},
			deletion: {
				title: "Scans löschen",
				description:
					"Wischen Sie im Verlauf einen Scan nach links oder tippen Sie auf „Alle löschen“. Ist „Verlauf speichern“ aus, wird kein neuer Scan gespeichert.",
			},
		},
		translations:
			"Die französischen, deutschen und italienischen Texte hat ein KI-Modell übersetzt.",
	},
};
