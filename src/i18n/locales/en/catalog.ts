export const catalog = {
	fields: {
		serial: "Serial",
		model: "Model",
		type: "Type",
		manufacturer: "Manufacturer",
		family: "Family",
		oemNumber: "OEM number",
		processor: "Processor",
	},
	fuels: {
		diesel: "Diesel ECU",
		petrol: "Petrol ECU",
		gas: "Gas ECU",
	},
	matchKinds: {
		exact: "Exact",
		suggested: "Suggested",
		family: "Family only",
		manual: "Manual",
		none: "Not found",
	},
	removedUnit: "Unit no longer in database",
	marks: {
		uncertain_one: "digit {{positions}} is uncertain",
		uncertain_other: "digits {{positions}} are uncertain",
		differing_one: "digit {{positions}} differs",
		differing_other: "digits {{positions}} differ",
	},
	toolsHeading: "Tools",
	sourcesAndModes: "Sources and connection modes",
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
		yes: "Yes",
		likely: "Likely",
		no: "No",
		unknown: "Unknown",
	},
	evidenceTypes: {
		maker_list: "Maker’s list",
		dealer_list: "Tuner’s list",
		vehicle_list: "Vehicle list",
		predecessor_tool: "KESSv2, K-TAG",
		obd_only_tool: "OBD-only tool",
		none: "No data",
	},
	cautions: {
		locked_from_2020:
			"Units built from about mid-2020 may be locked and need an unlock first. Check the build date on the label.",
		tuning_protection:
			"A protected unit of this family may need a Boot read and a patch before an OBD write.",
	},
	serialForm: {
		typeSerial: "Type serial",
		help: "The Bosch number starts with 0\u00A0281, 0\u00A0261 or 0\u00A0280. For the letter S, type\u00A05.",
		lookUp: "Look up",
		empty: "Type the 10 digits of the serial.",
		invalidLength: "A serial has 10 digits. You typed {{characterCount}}.",
		invalidCharacter: "“{{character}}” is not part of a serial. Type only its 10 digits.",
		unreadCharacter: "Replace each “?” with the digit on the label.",
		correctionHelp:
			"The serial you type replaces the one in this scan. For the letter S, type\u00A05.",
	},
};
