import { formatLaunchQuery, parseLaunchOptions } from "./launchOptions";

describe("launch options", () => {
	it("parses the query that it formats", () => {
		const options = {
			scenario: "qr,history-off",
			appearance: "dark",
			language: "de",
			size: "320x568",
			fontScale: 2,
		};
		const parameters = Object.fromEntries(new URLSearchParams(formatLaunchQuery(options)));

		expect(parseLaunchOptions(parameters)).toEqual(options);
	});

	it.each([
		["size", "100x100"],
		["language", "es"],
		["fontScale", "200"],
	])("names the parameter %s and its invalid value %s", (name, value) => {
		expect(() => parseLaunchOptions({ [name]: value })).toThrow(new RegExp(`${name}: .*${value}`));
	});
});
