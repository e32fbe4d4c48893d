export const settings = {
	defaultMode: "Default scan mode",
	general: "General",
	about: "About",
	defaultLens: "Default lens",
	haptics: "Vibrate on match",
	keepHistory: "Keep history",
	appearance: "Appearance",
	appearances: {
		system: "System",
		light: "Light",
		dark: "Dark",
	},
	language: "Language",
	systemLanguage: "System",
	systemDescription: "“System” follows the setting of this phone.",
	databaseVersion: "Database {{version}}",
	independenceNotice:
		"Benchtag is independent and is not affiliated with the ECU maker or any tool maker. Brand names appear only to describe hardware.",
	lensPicker: {
		description: "Scanning starts with this lens.",
		noCamera: "No camera is available. Open the Scan tab to see what to do.",
		uses: {
			ultraWide: "For a label very close to the phone",
			wide: "Best for most labels",
			tele: "For a label deep in the engine bay",
		},
	},
	database: {
		title: "Database",
		version: "Version",
		date: "Date",
		units: "Units",
		families: "Families",
		vehicles: "Vehicles",
		sources: "Sources",
		updates: "The database is part of the app. New units arrive with app updates.",
		provenance:
			"Its facts come from the sources below. Spellings and the removal of implausible entries are model-labelled: an AI model decided them. Confirm the mode in your tool’s own list before you connect.",
		credits: "Source credits",
		licence: "Licence: {{licence}}",
	},
	diagram: {
		description: "Drawing of an ECU label, with the serial marked among three other numbers",
		serial: {
			title: "Bosch serial",
			description:
				"The one you need. It has 10 characters and starts with 0\u00A0281, 0\u00A0261 or 0\u00A0280.",
		},
		oemNumber: {
			title: "OEM number",
			description: "The vehicle maker’s own part number.",
		},
		family: {
			title: "Family",
			description: "Shared by many units. Not on every label.",
		},
		softwareNumber: {
			title: "Software number",
			description: "Also 10 characters, often 1037… or 1039…",
		},
	},
	help: {
		title: "Help and privacy",
		serialHeading: "Where the serial is",
		tipsHeading: "Scanning tips",
		badgesHeading: "What the badges mean",
		privacyHeading: "Privacy",
		badges: {
			exact: "The serial on the label is on file.",
			suggested: "You picked this unit from close matches. Check its serial against the label.",
			family:
				"Only the family is known. Tool support is typical for it, not confirmed for this unit.",
			manual: "You typed the serial, and it is on file.",
			none: "Neither a unit nor a family was identified.",
		},
		topics: {
			framing: {
				title: "Fit the whole label in the box",
				description:
					"Wipe it and hold still. The OEM number and the family help to confirm the serial.",
			},
			light: {
				title: "Get the light right",
				description:
					"Use the torch in the dark. Against glare, tilt the phone or lower the exposure.",
			},
			distance: {
				title: "Label hard to reach?",
				description: "Pinch to zoom and tap to focus. Turn the phone until the text is upright.",
			},
			damage: {
				title: "Label too worn?",
				description: "Type the serial, or search the Library for the OEM number or the family.",
			},
			network: {
				title: "Nothing leaves this phone",
				description:
					"Benchtag works offline, with no account and no tracking. Only you can copy or share a result.",
			},
			photos: {
				title: "No photos",
				description: "The camera image is read on this phone and never saved.",
			},
			storedData: {
				title: "What is stored",
				description:
					"Your settings and your last {{maxRecordCount, number}} scans: time, label text, result, camera settings and note. They are left out of cloud backups.",
			},
			deletion: {
				title: "Deleting scans",
				description:
					"In History, swipe a scan to the left or tap Clear all. With Keep history off, no new scan is saved.",
			},
		},
		translations:
			"The French, German and Italian texts are model-labelled: an AI model translated them.",
	},
};
