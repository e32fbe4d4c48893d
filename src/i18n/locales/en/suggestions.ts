export const suggestions = {
	title: "Which unit is it?",
	reasons: {
		notOnFile: "This serial is not on file. Compare the marked digits with the label.",
		splitVote: "The serial could not be read with certainty. Compare these units with the label.",
		multipleLabels:
			"More than one label is in view. Choose the unit, or rescan with one label in the box.",
		partialReading: "Only part of the serial is readable. Compare these units with the label.",
		oemConflict: "The OEM number on the label belongs to another unit. A digit may be misread.",
		familyConflict: "The family on the label does not fit this serial. A digit may be misread.",
		oemOnly: "The serial was not read. These units carry the OEM number on the label.",
		typedOemNumber: "This is an OEM number, not a Bosch serial. These units carry it.",
	},
	readAs: "Read as",
	typedAs: "You typed",
	oemMatch: "OEM match",
	familyMatch: "Family match",
	noneOfThese: "None of these",
	showFamily: "Show family {{familyId}}",
	continueWithoutUnit: "Continue without a unit",
	rescan: "Rescan",
};
