export const history = {
	search: "Search scans",
	noMatchesDescription: "Try part of a serial, a family or a word from your note.",
	noSerial: "No serial read",
	edit: "Edit list",
	delete: "Delete",
	deleted: "Deleted",
	undo: "Undo",
	clearAll: "Clear all",
	clear: {
		title: "Clear the history?",
		description_one:
			"This deletes {{count, number}} scan and its note from this phone. You cannot undo it.",
		description_other:
			"This deletes all {{count, number}} scans and their notes from this phone. You cannot undo it.",
		confirm: "Delete all scans",
		done: "History cleared",
	},
	empty: {
		title: "Scans you make appear here",
		description: "They stay on this phone.",
		action: "Scan a label",
	},
	off: {
		title: "History is off",
		description: "New scans are not saved.",
		action: "Turn on",
	},
	note: {
		title: "Note",
		label: "Job or car",
		placeholder: "Customer, plate or job number",
		notSaved: "This note is not saved yet. Free up storage, then tap Done.",
	},
};
