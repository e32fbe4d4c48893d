import type { en } from "../en";

export const scan: typeof en.scan = {
	mode: "Scanmodus",
	shortModes: {
		auto: "Auto",
		text: "Text",
		code: "Code",
	},
	lens: "Objektiv",
	shortLenses: {
		ultraWide: "Ultra",
		wide: "1×",
		tele: "Tele",
	},
	zoomFactor: "{{zoomFactor, number(maximumFractionDigits: 1)}}×",
	torch: "Licht",
	exposure: "Belichtung",
	darker: "Dunkler",
	brighter: "Heller",
	exposureValue: "{{sign}}{{exposureEv, number(minimumFractionDigits: 1)}} EV",
	confidence: "Sicherheit",
	openAgain: "Erneut öffnen",
	status: {
		starting: "Kamera startet …",
		waitingForLabel: "Etikett in den Rahmen",
		waitingForCode: "Code in den Rahmen",
		reading: "Wird gelesen",
		sameLabel: "Selbes Etikett",
	},
	hints: {
		lowLight: "Zu dunkel. Licht einschalten",
		lowLightWithoutTorch: "Zu dunkel. Mehr Licht nötig",
		noBoschLabel: "Keine Bosch-ECU-Nummer. Näher heran oder abwischen",
		turnPhone: "Etikett quer? Telefon drehen",
		multipleLabels: "Nur ein Etikett in den Rahmen",
		switchToAuto: "Der Code nennt kein Steuergerät. Zu Auto wechseln",
	},
	fallback: {
		undetermined: {
			title: "Bosch-Etikett scannen",
			description:
				"Benchtag braucht die Kamera, um Etiketten zu lesen. Es macht keine Fotos und lädt nichts hoch.",
			action: "Weiter",
		},
		denied: {
			title: "Kamerazugriff ist aus",
			description:
				"Ohne Kamera kann Benchtag keine Etiketten lesen. Es macht keine Fotos und lädt nichts hoch.",
			action: "Kamera erlauben",
		},
		blocked: {
			title: "Kamerazugriff ist aus",
			description:
				"Benchtag liest Etiketten auf diesem Telefon. Es macht keine Fotos und lädt nichts hoch.",
			action: "Einstellungen öffnen",
		},
		restricted: {
			title: "Die Kamera ist gesperrt",
			description:
				"Bildschirmzeit oder ein Firmenprofil sperrt die Kamera. Sie können die Nummer eingeben.",
			action: "Einstellungen öffnen",
		},
		failed: {
			title: "Die Kamera reagiert nicht",
			description:
				"Vielleicht nutzt eine andere App die Kamera. Schließen Sie diese App oder geben Sie die Nummer ein.",
			action: "Erneut versuchen",
		},
	},
};
