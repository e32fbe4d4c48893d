export const errors = {
	database: {
		title: "Database unavailable",
		description:
			"The unit database could not be loaded, so scanning and the Library are off. Your history is safe.",
		loading: "Loading…",
	},
	unexpected: {
		title: "Something went wrong",
		description: "Benchtag could not show this screen. Your history and settings are safe.",
		restart: "Restart",
	},
};
