import { findChromium } from "./launchChromium";

describe("findChromium", () => {
	it("prefers CHROMIUM_PATH", () => {
		expect(findChromium({ ...process.env, CHROMIUM_PATH: __filename })).toBe(__filename);
	});

	it("rejects a CHROMIUM_PATH that does not exist", () => {
		expect(() => findChromium({ CHROMIUM_PATH: "missing" })).toThrow(
			'CHROMIUM_PATH "missing" does not exist',
		);
	});

	it("says what to do when PATH has no Chromium", () => {
		expect(() => findChromium({ PATH: __dirname })).toThrow(
			"Install Chromium, or set CHROMIUM_PATH",
		);
	});
});
