import type { en } from "../en";

export const library: typeof en.library = {
	browseBy: "Suchen nach",
	segments: { ecu: "ECU", vehicle: "Fahrzeug", tool: "Tool" },
	placeholders: {
		ecu: "Nummer oder Familie",
		vehicle: "Marke, Modell oder Motor",
		tool: "Steuergeräte filtern",
	},
	sections: { makes: "Marken", models: "Modelle", families: "Familien", units: "Steuergeräte" },
	sortOrders: { families: "Größte zuerst", units: "Nach Nummer" },
	itemCount: "{{itemCount, number}}",
	unitCount_one: "{{count, number}} Steuergerät",
	unitCount_other: "{{count, number}} Steuergeräte",
	modelCount_one: "{{count, number}} Modell",
	modelCount_other: "{{count, number}} Modelle",
	otherVehicles: "+{{vehicleCount}}\u00A0mehr",
	preparingSearch: "Suche wird vorbereitet …",
	searchUnavailable: "Suche nicht verfügbar",
	searchUnavailableDescription:
		"Der Suchindex konnte nicht geladen werden. Scannen und Eingeben einer Nummer funktionieren weiter.",
	noMatchesHints: {
		ecu: "Die Datenbank enthält Bosch-Steuergeräte. Suchen Sie nach Bosch-Nummer, Familie oder OEM-Nummer.",
		vehicle:
			"Bei vielen Steuergeräten ist nur die Marke erfasst. Versuchen Sie weniger Wörter oder die Bosch-Nummer vom Etikett.",
		tool: "Ein Steuergerät, das hier fehlt, kann trotzdem gehen. Unter ECU sehen Sie, was dazu bekannt ist.",
	},
	noUnits: "Keine Steuergeräte erfasst",
	unknownModel: "Modell unbekannt",
	unknownModelDescription: "Die Quellen nennen nur die Marke",
	otherUnits: "Weitere Steuergeräte",
	unknownGeneration: "Baureihe unbekannt",
	tool: {
		toolLabel: "Tuning-Tool",
		modeLabel: "Anschlussart",
		noUnitsUnknown:
			"Keine Quelle nennt ein Steuergerät für {{tool}} per {{mode}}. Das heißt unbekannt, nicht ausgeschlossen: Prüfen Sie die Liste Ihres Tools.",
		noUnitsUnsupported:
			"Die Quellen schließen {{mode}} mit {{tool}} für alle Steuergeräte aus. Wählen Sie ein anderes Tool oder eine andere Anschlussart.",
		noUnitsMixed:
			"Die Quellen schließen {{mode}} mit {{tool}} für {{unsupportedUnits}} aus. Für die übrigen ist es unbekannt, nicht ausgeschlossen. Wählen Sie ein anderes Tool oder eine andere Anschlussart.",
	},
	family: {
		series: "Serie",
		aliases: "Auch bekannt als",
		usedBy: "Verbaut bei",
		typicalSupport:
			"Die Tool-Angaben sind typisch für die Familie. Einzelne Steuergeräte können abweichen.",
		noUnitsDescription: "Die Familie ist bekannt, aber keine ihrer Bosch-Nummern.",
	},
};
