export const result = {
	scannedAt: "Scanned {{day}}, {{time}}",
	typedAt: "Typed {{day}}, {{time}}",
	serialNotRead: "Not read",
	correctSerial: "Correct serial",
	copySerial: "Copy serial",
	copied: "Copied",
	copyFailed: "Could not copy the serial. Try again.",
	scanAgain: "Scan again",
	share: "Share",
	shareFailed: "Could not share the result. Try again.",
	shareFooter: "Benchtag, database {{version}}",
	evidence: {
		oemNumber: "OEM number matches the label",
		family: "Family matches the label",
		oemNumberAndFamily: "OEM number and family match the label",
	},
	cautions: {
		notOnFile: "This serial is not on file.",
		notIdentified: "The exact unit is not identified.",
		familyOnly: "Tool support is typical for the family, not confirmed for this serial.",
		familyConflict: "The scanned label names another family: {{familyId}}.",
		readAs: "The camera read {{serial}}.",
		suggested: "Check this unit’s serial against the label before you connect.",
	},
	vehicles: "Vehicles",
	familyVehicles: "Vehicles with this family",
	noVehicles: "No vehicles on file",
	noVehiclesDescription: "No source links a unit of this family to a vehicle.",
	moreVehicles: "+ {{omittedCount}} more",
	horsepower: "{{horsepower}} PS",
	oemNumbers: "OEM numbers",
	addNote: "Add a note",
	editNoteHint: "Edits the note of this scan",
	unitWithSerial: "A unit with this serial is on file",
	noUnitOnFile: "No unit on file",
	noUnitMatched: "No unit matched",
	missingUnitCauses: {
		unmatched:
			"This scan did not confirm the unit that has this serial. Check the digits against the label.",
		notOnFile:
			"Check the digits against the label. If the label also shows a family name, such as EDC17C46, hold that in the box too.",
		notEcuSerial:
			"This is not the serial of a Bosch ECU. Look near the Bosch name for a number that starts with 0\u00A0281, 0\u00A0261 or 0\u00A0280.",
		incompleteSerial:
			"The serial could not be read in full. Wipe the label and scan again, or type the serial.",
		removed:
			"A database update removed the entry that this scan matched, so its tools and vehicles are no longer shown.",
	},
	searchByFamily: "Search the Library by family",
	labelText: "Text on the label",
	sources: {
		description:
			"Benchtag tests no tool. Confirm the mode in your tool’s own list before you connect.",
		modesHeading: "Connection modes",
		modes: {
			obd: "Through the diagnostic socket. The unit stays in the vehicle.",
			bench: "Out of the vehicle, with the housing closed. You wire up its connector.",
			boot: "With the housing open, on the circuit board. The riskiest mode.",
		},
		sourcesHeading: "Sources of this grid",
		evidenceTypes: {
			maker_list: "Stated in the tool maker’s own list.",
			dealer_list: "Stated in a list that a tuner published.",
			vehicle_list: "Inferred: the tool lists vehicles that use this family.",
			predecessor_tool: "Inferred from KESSv2 and K-TAG, the tools that KESS3 replaces.",
			obd_only_tool: "One tuner describes this tool as OBD only. Nothing is known about this unit.",
			none: "No source covers this unit.",
		},
		statesHeading: "What the cells mean",
		states: {
			yes: "A source lists this mode.",
			likely: "Inferred from a related list, not stated.",
			no: "A source rules this mode out.",
			unknown: "No source says either way. It may still work.",
		},
	},
};
