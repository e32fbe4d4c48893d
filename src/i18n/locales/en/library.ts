export const library = {
	browseBy: "Browse by",
	segments: { ecu: "ECU", vehicle: "Vehicle", tool: "Tool" },
	placeholders: {
		ecu: "Serial, family or OEM number",
		vehicle: "Make, model or engine",
		tool: "Filter supported units",
	},
	sections: { makes: "Makes", models: "Models", families: "Families", units: "Units" },
	sortOrders: { families: "Most units first", units: "By serial" },
	itemCount: "{{itemCount, number}}",
	unitCount_one: "{{count, number}} unit",
	unitCount_other: "{{count, number}} units",
	modelCount_one: "{{count, number}} model",
	modelCount_other: "{{count, number}} models",
	otherVehicles: "+{{vehicleCount}}\u00A0more",
	preparingSearch: "Preparing search…",
	searchUnavailable: "Search unavailable",
	searchUnavailableDescription:
		"The search index could not be loaded. Scanning and typing a serial still work.",
	noMatchesHints: {
		ecu: "The database covers Bosch engine control units. Try a serial, a family or an OEM number.",
		vehicle:
			"Many units are on file with only their make. Try fewer words, or the serial on the label.",
		tool: "A unit that is missing here may still work. Find it under ECU to see what is known.",
	},
	noUnits: "No units on file",
	unknownModel: "Model unknown",
	unknownModelDescription: "The sources name only the make",
	otherUnits: "Other units",
	unknownGeneration: "Generation unknown",
	tool: {
		toolLabel: "Tuning tool",
		modeLabel: "Connection mode",
		noUnitsUnknown:
			"No source lists a unit for {{tool}} in {{mode}} mode. That means unknown, not unsupported: check your tool’s own list.",
		noUnitsUnsupported:
			"The sources rule out {{mode}} mode with {{tool}} for every unit. Try another tool or mode.",
		noUnitsMixed:
			"The sources rule out {{mode}} mode with {{tool}} for {{unsupportedUnits}}. For the others it is unknown, not unsupported. Try another tool or mode.",
	},
	family: {
		series: "Series",
		aliases: "Also known as",
		usedBy: "Used by",
		typicalSupport: "Tool support is typical for the family. A single unit can differ.",
		noUnitsDescription: "The family is known, but none of its serials is.",
	},
};
